import type { TelephonyModule } from '../../../../modules/phone-control';
import { Emitter } from '../../emitter';
import type { Permissions } from '../../permissions';
import type { CallState, CallStateChange, RingerMode, Telephony } from '../../telephony';
import type { NativeEvents } from '../runtime/native-event';

const CALL_STATES_BY_EXTRA = { IDLE: 'idle', RINGING: 'ringing', OFFHOOK: 'offhook' } as const;
/** Indexed by `TelephonyManager.CALL_STATE_*`. */
const CALL_STATES = ['idle', 'ringing', 'offhook'] as const;
/** Indexed by `AudioManager.RINGER_MODE_*`. */
const RINGER_MODES = ['silent', 'vibrate', 'normal'] as const;

export class AndroidTelephony implements Telephony {
  readonly callStateChanges = new Emitter<CallStateChange>();

  constructor(
    private readonly nativeModule: TelephonyModule,
    private readonly permissions: Pick<Permissions, 'isGranted'>,
    events: NativeEvents,
  ) {
    events.subscribe('callStateChanged', ({ state, phoneNumber }) =>
      this.callStateChanges.emit({ state: CALL_STATES_BY_EXTRA[state], phoneNumber }),
    );
  }

  getCallState(): CallState {
    if (!this.permissions.isGranted('phone')) return 'idle';
    return CALL_STATES[this.nativeModule.getCallState()];
  }

  getDefaultDialerPackageId(): string | null {
    return this.nativeModule.getDefaultDialerPackageId();
  }

  rejectRingingCall(): boolean {
    // With no ringing call, endCall would hang up the call that the owner is on.
    return this.getCallState() === 'ringing' && this.nativeModule.endCall();
  }

  getRingerMode(): RingerMode {
    return RINGER_MODES[this.nativeModule.getRingerMode()];
  }

  setRingerMode(mode: RingerMode): boolean {
    if (!this.permissions.isGranted('doNotDisturbAccess')) return false;
    this.nativeModule.setRingerMode(RINGER_MODES.indexOf(mode));
    return true;
  }
}
