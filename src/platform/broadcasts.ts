import type { Subscribable } from './emitter';

export interface OutgoingBroadcast {
  action: string;
  /** Null for an implicit broadcast, which reaches only receivers registered at run time. */
  packageId: string | null;
  dataUri: string | null;
  extras: Record<string, string>;
}

/** The receiver's action is this app's package id followed by this suffix. */
export const COMMAND_ACTION_SUFFIX = '.COMMAND';

export interface Broadcasts {
  /** The extras, as strings, of each broadcast to the command receiver. Any app can send one. */
  readonly receivedCommands: Subscribable<Record<string, string>>;
  /** The receiver is disabled until this enables it. */
  setCommandReceiverEnabled(isEnabled: boolean): void;
  sendBroadcast(broadcast: OutgoingBroadcast): void;
}
