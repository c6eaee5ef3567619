import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandTextStore } from '../../alerts/band-text-store';
import { formatAlert, type TemplateValues } from '../../alerts/format-alert';
import { ALERT_ICONS, type AlertIconId } from '../../band/alert-icons';
import type { BandConnection } from '../../band/band-connection';
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from '../../band/outbound-alert';
import type { AlertStyle } from '../../rules/alert-style';
import { formatCallAlert } from '../../rules/format-call-alert';
import { BandAlertFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { Banner } from '../../ui/banner';
import { HeroCard } from '../../ui/hero-card';
import { Text } from '../../ui/text';
import { MIN_TOUCH_SIZE, SPACING } from '../../ui/theme';
import { VibrationShake } from '../../ui/vibration-shake';
import { IconSheet } from './icon-sheet';
import { describeIconSupport, getIconSupport, listQuickIcons } from './icon-support';
import { IconTile } from './icon-tile';
import { repeatPattern } from './repeat-pattern';

export interface AlertPreviewProps {
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
  alertStyle: AlertStyle;
  sampleValues: TemplateValues;
  /** A ringing call has only a title, and its icon depends on the `callIcon` capability. */
  isRingingCall?: boolean;
  onChange: (changes: Partial<AlertStyle>) => void;
}

/** The icon choices beside a live preview, which shakes each time that `playCount` rises. */
export const AlertPreviewCard = observer(function AlertPreviewCard(
  props: AlertPreviewProps & { playCount: number },
) {
  const { bandConnection, bandTextStore, alertStyle, isRingingCall = false } = props;
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { model } = bandConnection;
  const support = getIconSupport(bandConnection, isRingingCall);
  const canDrawIcon = (iconId: AlertIconId) => support.drawableIconIds.includes(iconId);
  const drawnIconId = canDrawIcon(alertStyle.iconId) ? alertStyle.iconId : support.fallbackIconId;
  const iconNotice = describeIconSupport(support, model, t);
  const formatText = isRingingCall ? formatCallAlert : formatAlert;
  const alertText = formatText(alertStyle.textTemplate, props.sampleValues);
  const { title, body } = bandTextStore.previewText(alertText);
  const lengths = isRingingCall
    ? { length: title.length, maxLength: MAX_TITLE_LENGTH }
    : { length: body.length, maxLength: MAX_BODY_LENGTH };

  const selectIcon = (iconId: AlertIconId) => {
    setIsSheetVisible(false);
    props.onChange({ iconId });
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
          <BandAlertFace iconId={drawnIconId} title={title} body={body} />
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
          {listQuickIcons(support, alertStyle.iconId).map((iconId) => (
            <IconTile
              key={iconId}
              icon={ALERT_ICONS[iconId].symbolName}
              label={t(`alertStyle.icons.${iconId}`)}
              isSelected={iconId === drawnIconId}
              isDisabled={!canDrawIcon(iconId)}
              onPress={() => selectIcon(iconId)}
            />
          ))}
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
        isVisible={isSheetVisible}
        model={model}
        support={support}
        selectedIconId={drawnIconId}
        onSelect={selectIcon}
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
