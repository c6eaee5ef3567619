import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { Button } from '../../ui/button';
import { HeroCard } from '../../ui/hero-card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { HERO_THEME, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useNowMs } from '../../ui/use-now';
import { BandStatusIllustration } from './band-status-illustration';
import { ConnectionPill } from './connection-pill';
import { getConnectionStatus } from './connection-status';

const LOW_BATTERY_PERCENT = 20;

interface BandStatusCardProps {
  bandConnection: BandConnection;
  alertQueue: AlertQueue;
  /** Shown below the name of a directly connected band. */
  syncCaption?: string;
}

export const BandStatusCard = observer(function BandStatusCard(props: BandStatusCardProps) {
  const { bandConnection, alertQueue, syncCaption } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const { band, model, state } = bandConnection;
  const status = getConnectionStatus(bandConnection);
  const isConnected = state === 'connected';
  const caption = { unpaired: t('home.unpairedCaption'), relay: t('home.relayCaption') };

  const illustration = <BandStatusIllustration bandConnection={bandConnection} />;

  return (
    <HeroCard
      isInactive={!isConnected}
      illustration={illustration}
      isIllustrationDecorative
      contentStyle={styles.content}
    >
      <Touchable onPress={() => router.push(band ? '/band' : '/pair')} style={styles.summary}>
        <ConnectionPill status={status} />
        <View style={styles.nameLine}>
          <Text variant="screenTitle" style={styles.name}>
            {model?.displayName ?? t('home.unpairedTitle')}
          </Text>
          {band && <Icon name="chevron-right" size={20} color={HERO_THEME.colors.mutedText} />}
        </View>
        {band && !isConnected ? (
          <OfflineCaption lastSeenMs={band.lastConnectedAt} alertCount={alertQueue.waitingCount} />
        ) : (
          <Text variant="caption" tone="neutral">
            {status === 'unpaired' || status === 'relay' ? caption[status] : syncCaption}
          </Text>
        )}
      </Touchable>
      {!band && (
        <Button
          label={t('home.pair')}
          icon="plus"
          variant="inverse"
          isCompact
          onPress={() => router.push('/pair')}
        />
      )}
      {band && !isConnected && (
        <Button
          label={t('home.reconnect')}
          icon="refresh"
          variant="inverse"
          isCompact
          isLoading={state !== 'disconnected'}
          onPress={() => bandConnection.reconnect()}
        />
      )}
      {status === 'relay' && (
        <Button
          label={t('bandDetails.testRelay')}
          variant="tonal"
          tone="neutral"
          isCompact
          onPress={() => router.push('/pair/relay')}
        />
      )}
      {status === 'connected' && band?.batteryPercent != null && (
        <BatteryGauge percent={band.batteryPercent} isCharging={band.isCharging} />
      )}
    </HeroCard>
  );
});

function OfflineCaption({ lastSeenMs, alertCount }: { lastSeenMs: number; alertCount: number }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const elapsedMinutes = Math.floor((useNowMs(MINUTE_MS / 4) - lastSeenMs) / MINUTE_MS);
  const duration = formatters.formatMinutes(elapsedMinutes * MINUTE_MS);

  return (
    <>
      <Text variant="caption" tone="neutral">
        {elapsedMinutes < 1 ? t('home.lastSeenNow') : t('home.lastSeen', { duration })}
      </Text>
      {alertCount > 0 && (
        <Text variant="caption" tone="neutral">
          {t('home.alertsWaiting', { count: alertCount })}
        </Text>
      )}
    </>
  );
}

function BatteryGauge({ percent, isCharging }: { percent: number; isCharging: boolean }) {
  const { t } = useTranslation();
  const { colors, tones } = useTheme();
  const { foreground } = tones[percent <= LOW_BATTERY_PERCENT ? 'amber' : 'primary'];

  return (
    <View accessible style={styles.gauge}>
      <Text variant="figure">
        {percent}
        <Text variant="screenTitle">%</Text>
      </Text>
      <View style={[styles.track, { backgroundColor: colors.raised }]}>
        <View style={[styles.track, { width: `${percent}%`, backgroundColor: foreground }]} />
      </View>
      <Text variant="caption" tone="neutral">
        {t(isCharging ? 'home.bandCharging' : 'home.bandBattery')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 228,
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.gap,
  },
  summary: { alignSelf: 'stretch', alignItems: 'flex-start' },
  nameLine: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', marginTop: 10 },
  name: { flexShrink: 1 },
  gauge: { minWidth: 140, gap: SPACING.smallGap },
  track: { height: 6, borderRadius: RADII.pill },
});
