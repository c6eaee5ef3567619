import type { Emitter } from '../../src/platform/emitter';
import type { Permissions } from '../../src/platform/permissions';
import type {
  CallState,
  CallStateChange,
  RingerMode,
  Telephony,
} from '../../src/platform/telephony';
import type { FakeProcess } from './fake-process';

export class FakeTelephony implements Telephony {
  readonly callStateChanges: Emitter<CallStateChange>;
  rejectedCallCount = 0;
  ringerMode: RingerMode = 'normal';
  /** Lets a simulated dialer remove its notification when the app rejects the call. */
  onCallRejected: (() => void) | null = null;
  private currentCall: CallStateChange = { state: 'idle', phoneNumber: '' };

  constructor(
    process: FakeProcess,
    private readonly permissions: Pick<Permissions, 'isGranted'>,
  ) {
    this.callStateChanges = process.createEmitter();
  }

  /** The true state, which the app can read only with the phone permission. */
  get callState(): CallState {
    return this.currentCall.state;
  }

  /** Broadcasts the change twice, as Android does. An empty `phoneNumber` is a withheld one. */
  setCallState(state: CallState, phoneNumber = this.currentCall.phoneNumber): void {
    this.currentCall = { state, phoneNumber };
    if (!this.permissions.isGranted('phone')) return;
    this.callStateChanges.emit({ state, phoneNumber: null });
    this.callStateChanges.emit({ state, phoneNumber });
  }

  getCallState(): CallState {
    return this.permissions.isGranted('phone') ? this.currentCall.state : 'idle';
  }

  getDefaultDialerPackageId(): string {
    return 'com.google.android.dialer';
  }

  rejectRingingCall(): boolean {
    if (this.getCallState() !== 'ringing') return false;
    this.rejectedCallCount += 1;
    void Promise.resolve().then(() => {
      this.setCallState('idle');
      this.onCallRejected?.();
    });
    return true;
  }

  getRingerMode(): RingerMode {
    return this.ringerMode;
  }

  setRingerMode(mode: RingerMode): boolean {
    if (!this.permissions.isGranted('doNotDisturbAccess')) return false;
    this.ringerMode = mode;
    return true;
  }
}
