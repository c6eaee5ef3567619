import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BandTextStore } from '../../alerts/band-text-store';
import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import type { Translate } from '../../i18n/localization';
import type { CallSettings } from '../../rules/call-settings';
import { SECOND_MS } from '../../scheduler/durations';
import { BandAlertFace, BandIconFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { HeroCard } from '../../ui/hero-card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { formatSampleText } from '../alert-style/alert-sample';
import { ConnectionPill } from '../home/connection-pill';
import { getConnectionStatus } from '../home/connection-status';
import { buildCallSample } from './call-sample';

interface CallStatusCardProps {
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
  settings: CallSettings;
}

function describeRinging(
  state: { isEnabled: boolean; hasCellularCalls: boolean; delayText: string | null },
  t: Translate,
): { title: string; hint: string } {
  const { isEnabled, hasCellularCalls, delayText } = state;
  if (!hasCellularCalls) {
    const hint = t(isEnabled ? 'calls.relayRingingHint' : 'calls.ringingOffHint');
    return { title: t('calls.relayRinging'), hint };
  }
  if (!isEnabled) return { title: t('calls.ringingOff'), hint: t('calls.ringingOffHint') };
  const title = delayText ? t('calls.ringsAfter', { duration: delayText }) : t('calls.ringsNow');
  return { title, hint: t('calls.ringingHint') };
}

/** Says when the band rings, beside a preview of a ringing call. */
export const CallStatusCard = observer(function CallStatusCard(props: CallStatusCardProps) {
  const { bandConnection, bandTextStore, settings } = props;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const delayMs = settings.delaySeconds * SECOND_MS;
  const delayText = delayMs > 0 ? formatters.formatDuration(delayMs) : null;
  const hasCellularCalls = bandConnection.hasCapability('cellularCalls');
  const callType = hasCellularCalls && settings.incoming.isEnabled ? 'incoming' : 'voip';
  const { isEnabled, style } = settings[callType];
  const iconId = bandConnection.hasCapability('callIcon') ? style.iconId : 'phone';
  const alertText = formatSampleText(style, buildCallSample(callType, t));
  const { title, hint } = describeRinging({ isEnabled, hasCellularCalls, delayText }, t);

  const illustration = (
    <BandIllustration model={bandConnection.model}>
      {isEnabled ? (
        <BandAlertFace iconId={iconId} {...bandTextStore.previewText(alertText)} />
      ) : (
        <BandIconFace icon="phone-off" />
      )}
    </BandIllustration>
  );

  return (
    <HeroCard
      illustration={illustration}
      isIllustrationDecorative
      isInactive={!isEnabled}
      contentStyle={styles.content}
    >
      <ConnectionPill status={getConnectionStatus(bandConnection)} />
      <Text variant="screenTitle">{title}</Text>
      <Text variant="caption" tone="neutral">
        {hint}
      </Text>
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', justifyContent: 'center', gap: SPACING.smallGap },
});
