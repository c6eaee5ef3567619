import { compareFirmwareVersions } from '../../../src/band/firmware-version';
import { BluetoothError } from '../../../src/platform/bluetooth';
import type { BandHardware, BandInput, GattPort, GattSession } from '../band-firmware';
import { buildPayload } from '../build-payload';
import {
  type SimulatedMessage,
  SimulatedTransport,
  TRANSPORT_CHARACTERISTICS,
} from '../huami-2021/simulated-transport';
import { applyMusicPayload } from '../huami-common/payload-parsers';
import { PayloadParser } from '../payload-parser';
import { BlockUploadReceiver } from '../upload/block-upload-receiver';
import { UPLOAD_CONTROL_UUID, UPLOAD_DATA_UUID } from '../upload/upload-profile';
import type { UploadReceiver } from '../upload/upload-receiver';
import { ChunkedReceiver } from './chunked-receiver';
import { handleConfigurationCommand } from './configuration-commands';
import { buildDeviceEvent } from './device-events';
import { CLASSIC_CHARACTERISTICS, UUIDS } from './gatt-table';
import { getGeneration } from './generation';
import { installFile } from './install-file';
import type { SimulatedAlerts } from './simulated-alerts';
import { SimulatedAuthentication } from './simulated-authentication';
import type { SimulatedVibration } from './simulated-vibration';
import { StreamUploadReceiver } from './stream-upload-receiver';

// The real boundary is unknown: 1.0.1.36 uses the classic handshake, and 1.0.4.38 does not.
const FIRST_TRANSPORT_FIRMWARE = '1.0.4.0';
const CLASSIC_ENDPOINT = 0x0090;
const HARDWARE_REVISION = 'V0.1.3.2';
const CHANNELS = { alert: 0, vibration: 2, music: 3 };

const textEncoder = new TextEncoder();

interface HuamiBand {
  hardware: BandHardware;
  alerts: SimulatedAlerts;
  vibration: SimulatedVibration;
}

/** Routes the reads and writes of one link, and refuses those that its authentication rules out. */
export class HuamiGattSession implements GattSession {
  readonly characteristics: GattSession['characteristics'];
  readonly maxMtu: number;
  private readonly generation: number;
  private readonly authentication: SimulatedAuthentication;
  /** Set if the firmware requires the 2021 transport. */
  private readonly transport: SimulatedTransport | null;
  private readonly chunkedReceiver = new ChunkedReceiver();
  private readonly uploadReceiver: UploadReceiver;
  private isAuthenticatedByOfficialApp: boolean;

  private readonly writeHandlers: Record<string, (bytes: Uint8Array) => void> = {
    [UUIDS.configuration]: (bytes) => this.handlePlaintextConfiguration(bytes),
    [UUIDS.chunked]: (bytes) => this.handleChunkedFrame(bytes),
    [UUIDS.alertLevel]: (bytes) => this.band.alerts.handleAlertLevel(bytes),
    [UUIDS.newAlert]: (bytes) => this.band.alerts.handleNewAlert(bytes),
    [UUIDS.currentTime]: (bytes) => this.handleTime(bytes),
    [UPLOAD_CONTROL_UUID]: (bytes) => this.uploadReceiver.handleControl(bytes),
    [UPLOAD_DATA_UUID]: (bytes) => this.uploadReceiver.handleData(bytes),
  };

  constructor(
    private readonly band: HuamiBand,
    private readonly port: GattPort,
  ) {
    const { hardware } = band;
    this.generation = getGeneration(hardware.model.id);
    const isMiBand6 = this.generation === 6;
    const requiresTransport =
      isMiBand6 && compareFirmwareVersions(hardware.firmwareVersion, FIRST_TRANSPORT_FIRMWARE) >= 0;
    this.characteristics = isMiBand6
      ? { ...CLASSIC_CHARACTERISTICS, ...TRANSPORT_CHARACTERISTICS }
      : CLASSIC_CHARACTERISTICS;
    this.maxMtu = this.generation >= 4 ? 247 : 23;
    this.isAuthenticatedByOfficialApp = hardware.isOfficialAppConnected;
    this.authentication = new SimulatedAuthentication(hardware, requiresTransport);
    this.transport = requiresTransport
      ? new SimulatedTransport(hardware, port, (message) => this.handleTransportMessage(message))
      : null;
    const uploadOptions = {
      hardware,
      port,
      installFile: (typeCode: number, bytes: Uint8Array) => installFile(hardware, typeCode, bytes),
    };
    this.uploadReceiver = isMiBand6
      ? new BlockUploadReceiver({ ...uploadOptions, headerSuffixLength: 7 })
      : new StreamUploadReceiver(uploadOptions);
  }

  private get isAuthenticated(): boolean {
    const handshake = this.transport ?? this.authentication;
    return handshake.isAuthenticated || this.isAuthenticatedByOfficialApp;
  }

  handleRead(uuid: string): Uint8Array {
    const { firmwareVersion } = this.band.hardware;
    if (uuid === UUIDS.softwareRevision) return textEncoder.encode(`V${firmwareVersion}`);
    if (uuid === UUIDS.hardwareRevision) return textEncoder.encode(HARDWARE_REVISION);
    if (uuid === UUIDS.battery) return this.buildBatteryRecord();
    if (uuid === UUIDS.stepCount && this.isAuthenticated) return new Uint8Array(13);
    throw new BluetoothError('read-not-permitted', `Link is not authenticated: uuid=${uuid}`);
  }

  handleWrite(uuid: string, bytes: Uint8Array): void {
    if (uuid === UUIDS.auth) {
      this.port.notify(uuid, this.authentication.handleCommand(bytes));
    } else if (uuid in TRANSPORT_CHARACTERISTICS) {
      // Older firmware has these characteristics too, but does not answer the handshake.
      this.transport?.handleWrite(uuid, bytes);
    } else if (this.isAuthenticated) {
      this.writeHandlers[uuid]?.(bytes);
    } else {
      throw new Error(`Write before authentication: uuid=${uuid}`);
    }
  }

  handleInput(input: BandInput): void {
    if (input.type === 'connectOfficialApp') {
      this.isAuthenticatedByOfficialApp = true;
      this.transport?.connectOfficialApp();
    } else if (input.type === 'reportBattery') {
      this.port.notify(UUIDS.battery, this.buildBatteryRecord());
    } else {
      const eventBytes = buildDeviceEvent(input, this.generation);
      if (eventBytes) this.port.notify(UUIDS.deviceEvent, Uint8Array.from(eventBytes));
    }
  }

  private buildBatteryRecord(): Uint8Array {
    const { batteryPercent, isCharging } = this.band.hardware.state;
    const chargeHistory = new Uint8Array(17);
    return buildPayload(0x0f, batteryPercent, Number(isCharging), chargeHistory);
  }

  private handleTime(bytes: Uint8Array): void {
    const parser = new PayloadParser(bytes);
    parser.readUint16();
    // Month, day, hour, minute, second and weekday.
    for (const maxValue of [12, 31, 23, 59, 59, 7]) parser.readUint8(maxValue);
    parser.expectZeros(2);
    const quarterHours = new DataView(parser.readBytes(1).buffer).getInt8(0);
    parser.expectEnd();
    this.band.hardware.state.utcOffsetMinutes = quarterHours * 15;
  }

  private handlePlaintextConfiguration(command: Uint8Array): void {
    if (this.transport) throw new Error('Configuration command is not encrypted');
    for (const reply of this.applyConfiguration(command)) {
      this.port.notify(UUIDS.configuration, reply);
    }
  }

  private applyConfiguration(command: Uint8Array): Uint8Array[] {
    return handleConfigurationCommand(this.band.hardware, command, this.port.getMtu() - 3);
  }

  private handleChunkedFrame(frame: Uint8Array): void {
    if (this.generation === 2) throw new Error('Mi Band 2 accepts no chunked message');
    const message = this.chunkedReceiver.handleFrame(frame);
    if (!message) return;
    const { channel, payload } = message;
    if (channel === CHANNELS.alert) this.band.alerts.handleChunkedAlert(payload);
    else if (this.transport) throw new Error(`Message is not encrypted: channel=${channel}`);
    else this.handleChunkedCommand(channel, payload);
  }

  private handleChunkedCommand(channel: number, payload: Uint8Array): void {
    const { hardware, vibration } = this.band;
    if (this.generation < 4) throw new Error(`Model lacks the channel: channel=${channel}`);
    if (channel === CHANNELS.vibration) vibration.handlePatternCommand(payload);
    else if (channel === CHANNELS.music) applyMusicPayload(hardware.state, payload);
    else throw new Error(`Unknown chunked channel: channel=${channel}`);
  }

  /** The payload is 01 and a configuration command, or 00 and one unsplit chunked frame. */
  private handleTransportMessage({ endpoint, payload, isEncrypted }: SimulatedMessage): void {
    if (endpoint !== CLASSIC_ENDPOINT || !isEncrypted) {
      throw new Error(`Expected an encrypted classic command: endpoint=${endpoint}`);
    }
    const parser = new PayloadParser(payload);
    const isConfiguration = parser.readBoolean();
    if (isConfiguration) {
      for (const reply of this.applyConfiguration(parser.readBytes())) {
        this.transport?.sendMessage({ endpoint, payload: buildPayload(0x01, reply), isEncrypted });
      }
      return;
    }
    const message = new ChunkedReceiver().handleFrame(parser.readBytes());
    if (!message) throw new Error('Encrypted chunked command is split into frames');
    this.handleChunkedCommand(message.channel, message.payload);
  }
}
