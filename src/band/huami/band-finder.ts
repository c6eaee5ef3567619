import { Emitter } from '../../platform/emitter';
import { CALL_ENDED_ALERT, encodeTextAlert } from './alert-encoder';
import type { CallScreen } from './call-screen';
import { ALERT_LEVELS } from './characteristics';
import { type HuamiSession, runDetachedInSession } from './huami-session';

// The band plays its find pattern once per write.
const REPEAT_INTERVAL_MS = 10_000;

/** Makes the band signal. A Mi Band 6 has no command for this, so it is sent an incoming call. */
export class BandFinder {
  /** Set while the band signals. */
  private stopRequests: Emitter | null = null;

  constructor(
    private readonly session: HuamiSession,
    private readonly callScreen: CallScreen,
  ) {}

  /** While this is true, the band's call buttons refer to the signal and not to a phone call. */
  get isUsingCallScreen(): boolean {
    return this.stopRequests !== null && this.session.profile.findBandMethod === 'call';
  }

  async startSignal(): Promise<void> {
    const { events, link, model, profile } = this.session;
    if (this.callScreen.isRinging) {
      events.emit({ type: 'findBandStopped' });
      return;
    }
    this.stopRequests?.emit();
    const stopRequests = new Emitter();
    this.stopRequests = stopRequests;
    if (profile.findBandMethod === 'call') {
      const callAlert = encodeTextAlert('call', model.displayName, profile.alertFormat);
      await link.write('new-alert', callAlert);
    } else {
      await link.write('alert-level', ALERT_LEVELS.vibrationOnly);
      runDetachedInSession(this.session, 'huami-find-band', this.repeatSignal(stopRequests));
    }
  }

  async stopSignal(): Promise<void> {
    const { link, profile } = this.session;
    this.stopRequests?.emit();
    this.stopRequests = null;
    // Either write would also end the ringing of a phone call.
    if (this.callScreen.isRinging) return;
    if (profile.findBandMethod === 'call') await link.write('new-alert', CALL_ENDED_ALERT);
    else await link.write('alert-level', ALERT_LEVELS.stop);
  }

  /** Stops an active signal for a reason that its caller does not know, and reports the stop. */
  async interruptSignal(): Promise<void> {
    if (!this.stopRequests) return;
    await this.stopSignal();
    this.session.events.emit({ type: 'findBandStopped' });
  }

  private async repeatSignal(stopRequests: Emitter): Promise<void> {
    const { link, timers } = this.session;
    const isActive = () => this.stopRequests === stopRequests;
    while (isActive()) {
      await timers.waitForDelay(REPEAT_INTERVAL_MS, stopRequests);
      if (isActive()) await link.write('alert-level', ALERT_LEVELS.vibrationOnly);
    }
  }
}
