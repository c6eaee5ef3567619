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
  /** Set while a call rings. Emits when that call ends. */
  private ringingCallEnd: Emitter | null = null;

  constructor(
    private readonly session: HuamiSession,
    private readonly vibrationPlayer: VibrationPlayer,
  ) {}

  get isRinging(): boolean {
    return this.ringingCallEnd !== null;
  }

  async startCall(callerName: string, pulses: VibrationPulse[]): Promise<void> {
    const { session, vibrationPlayer } = this;
    const { link, profile } = session;
    this.ringingCallEnd ??= new Emitter();
    vibrationPlayer.cancelPlayback();
    if (canShowText(session)) {
      await vibrationPlayer.storePattern('call', pulses);
      await link.write('new-alert', encodeTextAlert('call', callerName, profile.alertFormat));
    } else {
      await link.write('alert-level', ALERT_LEVELS.callIcon);
      runDetachedInSession(session, 'huami-call-vibration', vibrationPlayer.playPulses(pulses));
      await link.confirmWrites();
    }
  }

  async endCall(): Promise<void> {
    const { link } = this.session;
    // The link keeps writes in order, so a waiting task still writes after the screen has closed.
    this.ringingCallEnd?.emit();
    this.ringingCallEnd = null;
    if (canShowText(this.session)) {
      await link.write('new-alert', CALL_ENDED_ALERT);
    } else {
      this.vibrationPlayer.cancelPlayback();
      await link.write('alert-level', ALERT_LEVELS.stop);
      await link.confirmWrites();
    }
  }

  /** Runs `task` as soon as no call is ringing. A call counts as ended after MAX_RINGING_MS. */
  async runAfterCall(task: () => Promise<void>): Promise<void> {
    while (this.ringingCallEnd) {
      const callEnd = this.ringingCallEnd;
      await this.session.timers.waitForDelay(MAX_RINGING_MS, callEnd);
      if (this.ringingCallEnd === callEnd) this.ringingCallEnd = null;
    }
    await task();
  }
}
