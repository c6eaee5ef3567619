import { DEFAULT_MTU } from '../gatt-profile';
import type { AlarmReader } from './alarm-reader';
import type { BandFinder } from './band-finder';
import { decodeBattery, decodeDeviceEvent, type DeviceEvent } from './event-decoder';
import { type HuamiSession, runDetachedInSession } from './huami-session';

export const FIND_PHONE_ACK = Uint8Array.of(0x06, 0x14, 0x00, 0x00);

/** Decodes the band's GATT notifications, and passes each one to the part that it concerns. */
export class EventRouter {
  musicScreenOpenedAtMs = -Infinity;
  /** Nothing else may be written during an upload, not even an acknowledgement. */
  isUploadActive = false;
  private isSubscribed = false;

  constructor(
    private readonly session: HuamiSession,
    private readonly bandFinder: BandFinder,
    private readonly alarmReader: AlarmReader,
  ) {}

  ensureSubscribed(): void {
    if (this.isSubscribed) return;
    this.isSubscribed = true;
    const { events, link } = this.session;
    link.subscribe('device-event', (bytes) => {
      const event = decodeDeviceEvent(bytes);
      if (event) this.handleDeviceEvent(event);
    });
    link.subscribe('battery', (bytes) => {
      const battery = decodeBattery(bytes);
      if (battery) events.emit({ type: 'battery', ...battery });
    });
    link.subscribeToConfiguration((bytes) => this.alarmReader.handleConfigurationReply(bytes));
  }

  private handleDeviceEvent(event: DeviceEvent): void {
    const { session, bandFinder } = this;
    const { clock, events, link } = session;
    if (event.type === 'mtuReported') {
      // Android truncates a write that exceeds the granted MTU, so a report can only lower it.
      if (event.mtu >= DEFAULT_MTU && event.mtu < link.mtu) link.setMtu(event.mtu);
      return;
    }
    const isCallButton = event.type === 'callRejected' || event.type === 'callSilenced';
    if (isCallButton && bandFinder.isUsingCallScreen) {
      runDetachedInSession(session, 'huami-find-band', bandFinder.interruptSignal());
      return;
    }
    if (event.type === 'findPhone' && event.isActive) this.acknowledgeFindPhone();
    if (event.type === 'musicScreen' && event.isOpen)
      this.musicScreenOpenedAtMs = clock.getUptimeMs();
    events.emit(event);
  }

  private acknowledgeFindPhone(): void {
    const { link } = this.session;
    if (!link.canSendCommands || this.isUploadActive) return;
    runDetachedInSession(this.session, 'huami-find-phone', link.writeConfiguration(FIND_PHONE_ACK));
  }
}
