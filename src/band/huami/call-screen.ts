import { Emitter } from '../../platform/emitter';
import { MINUTE_MS } from '../../scheduler/durations';
import type { VibrationPulse } from '../vibration-pattern';
import { CALL_ENDED_ALERT, encodeTextAlert } from './alert-encoder';
import { ALERT_LEVELS } from './characteristics';
import { canShowText, type HuamiSession, runDetachedInSession } from './huami-session';
import type { VibrationPlayer } from './vibration-player';

const MAX_RINGING_MS = 2 * MINUTE_MS;

/** Opens and closes the band's incoming-call screen. */
export class CallScreen {
  isRinging = false;
  private readonly callEnds = new Emitter();

  constructor(
    private readonly session: HuamiSession,
    private readonly vibrationPlayer: VibrationPlayer,
  ) {}

  async startCall(callerName: string, pulses: VibrationPulse[]): Promise<void> {
    const { session, vibrationPlayer } = this;
    const { link, profile } = session;
    this.isRinging = true;
    vibrationPlayer.cancelPlayback();
    if (canShowText(session)) {
      await vibrationPlayer.storePattern('call', pulses);
      await link.write('new-alert', encodeTextAlert('call', callerName, profile.alertFormat));
    } else {
      await link.write('alert-level', ALERT_LEVELS.callIcon);
      runDetachedInSession(session, 'huami-call-vibration', vibrationPlayer.playPulses(pulses));
    }
  }

  async endCall(): Promise<void> {
    const { link } = this.session;
    if (canShowText(this.session)) {
      await link.write('new-alert', CALL_ENDED_ALERT);
    } else {
      this.vibrationPlayer.cancelPlayback();
      await link.write('alert-level', ALERT_LEVELS.stop);
    }
    this.isRinging = false;
    this.callEnds.emit();
  }

  /** Runs `task` as soon as no call is ringing, or after MAX_RINGING_MS at the latest. */
  async runAfterCall(task: () => Promise<void>): Promise<void> {
    if (this.isRinging) await this.session.timers.waitForDelay(MAX_RINGING_MS, this.callEnds);
    await task();
  }
}
