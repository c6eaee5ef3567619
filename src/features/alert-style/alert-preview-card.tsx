import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandTextStore } from '../../alerts/band-text-store';
import type { AlertIconId } from '../../band/alert-icons';
import type { BandConnection } from '../../band/band-connection';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../band/outbound-alert';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { AlertStyle } from '../../rules/alert-style';
import { BandIllustration } from '../../ui/band-illustration';
import { Banner } from '../../ui/banner';
import { HeroCard } from '../../ui/hero-card';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { VibrationShake } from '../../ui/vibration-shake';
import { type AlertSample, formatSampleText, getSampleIcon } from './alert-sample';
import { IconChoices } from './icon-choices';
import { IconSheet } from './icon-sheet';
import { describeIconSupport, getIconSupport, listQuickIcons } from './icon-support';
import { IconTile } from './icon-tile';
import { PreviewFace } from './preview-face';
import { repeatPattern } from './repeat-pattern';

export interface AlertPreviewProps {
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
  platform: Pick<PlatformAdapters, 'installedApps'>;
  alertStyle: AlertStyle;
  sample: AlertSample;
  onChange: (changes: Partial<AlertStyle>) => void;
}

/** The icon choices beside a live preview, which shakes each time that `playCount` rises. */
export const AlertPreviewCard = observer(function AlertPreviewCard(
  props: AlertPreviewProps & { playCount: number },
) {
  const { bandConnection, bandTextStore, alertStyle, sample } = props;
  const { installedApps } = props.platform;
  const { isRingingCall, packageId } = sample;
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { model } = bandConnection;
  const support = getIconSupport(bandConnection, isRingingCall);
  const iconNotice = describeIconSupport(support, model, t);
  const alertText = formatSampleText(alertStyle, sample);
  const { title, body } = bandTextStore.previewText(alertText);
  const lengths = isRingingCall
    ? { length: title.length, maxLength: MAX_TITLE_LENGTH }
    : { length: body.length, maxLength: MAX_BODY_LENGTH };

  const selectIcon = (iconId: AlertIconId) => {
    setIsSheetVisible(false);
    props.onChange({ iconId });
  };
  const choiceProps = {
    installedApps,
    packageId,
    support,
    selectedIconId: alertStyle.iconId,
    onSelect: selectIcon,
  };
  const illustration = (
    <VibrationShake
      pattern={repeatPattern(alertStyle.vibration, alertStyle.repeatCount)}
      playCount={props.playCount}
    >
      <View
        accessible
        role="img"
        aria-label={t('alertStyle.previewLabel', { title, body })}
        style={styles.preview}
      >
        <BandIllustration model={model}>
          <PreviewFace
            installedApps={installedApps}
            support={support}
            icon={getSampleIcon(alertStyle, sample)}
            text={{ title, body }}
          />
        </BandIllustration>
      </View>
    </VibrationShake>
  );

  return (
    <>
      <HeroCard illustration={illustration} contentStyle={styles.content}>
        <Text variant="caption" tone="neutral">
          {t('alertStyle.onYourBand')}
        </Text>
        <View style={styles.icons}>
          <IconChoices {...choiceProps} iconIds={listQuickIcons(support, alertStyle.iconId)} />
          <IconTile
            icon="dots-horizontal"
            label={t('alertStyle.allIcons')}
            isDisabled={support.capability.level === 'unsupported'}
            onPress={() => setIsSheetVisible(true)}
          />
        </View>
        <Text variant="caption" tone="neutral">
          {bandTextStore.isBodyTruncated(alertText)
            ? t('alertStyle.truncated')
            : t('alertStyle.characterCount', lengths)}
        </Text>
      </HeroCard>
      {iconNotice !== undefined && <Banner message={iconNotice} />}
      <IconSheet
        {...choiceProps}
        isVisible={isSheetVisible}
        model={model}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
});

const styles = StyleSheet.create({
  content: { justifyContent: 'space-between', gap: SPACING.smallGap },
  preview: { flexGrow: 1 },
  icons: {
    maxWidth: 3 * MIN_TOUCH_SIZE + 2 * SPACING.smallGap,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.smallGap,
  },
});
