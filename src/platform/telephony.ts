import type { Subscribable } from './emitter';

export type CallState = 'ringing' | 'offhook' | 'idle';

export type RingerMode = 'silent' | 'vibrate' | 'normal';

export interface CallStateChange {
  state: CallState;
  /** Null if this broadcast carries no number, and empty if the number is withheld. */
  phoneNumber: string | null;
}

export interface Telephony {
  /** Each change can arrive twice, in either order: once with the number and once without. */
  readonly callStateChanges: Subscribable<CallStateChange>;
  /** Returns `idle` without the phone permission. */
  getCallState(): CallState;
  getDefaultDialerPackageId(): string | null;
  /** Returns false, and ends nothing, if no call is ringing or Android does not allow it. */
  rejectRingingCall(): boolean;
  getRingerMode(): RingerMode;
  /** Returns false without do-not-disturb access. */
  setRingerMode(mode: RingerMode): boolean;
}
