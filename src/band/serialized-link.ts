import { Mutex } from 'async-mutex';

import type { BluetoothLink, GattLink, RfcommLink } from '../platform/bluetooth';
import type { Clock } from '../platform/clock';
import { awaitWithTimeout } from '../scheduler/timers';
import { BandError } from './band-error';

const OPERATION_TIMEOUT_MS = 5_000;

/** Runs one operation at a time. A timeout closes the link, since its state is then unknown. */
function createOperationRunner(link: BluetoothLink, clock: Clock) {
  const mutex = new Mutex();
  return <Result>(description: string, operation: () => Promise<Result>): Promise<Result> =>
    mutex.runExclusive(() =>
      awaitWithTimeout(clock, operation(), OPERATION_TIMEOUT_MS, () => {
        link.close();
        return new BandError(
          'timeout',
          `Link operation timed out: ${description}, timeoutMs=${OPERATION_TIMEOUT_MS}`,
        );
      }),
    );
}

export function serializeGattLink(link: GattLink, clock: Clock): GattLink {
  const runOperation = createOperationRunner(link, clock);
  return {
    closures: link.closures,
    close: () => link.close(),
    hasCharacteristic: (uuid) => link.hasCharacteristic(uuid),
    getWriteTypes: (uuid) => link.getWriteTypes(uuid),
    subscribe: (uuid, listener) => link.subscribe(uuid, listener),
    requestMtu: (mtu) => runOperation(`request mtu=${mtu}`, () => link.requestMtu(mtu)),
    requestPriority: (priority) =>
      runOperation(`request priority=${priority}`, () => link.requestPriority(priority)),
    read: (uuid) => runOperation(`read uuid=${uuid}`, () => link.read(uuid)),
    write: (uuid, bytes, writeType) =>
      runOperation(`write uuid=${uuid}`, () => link.write(uuid, bytes, writeType)),
  };
}

export function serializeRfcommLink(link: RfcommLink, clock: Clock): RfcommLink {
  const runOperation = createOperationRunner(link, clock);
  return {
    closures: link.closures,
    receivedBytes: link.receivedBytes,
    close: () => link.close(),
    write: (bytes) => runOperation(`write byteCount=${bytes.length}`, () => link.write(bytes)),
  };
}
