import type { RuntimeQueueEvents } from '../../../../modules/background-runtime';
import type { BluetoothQueueEvents } from '../../../../modules/bluetooth-classic';
import type { ListenerQueueEvents } from '../../../../modules/notification-listener';
import type { PhoneQueueEvents } from '../../../../modules/phone-control';
import type { Unsubscribe } from '../../emitter';

export type NativePayloads = RuntimeQueueEvents &
  BluetoothQueueEvents &
  ListenerQueueEvents &
  PhoneQueueEvents;

export type NativeEventType = keyof NativePayloads;

export type NativeEvent = {
  [Type in NativeEventType]: { type: Type; payload: NativePayloads[Type] };
}[NativeEventType];

export interface NativeEvents {
  subscribe<Type extends NativeEventType>(
    type: Type,
    listener: (payload: NativePayloads[Type]) => void,
  ): Unsubscribe;
}
