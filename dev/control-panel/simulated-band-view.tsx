import { StyleSheet, View } from 'react-native';

import { BandAlertFace, BandClockFace, BandIconFace } from '../../src/ui/band-faces';
import { BandIllustration } from '../../src/ui/band-illustration';
import { Card } from '../../src/ui/card';
import { Chip, ChipGroup } from '../../src/ui/chip';
import { HeroCard } from '../../src/ui/hero-card';
import { StatusPill } from '../../src/ui/status-pill';
import { Text } from '../../src/ui/text';
import { HERO_THEME, SPACING } from '../../src/ui/theme';
import { VibrationBars } from '../../src/ui/vibration-bars';
import { VibrationShake } from '../../src/ui/vibration-shake';
import type { BandInput } from '../band-simulator/band-firmware';
import type { BandSimulator } from '../band-simulator/band-simulator';
import type { PlayedPulse, ReceivedAlert } from '../band-simulator/band-state';
import type { PanelProps } from './panel-section';

const ALERT_DISPLAY_MS = 30_000;
// A longer pause separates two vibrations.
const MAX_PULSE_GAP_MS = 900;

/** The most recent run of pulses, as durations that alternate between on and off. */
function getLastVibration(pulses: readonly PlayedPulse[]): number[] {
  const pattern: number[] = [];
  let nextStartMs: number | null = null;
  for (const { startedAtMs, onMs } of pulses.slice(-50).reverse()) {
    if (nextStartMs !== null) {
      const gapMs = nextStartMs - startedAtMs - onMs;
      if (gapMs < 0 || gapMs > MAX_PULSE_GAP_MS) break;
      pattern.unshift(gapMs);
    }
    pattern.unshift(onMs);
    nextStartMs = startedAtMs;
  }
  return pattern;
}

function findDisplayedAlert(band: BandSimulator): ReceivedAlert | undefined {
  const alert = band.state.ringingPhoneAlarm ? undefined : band.state.listedAlerts.at(-1);
  const isRecent = alert && band.getNowMs() - alert.receivedAtMs < ALERT_DISPLAY_MS;
  return band.state.ringingCall ?? (isRecent ? alert : undefined);
}

function describeScreen(band: BandSimulator): string {
  const alert = findDisplayedAlert(band);
  const { ringingPhoneAlarm } = band.state;
  if (alert) return [alert.title, alert.body].filter(Boolean).join(' · ');
  return ringingPhoneAlarm ? `Alarm screen · ${ringingPhoneAlarm.label}` : 'Showing the time';
}

/** What the wearer can do with the alert on the screen. */
function listAlertInputs(band: BandSimulator, alert: ReceivedAlert): [string, BandInput][] {
  const { kind, notificationId, canReply } = alert;
  if (kind === 'call') {
    return [
      ['Reject', { type: 'rejectCall' }],
      ['Silence', { type: 'silenceCall' }],
    ];
  }
  if (notificationId === null) return [];
  const replyInputs = (canReply ? band.state.quickReplies : []).map((text): [string, BandInput] => [
    `Reply: ${text}`,
    { type: 'sendReply', notificationId, text },
  ]);
  return [...replyInputs, ['Dismiss', { type: 'dismissAlert', notificationId }]];
}

function SimulatedFace({ band }: { band: BandSimulator }) {
  const alert = findDisplayedAlert(band);
  const litColor = HERO_THEME.colors.primary;
  if (alert) return <BandAlertFace {...alert} />;
  if (band.state.ringingPhoneAlarm) return <BandIconFace icon="alarm" color={litColor} />;
  if (band.state.isFindBandActive) return <BandIconFace icon="vibrate" color={litColor} />;
  if (band.state.isMusicScreenOpen) return <BandIconFace icon="play-circle" color={litColor} />;
  return <BandClockFace />;
}

export function SimulatedBandView({ harness: { band } }: PanelProps) {
  const alert = findDisplayedAlert(band);
  const { playedPulses } = band.state;
  const vibration = getLastVibration(playedPulses);
  const pulseCount = Math.ceil(vibration.length / 2);
  const illustration = (
    <VibrationShake pattern={vibration} playCount={playedPulses.length}>
      <BandIllustration model={band.model} width={156}>
        <SimulatedFace band={band} />
      </BandIllustration>
    </VibrationShake>
  );
  const linkPill = band.isConnected ? (
    <StatusPill hasDot label="Linked" />
  ) : (
    <StatusPill hasDot label="No link" tone="neutral" />
  );

  return (
    <View role="region" aria-label="Simulated band" style={styles.region}>
      <HeroCard isInactive={!band.isReachable} illustration={illustration} style={styles.hero} />
      <Card title={band.model.displayName} accessory={linkPill}>
        <Text tone="neutral" aria-live="polite">
          {describeScreen(band)}
        </Text>
        {alert && <Text variant="caption" tone="neutral">{`Icon: ${alert.iconId}`}</Text>}
        {pulseCount > 0 && (
          <View style={styles.vibration}>
            <VibrationBars pattern={vibration} />
            <Text variant="caption" tone="neutral">
              {`Last vibration: ${pulseCount} ${pulseCount === 1 ? 'pulse' : 'pulses'}`}
            </Text>
          </View>
        )}
        {alert && (
          <ChipGroup>
            {listAlertInputs(band, alert).map(([label, input]) => (
              <Chip key={label} label={label} onPress={() => band.performInput(input)} />
            ))}
          </ChipGroup>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  region: { gap: SPACING.gap },
  hero: { height: 400 },
  vibration: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
});
