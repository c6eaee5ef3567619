import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandTextStore } from '../../alerts/band-text-store';
import type { BandConnection } from '../../band/band-connection';
import { Banner } from '../../ui/banner';
import { describeCapability } from '../../ui/capability-notice';
import { Row, RowGroup, ToggleRow } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';

interface EmojiSectionProps {
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
}

export const EmojiSection = observer(function EmojiSection(props: EmojiSectionProps) {
  const { bandConnection, bandTextStore } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const { model } = bandConnection;
  const { emojiSupport } = bandTextStore.font;
  const canUseFont = bandConnection.hasCapability('emojiFont');
  const hasCustomFont = emojiSupport === 'customFont';
  const fontHint =
    describeCapability(bandConnection.getCapability('emojiFont'), model, t) ??
    t(hasCustomFont ? 'bandText.emoji.fontTestHint' : 'bandText.emoji.fontHint');

  return (
    <>
      <SectionHeader title={t('bandText.emoji.title')} />
      {!canUseFont && !hasCustomFont && (
        <Banner
          tone={emojiSupport === 'builtIn' ? 'primary' : 'blue'}
          icon="emoticon-happy-outline"
          message={t(`bandText.emoji.${emojiSupport}`, { model: model?.displayName })}
        />
      )}
      {emojiSupport !== 'builtIn' && (
        <RowGroup>
          <ToggleRow
            icon="emoticon-happy-outline"
            tone="amber"
            title={t('bandText.emoji.fontSwitch')}
            subtitle={fontHint}
            isOn={hasCustomFont}
            isDisabled={!canUseFont}
            onChange={(hasEmojiFont) => bandTextStore.updateSettings({ hasEmojiFont })}
          />
          {canUseFont && (
            <Row
              icon="tray-arrow-up"
              tone="blue"
              title={t('bandText.emoji.installFont')}
              onPress={() => router.dismissTo('/uploads')}
            />
          )}
        </RowGroup>
      )}
    </>
  );
});
