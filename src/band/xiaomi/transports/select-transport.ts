import type { GattLink, RfcommLink } from '../../../platform/bluetooth';
import { BandError, toBandError } from '../../band-error';
import { requestPriority } from '../../gatt-requests';
import { BleV1Transport } from './ble-v1-transport';
import { createGattStream, createRfcommStream } from './byte-stream';
import { GattPort, V1_UUIDS, V2_UUIDS } from './gatt-port';
import { createSppV1FrameScanner, encodeSppV1Frame, type SppV1Frame } from './spp-v1-frame';
import { SppV1Transport } from './spp-v1-transport';
import { createSessionWaiter, type Transport, type TransportHost } from './transport';
import { V2Transport } from './v2-transport';

const VERSION_TIMEOUT_MS = 5_000;
const VERSION_REQUEST: SppV1Frame = {
  channel: 0,
  flags: 0xc0,
  opcode: 0,
  serialNumber: 0,
  contentType: 0,
  content: new Uint8Array(),
};

/** What differs between a GATT link and an RFCOMM link. */
export interface LinkDriver {
  selectTransport(host: TransportHost): Transport | Promise<Transport>;
  requestPriority(priority: 'balanced' | 'high'): Promise<void>;
}

export function createGattDriver(link: GattLink): LinkDriver {
  const hasCharacteristics = (...uuids: string[]) =>
    uuids.every((uuid) => link.hasCharacteristic(uuid));
  return {
    requestPriority: (priority) => requestPriority(link, priority),
    selectTransport(host) {
      if (hasCharacteristics(V1_UUIDS.fromBand, V1_UUIDS.toBand, V1_UUIDS.activity)) {
        return new BleV1Transport(new GattPort(link), host);
      }
      if (hasCharacteristics(V2_UUIDS.fromBand, V2_UUIDS.toBand)) {
        return new V2Transport(createGattStream(new GattPort(link)), host);
      }
      throw new BandError('protocol-error', 'Band has neither BLE v1 nor BLE v2 characteristics');
    },
  };
}

export function createRfcommDriver(link: RfcommLink): LinkDriver {
  return {
    // Bluetooth Classic has no connection priority.
    requestPriority: () => Promise.resolve(),
    async selectTransport(host) {
      const stream = createRfcommStream(link);
      const majorVersion = await readSppMajorVersion(link, host);
      return majorVersion >= 2 ? new V2Transport(stream, host) : new SppV1Transport(stream, host);
    },
  };
}

/** A band that does not answer uses version 1. */
async function readSppMajorVersion(link: RfcommLink, host: TransportHost): Promise<number> {
  const scanner = createSppV1FrameScanner();
  const waiter = createSessionWaiter<SppV1Frame>(host);
  const unsubscribe = link.receivedBytes.subscribe((bytes) => {
    for (const frame of scanner.scanBytes(bytes)) waiter.deliverMessage(frame);
  });
  try {
    return await waiter.waitForResponse({
      requestName: 'sppVersion',
      timeoutMs: VERSION_TIMEOUT_MS,
      matchResponse: ({ channel, content }) =>
        channel === VERSION_REQUEST.channel ? content[0] : undefined,
      sendRequest: () => link.write(encodeSppV1Frame(VERSION_REQUEST)),
    });
  } catch (error) {
    if (toBandError(error).code === 'timeout') return 1;
    throw error;
  } finally {
    unsubscribe();
  }
}
