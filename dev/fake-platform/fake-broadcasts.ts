import type { Broadcasts, OutgoingBroadcast } from '../../src/platform/broadcasts';
import type { Emitter } from '../../src/platform/emitter';
import type { FakeProcess } from './fake-process';

export class FakeBroadcasts implements Broadcasts {
  readonly receivedCommands: Emitter<Record<string, string>>;
  readonly sentBroadcasts: OutgoingBroadcast[] = [];
  isCommandReceiverEnabled = false;

  constructor(process: FakeProcess) {
    this.receivedCommands = process.createEmitter();
  }

  /** Sends a command as an automation app would. */
  deliverCommand(extras: Record<string, string>): void {
    if (this.isCommandReceiverEnabled) this.receivedCommands.emit(extras);
  }

  setCommandReceiverEnabled(isEnabled: boolean): void {
    this.isCommandReceiverEnabled = isEnabled;
  }

  sendBroadcast(broadcast: OutgoingBroadcast): void {
    this.sentBroadcasts.push(broadcast);
  }
}
