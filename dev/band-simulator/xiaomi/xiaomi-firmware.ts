import { equalBytes } from '@noble/ciphers/utils.js';
import { hex } from '@scure/base';

import type { BandModelId } from '../../../src/band/band-models';
import type {
  BandFirmware,
  BandHardware,
  GattPort,
  GattSession,
  RfcommPort,
  RfcommSession,
} from '../band-firmware';
import { toStandardUuid } from '../uuids';
import type { BandTransport } from './band-transport';
import type { BandMemory } from './command-context';
import { MessageSession } from './message-session';
import { BLE_V1_CHARACTERISTICS, SimulatedBleV1 } from './simulated-ble-v1';
import { SimulatedSppV1, SPP_V1_PREAMBLE } from './simulated-spp-v1';
import { SimulatedV2, V2_PREAMBLE } from './simulated-v2';

const BLE_V1_MODEL_IDS: readonly BandModelId[] = ['smart-band-8', 'smart-band-8-active'];
const BLE_V2_NOTIFY_UUID = toStandardUuid('005e');
const BLE_V2_CHARACTERISTICS: GattSession['characteristics'] = {
  [BLE_V2_NOTIFY_UUID]: { canNotify: true },
  [toStandardUuid('005f')]: { writeType: 'without-response' },
};
const MAX_MTU = 247;
const ATT_HEADER_BYTES = 3;

const SPP_VERSION_REQUEST = hex.decode('badcfe00c00300000000ef');
const SPP_V1_VERSION_RESPONSE = hex.decode('badcfe00000600010200010032ef');
const SPP_V2_VERSION_RESPONSE = hex.decode('badcfe0000060001020003020fef');

export function createXiaomiFirmware(hardware: BandHardware): BandFirmware {
  const { id, transport } = hardware.model;
  const memory: BandMemory = {
    cachedIconIds: new Set(),
    encodedReplies: new Map(),
    watchfaceIds: new Set(),
    activeWatchfaceId: null,
    partialUpload: null,
  };
  if (transport === 'rfcomm') {
    return { openRfcommSession: (port) => openSppSession(hardware, memory, port) };
  }
  const openSession = BLE_V1_MODEL_IDS.includes(id) ? openBleV1Session : openBleV2Session;
  return { openGattSession: (port) => openSession(hardware, memory, port) };
}

function toGattSession(
  session: MessageSession<BandTransport>,
  characteristics: GattSession['characteristics'],
  handleWrite: GattSession['handleWrite'],
): GattSession {
  return {
    characteristics,
    maxMtu: MAX_MTU,
    handleRead(uuid) {
      throw new Error(`Characteristic is not readable: uuid=${uuid}`);
    },
    handleWrite(uuid, bytes) {
      if (!session.isTakenOver) handleWrite(uuid, bytes);
    },
    handleInput: (input) => session.handleInput(input),
    dispose: () => session.dispose(),
  };
}

function openBleV1Session(hardware: BandHardware, memory: BandMemory, port: GattPort): GattSession {
  const session = new MessageSession(
    hardware,
    memory,
    (client) => new SimulatedBleV1(hardware, port, client),
  );
  return toGattSession(session, BLE_V1_CHARACTERISTICS, (uuid, bytes) =>
    session.transport.handleWrite(uuid, bytes),
  );
}

function openBleV2Session(hardware: BandHardware, memory: BandMemory, port: GattPort): GattSession {
  const sendBytes = (bytes: Uint8Array) => {
    const packetBytes = port.getMtu() - ATT_HEADER_BYTES;
    for (let offset = 0; offset < bytes.length; offset += packetBytes) {
      port.notify(BLE_V2_NOTIFY_UUID, bytes.slice(offset, offset + packetBytes));
    }
  };
  const session = new MessageSession(
    hardware,
    memory,
    (client) => new SimulatedV2(hardware, sendBytes, client),
  );
  return toGattSession(session, BLE_V2_CHARACTERISTICS, (_uuid, bytes) =>
    session.transport.handleBytes(bytes),
  );
}

/** Smart Band 9 uses SPP v1 with firmware 1.x. Every other RFCOMM band uses SPP v2. */
function openSppSession(
  hardware: BandHardware,
  memory: BandMemory,
  port: RfcommPort,
): RfcommSession {
  const isV1 = hardware.model.id === 'smart-band-9' && hardware.firmwareVersion.startsWith('1.');
  const session = new MessageSession(hardware, memory, (client) =>
    isV1
      ? new SimulatedSppV1(port, client)
      : new SimulatedV2(hardware, (bytes) => port.send(bytes), client),
  );
  // A phone that misses the version response tries the other framing, which a band skips as noise.
  const otherPreamble = isV1 ? V2_PREAMBLE : SPP_V1_PREAMBLE;
  const isOtherFraming = (bytes: Uint8Array) =>
    !session.isAuthenticated && equalBytes(bytes.subarray(0, otherPreamble.length), otherPreamble);
  return {
    handleBytes(bytes) {
      if (equalBytes(bytes, SPP_VERSION_REQUEST)) {
        port.send((isV1 ? SPP_V1_VERSION_RESPONSE : SPP_V2_VERSION_RESPONSE).slice());
      } else if (!isOtherFraming(bytes)) {
        session.transport.handleBytes(bytes);
      }
    },
    handleInput: (input) => session.handleInput(input),
    dispose: () => session.dispose(),
  };
}
