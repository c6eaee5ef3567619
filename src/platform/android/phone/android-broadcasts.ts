import type { BroadcastsModule } from '../../../../modules/phone-control';
import type { Broadcasts, OutgoingBroadcast } from '../../broadcasts';
import { Emitter } from '../../emitter';
import type { NativeEvents } from '../runtime/native-event';

export class AndroidBroadcasts implements Broadcasts {
  readonly receivedCommands = new Emitter<Record<string, string>>();

  constructor(
    private readonly nativeModule: BroadcastsModule,
    events: NativeEvents,
  ) {
    events.subscribe('commandReceived', (extras) => this.receivedCommands.emit(extras));
  }

  setCommandReceiverEnabled(isEnabled: boolean): void {
    this.nativeModule.setCommandReceiverEnabled(isEnabled);
  }

  sendBroadcast(broadcast: OutgoingBroadcast): void {
    this.nativeModule.sendBroadcast(broadcast);
  }
}
