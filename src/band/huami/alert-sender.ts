import { Mutex } from 'async-mutex';

import type { OutboundAlert } from '../outbound-alert';
import { expandVibration, type VibrationPulse } from '../vibration-pattern';
import { encodeAlert, encodeAlertHeader, encodeTextAlert, joinAlertText } from './alert-encoder';
import { type BuiltInIcon, selectBuiltInIcon } from './built-in-icons';
import type { CallScreen } from './call-screen';
import { ALERT_LEVELS } from './characteristics';
import { CHUNKED_CHANNELS } from './chunked-framing';
import { canShowText, type HuamiSession, runDetachedInSession } from './huami-session';
import type { VibrationPlayer } from './vibration-player';

// A Mi Band 2 discards text that arrives while it still shows the icon.
const ICON_DISPLAY_MS = 4_000;
// Without this, the next alert's icon would replace the text as soon as it appears.
const TEXT_DISPLAY_MS = 3_000;
// An estimate of the vibration that a Mi Band 3 plays for every alert.
const BUILT_IN_VIBRATION_MS = 1_000;

/** Turns an alert into the writes that its model needs. */
export class AlertSender {
  /** Keeps each alert together with its vibration. Calls bypass it. */
  private readonly mutex = new Mutex();
  private textShownAtMs = -Infinity;

  constructor(
    private readonly session: HuamiSession,
    private readonly vibrationPlayer: VibrationPlayer,
    private readonly callScreen: CallScreen,
  ) {}

  sendAlert(alert: OutboundAlert): Promise<void> {
    const pulses = expandVibration(alert.vibration, alert.repeatCount);
    if (alert.kind === 'call') return this.callScreen.startCall(alert.title, pulses);
    if (alert.kind === 'callEnded') return this.callScreen.endCall();
    return this.mutex.runExclusive(() => this.sendOrdinaryAlert(alert, pulses));
  }

  /** The Mi Band 2 sequence. Each write would replace the call screen, so it waits for the call. */
  async sendIconThenText(icon: BuiltInIcon, text: string, pulses: VibrationPulse[]): Promise<void> {
    const { clock, link, timers } = this.session;
    await timers.waitForRemainingDelay(this.textShownAtMs, TEXT_DISPLAY_MS);
    await this.callScreen.runAfterCall(() => this.writeIcon(icon));
    const iconShownAtMs = clock.getUptimeMs();
    await this.callScreen.runAfterCall(() => this.vibrationPlayer.playPulses(pulses));
    await timers.waitForRemainingDelay(iconShownAtMs, ICON_DISPLAY_MS);

    if (text === '' || !canShowText(this.session)) return;
    const textAlert = encodeTextAlert('sms', text, 'icon-then-text');
    await this.callScreen.runAfterCall(() => link.write('new-alert', textAlert));
    this.textShownAtMs = clock.getUptimeMs();
  }

  private async sendOrdinaryAlert(alert: OutboundAlert, pulses: VibrationPulse[]): Promise<void> {
    const { link, profile } = this.session;
    const { alertFormat } = profile;
    if (alert.kind === 'wakePulse') {
      // A ringing band already vibrates, and a write to alert-level could stop it.
      if (!this.callScreen.isRinging) await this.vibrationPlayer.playPulses(pulses);
    } else if (alertFormat === 'icon-then-text') {
      await this.sendIconThenText(
        selectBuiltInIcon(alert),
        joinAlertText(alert, alertFormat),
        pulses,
      );
    } else if (alert.iconId === 'missedCall' && profile.hasMissedCallCategory) {
      const text = joinAlertText(alert, alertFormat);
      await link.write('new-alert', encodeTextAlert('missedCall', text, alertFormat));
    } else {
      await this.sendChunkedAlert(alert, pulses);
    }
  }

  private async sendChunkedAlert(alert: OutboundAlert, pulses: VibrationPulse[]): Promise<void> {
    const { session, vibrationPlayer } = this;
    const { link, profile } = session;
    const icon = selectBuiltInIcon(alert);
    await vibrationPlayer.storePattern(icon.category === 'sms' ? 'sms' : 'app', pulses);
    await link.writeChunked(CHUNKED_CHANNELS.alert, encodeAlert(alert, icon, profile.alertFormat));
    await link.confirmWrites();
    if (profile.hasStoredPatterns || this.callScreen.isRinging) return;
    // The alert is delivered, so a link loss during its vibration must not make the queue resend it.
    const playback = vibrationPlayer.playPulses(pulses, BUILT_IN_VIBRATION_MS);
    runDetachedInSession(session, 'huami-alert-vibration', playback);
  }

  private async writeIcon(icon: BuiltInIcon): Promise<void> {
    const { link } = this.session;
    if (canShowText(this.session)) {
      await link.write('new-alert', encodeAlertHeader(icon, 'icon-then-text'));
    } else {
      await link.write('alert-level', ALERT_LEVELS.messageIcon);
      await link.confirmWrites();
    }
  }
}
