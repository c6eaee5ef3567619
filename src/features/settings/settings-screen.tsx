import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { Localization } from '../../i18n/localization';
import type { RecordValue } from '../../storage/record-value';
import { RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { AboutSection, type AboutSectionProps } from './about-section';
import type { AppearanceSettings } from './appearance-settings';
import { DataSection, type DataSectionProps } from './data-section';
import { ForwardingSection, type ForwardingSectionProps } from './forwarding-section';
import { LanguageRow } from './language-row';
import { ThemePicker } from './theme-picker';

interface SettingsScreenProps extends AboutSectionProps, DataSectionProps, ForwardingSectionProps {
  appearanceSettings: RecordValue<AppearanceSettings>;
  localization: Localization;
}

export const SettingsScreen = observer(function SettingsScreen(props: SettingsScreenProps) {
  const { appearanceSettings, localization } = props;
  const { t } = useTranslation();

  return (
    <Screen title={t('navigation.settings')} navigation="menu">
      <ThemePicker
        value={appearanceSettings.get().theme}
        onChange={(theme) => appearanceSettings.update({ theme })}
      />
      <RowGroup>
        <LanguageRow localization={localization} />
      </RowGroup>
      <ForwardingSection {...props} />
      <DataSection {...props} />
      <AboutSection {...props} />
    </Screen>
  );
});
