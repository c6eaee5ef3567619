import { Mutex } from 'async-mutex';

import type { RfcommLink } from '../../../platform/bluetooth';
import { splitBytes } from '../../bytes';
import { type GattPort, V2_UUIDS } from './gatt-port';

export interface ByteStream {
  open(onBytes: (bytes: Uint8Array) => void): Promise<void>;
  /** Frames are written whole and in the order of the calls. */
  writeFrame(frame: Uint8Array): Promise<void>;
}

export function createGattStream(port: GattPort): ByteStream {
  const writeMutex = new Mutex();
  return {
    open(onBytes) {
      port.link.subscribe(V2_UUIDS.fromBand, onBytes);
      return port.negotiateMtu();
    },
    writeFrame: (frame) =>
      writeMutex.runExclusive(async () => {
        for (const packet of splitBytes(frame, port.maxWriteBytes)) {
          await port.writePacket(V2_UUIDS.toBand, packet);
        }
      }),
  };
}

export function createRfcommStream(link: RfcommLink): ByteStream {
  return {
    open(onBytes) {
      link.receivedBytes.subscribe(onBytes);
      return Promise.resolve();
    },
    writeFrame: (frame) => link.write(frame),
  };
}
