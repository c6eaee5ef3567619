import { Mutex } from 'async-mutex';

import type { GattLink, RfcommLink } from '../platform/bluetooth';
import type { Clock } from '../platform/clock';
import { awaitWithTimeout } from '../scheduler/timers';
import { BandError } from './band-error';

const OPERATION_TIMEOUT_MS = 5_000;

interface SerializationOptions {
  clock: Clock;
  firstOperationTimeoutMs?: number;
  /** Must close the link, since its state is unknown after a timeout. */
  onTimeout: (error: BandError) => void;
}

/** Runs one operation at a time, each with a timeout. */
function createOperationRunner(options: SerializationOptions) {
  const { clock, firstOperationTimeoutMs = OPERATION_TIMEOUT_MS, onTimeout } = options;
  const mutex = new Mutex();
  let nextTimeoutMs = firstOperationTimeoutMs;
  return <Result>(description: string, operation: () => Promise<Result>): Promise<Result> => {
    const timeoutMs = nextTimeoutMs;
    nextTimeoutMs = OPERATION_TIMEOUT_MS;
    const reportTimeout = () => {
      const message = `Link operation timed out: ${description}, timeoutMs=${timeoutMs}`;
      const error = new BandError('timeout', message);
      onTimeout(error);
      return error;
    };
    return mutex.runExclusive(() => awaitWithTimeout(clock, operation(), timeoutMs, reportTimeout));
  };
}

export function serializeGattLink(link: GattLink, options: SerializationOptions): GattLink {
  const runOperation = createOperationRunner(options);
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

export function serializeRfcommLink(link: RfcommLink, options: SerializationOptions): RfcommLink {
  const runOperation = createOperationRunner(options);
  return {
    closures: link.closures,
    receivedBytes: link.receivedBytes,
    close: () => link.close(),
    write: (bytes) => runOperation(`write byteCount=${bytes.length}`, () => link.write(bytes)),
  };
}
