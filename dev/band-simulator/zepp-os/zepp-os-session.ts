import type {
  BandHardware,
  BandInput,
  CharacteristicProperties,
  GattPort,
  GattSession,
} from '../band-firmware';
import { buildPayload } from '../build-payload';
import {
  type SimulatedMessage,
  SimulatedTransport,
  TRANSPORT_CHARACTERISTICS,
} from '../huami-2021/simulated-transport';
import { PayloadParser } from '../payload-parser';
import { BlockUploadReceiver } from '../upload/block-upload-receiver';
import {
  UPLOAD_CHARACTERISTICS,
  UPLOAD_CONTROL_UUID,
  UPLOAD_DATA_UUID,
} from '../upload/upload-profile';
import { toStandardUuid } from '../uuids';
import type { FlashMemory } from './flash-memory';
import { installFile } from './install-file';
import { listServices } from './service-table';
import type { SimulatedService } from './simulated-service';
import { getPnpId, HARDWARE_VERSION } from './status-services';
import { applyTimeValue } from './time-service';

const HARDWARE_REVISION_UUID = toStandardUuid('2a27');
const SOFTWARE_REVISION_UUID = toStandardUuid('2a28');
const CURRENT_TIME_UUID = toStandardUuid('2a2b');
const PNP_ID_UUID = toStandardUuid('2a50');

export class ZeppOsSession implements GattSession {
  readonly maxMtu = 247;
  readonly characteristics: Record<string, CharacteristicProperties> = {
    ...TRANSPORT_CHARACTERISTICS,
    ...UPLOAD_CHARACTERISTICS,
    [HARDWARE_REVISION_UUID]: { isReadable: true },
    [SOFTWARE_REVISION_UUID]: { isReadable: true },
    [PNP_ID_UUID]: { isReadable: true },
    [CURRENT_TIME_UUID]: { writeType: 'with-response' },
  };

  private readonly transport: SimulatedTransport;
  private readonly uploadReceiver: BlockUploadReceiver;
  private readonly services = new Map<number, SimulatedService & { isEncrypted: boolean }>();

  constructor(
    private readonly hardware: BandHardware,
    private readonly memory: FlashMemory,
    port: GattPort,
  ) {
    this.transport = new SimulatedTransport(hardware, port, (message) =>
      this.handleMessage(message),
    );
    this.uploadReceiver = new BlockUploadReceiver({
      hardware,
      port,
      headerSuffixLength: 2,
      installFile: (typeCode, bytes) => installFile(hardware, memory, typeCode, bytes),
    });
    for (const { endpoint, isEncrypted, createService } of listServices(hardware.model.id)) {
      const service = createService({
        hardware,
        memory,
        getMtu: () => port.getMtu(),
        sendMessage: (...fields) =>
          this.transport.sendMessage({ endpoint, isEncrypted, payload: buildPayload(...fields) }),
      });
      this.services.set(endpoint, { ...service, isEncrypted });
    }
  }

  handleRead(uuid: string): Uint8Array {
    if (uuid === PNP_ID_UUID) return getPnpId(this.hardware);
    const isHardware = uuid === HARDWARE_REVISION_UUID;
    const version = isHardware ? HARDWARE_VERSION : this.hardware.firmwareVersion;
    return new TextEncoder().encode(`V${version}`);
  }

  handleWrite(uuid: string, bytes: Uint8Array): void {
    const { hardware, memory, transport, uploadReceiver } = this;
    if (uuid in TRANSPORT_CHARACTERISTICS) {
      transport.handleWrite(uuid, bytes);
      return;
    }
    if (!transport.isAuthenticated) throw new Error(`Write before authentication: uuid=${uuid}`);
    if (uuid === UPLOAD_CONTROL_UUID) uploadReceiver.handleControl(bytes);
    if (uuid === UPLOAD_DATA_UUID) uploadReceiver.handleData(bytes);
    if (uuid === CURRENT_TIME_UUID) applyTimeValue({ hardware, memory }, new PayloadParser(bytes));
  }

  handleInput(input: BandInput): void {
    if (input.type === 'connectOfficialApp') this.transport.connectOfficialApp();
    if (!this.transport.isAuthenticated) return;
    for (const service of this.services.values()) service.handleInput?.(input);
  }

  dispose(): void {
    for (const service of this.services.values()) service.dispose?.();
  }

  private handleMessage({ endpoint, payload, isEncrypted }: SimulatedMessage): void {
    const service = this.services.get(endpoint);
    const parser = new PayloadParser(payload);
    const opcode = parser.readUint8();
    const handleCommand = service?.commands[opcode];
    if (!service || !handleCommand) {
      throw new Error(`Unknown command: endpoint=${endpoint}, opcode=${opcode}`);
    }
    if (isEncrypted !== service.isEncrypted) {
      throw new Error(`Encryption differs from the service list: endpoint=${endpoint}`);
    }
    handleCommand(parser);
    parser.expectEnd();
  }
}
