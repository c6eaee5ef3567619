import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  LANGUAGE_CODES,
  LANGUAGE_NAMES,
  type LanguageCode,
  selectLanguage,
} from '../../i18n/languages';
import type { Localization } from '../../i18n/localization';
import { Banner } from '../../ui/banner';
import { Row, RowGroup, ToggleRow } from '../../ui/row';
import { Sheet } from '../../ui/sheet';

export const LanguageRow = observer(function LanguageRow(props: { localization: Localization }) {
  const { localization } = props;
  const { languageCode, preferredLanguageCode, localeSettings } = localization;
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const language = LANGUAGE_NAMES[languageCode];

  const applyLanguage = (code: LanguageCode | null) => {
    setIsSheetVisible(false);
    localization.setPreferredLanguage(code);
  };

  return (
    <>
      <Row
        icon="translate"
        tone="blue"
        title={t('settings.language.title')}
        subtitle={preferredLanguageCode ? language : t('settings.language.followed', { language })}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('settings.language.title')}
        onClose={() => setIsSheetVisible(false)}
      >
        <Banner icon="translate" message={t('settings.language.machineTranslated')} />
        <RowGroup>
          <ToggleRow
            role="radio"
            title={t('settings.language.system')}
            subtitle={LANGUAGE_NAMES[selectLanguage(localeSettings.languageTags)]}
            isOn={preferredLanguageCode === null}
            onChange={() => applyLanguage(null)}
          />
          {LANGUAGE_CODES.map((code) => (
            <ToggleRow
              key={code}
              role="radio"
              title={LANGUAGE_NAMES[code]}
              isOn={preferredLanguageCode === code}
              onChange={() => applyLanguage(code)}
            />
          ))}
        </RowGroup>
      </Sheet>
    </>
  );
});
