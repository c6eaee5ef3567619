import type { GattLink } from '../../../platform/bluetooth';
import type { Clock } from '../../../platform/clock';
import type { Emitter } from '../../../platform/emitter';
import type { BandBattery, BandEvent } from '../../band-event';
import { createStandardUuid } from '../../gatt-profile';
import { writeCharacteristic } from '../../gatt-requests';
import {
  readFirmwareVersion,
  readHardwareVersion,
  readOptionalValue,
} from '../../huami-common/device-information';
import { BATTERY_CODEC, BATTERY_REQUEST } from '../codecs/battery-codec';
import { decodePnpId, DEVICE_INFO_CODEC, DEVICE_INFO_REQUEST } from '../codecs/device-info-codec';
import { encodeTimeCommands, encodeTimeValue, TIME_CODEC } from '../codecs/time-codec';
import type { ServiceChannel } from '../service-channel';

const CURRENT_TIME_UUID = createStandardUuid('2a2b');
const PNP_ID_UUID = createStandardUuid('2a50');

/** Battery, versions and time. The last two use standard GATT if the band lists no such service. */
export class DeviceService {
  constructor(
    private readonly channel: ServiceChannel,
    private readonly link: GattLink,
    private readonly clock: Clock,
    private readonly events: Emitter<BandEvent>,
  ) {
    channel.subscribe(BATTERY_CODEC, (report) => events.emit(report));
  }

  async readBattery(): Promise<BandBattery> {
    const report = await this.channel.sendRequest(BATTERY_CODEC, BATTERY_REQUEST, 'battery');
    this.events.emit(report);
    return { batteryPercent: report.batteryPercent, isCharging: report.isCharging };
  }

  async reportDeviceInfo(): Promise<void> {
    const { firmwareVersion, hardwareVersion, sourceId } = await this.readDeviceInfo();
    if (!firmwareVersion) return;
    this.events.emit({ type: 'deviceInfo', firmwareVersion, hardwareVersion, sourceId });
  }

  async syncTime(): Promise<void> {
    const { channel, clock, link } = this;
    if (!channel.hasService(TIME_CODEC)) {
      await writeCharacteristic(link, CURRENT_TIME_UUID, encodeTimeValue(clock.getNowMs(), clock));
      return;
    }
    for (const command of encodeTimeCommands(clock.getNowMs(), clock)) {
      await channel.sendCommand(TIME_CODEC, command);
    }
  }

  private async readDeviceInfo() {
    if (this.channel.hasService(DEVICE_INFO_CODEC)) {
      return this.channel.sendRequest(DEVICE_INFO_CODEC, DEVICE_INFO_REQUEST, 'device-info');
    }
    const pnpId = await readOptionalValue(this.link, PNP_ID_UUID);
    return {
      sourceId: pnpId && decodePnpId(pnpId)?.sourceId,
      firmwareVersion: await readFirmwareVersion(this.link),
      hardwareVersion: await readHardwareVersion(this.link),
    };
  }
}
