import { MINUTE_MS, SECOND_MS } from '../../src/scheduler/durations';

const CORRUPTION_PROBABILITY = 0.15;

/** Mostly seconds, and sometimes longer than an alert waits in the queue. */
export function pickOutageMs(random) {
  return random.getInteger(0, random.getBoolean(0.08) ? 25 * MINUTE_MS : 40 * SECOND_MS);
}

/** Calls `callback` just before the band handles one of the next few link operations. */
export function runAtLinkOperation({ band, random, isRelay }, callback) {
  if (isRelay) return callback();
  let remainingCount = random.getInteger(0, 3);
  const unsubscribe = band.operations.subscribe(() => {
    if (remainingCount-- > 0) return;
    unsubscribe();
    callback();
  });
}

/** Closes the link at once, or only after a supervision timeout during which packets are lost. */
export function dropLink(phone) {
  const { band, random, report } = phone;
  runAtLinkOperation(phone, () => {
    if (phone.activeFaults.has('range')) return;
    phone.beginFault('range');
    report.addCount('Faults: link drops');
    const timeoutMs = random.getBoolean(0.3) ? random.getInteger(1, 20) * SECOND_MS : 0;
    if (timeoutMs > 0) band.loseSignal(timeoutMs);
    else band.setInRange(false);
    phone.runAfter(timeoutMs + pickOutageMs(random), () => {
      phone.endFault('range');
      // The next drop then interrupts the handshake.
      if (random.getBoolean(0.1)) phone.runAfter(0, () => dropLink(phone));
      band.setInRange(true);
    });
  });
}

export function stallWrites(phone) {
  const { band, random, report } = phone;
  if (phone.isRelay) return;
  runAtLinkOperation(phone, () => {
    if (phone.activeFaults.has('timeout')) return;
    phone.beginFault('timeout');
    report.addCount('Faults: write timeouts');
    band.faults.isUnresponsive = true;
    phone.runAfter(random.getInteger(6, 30) * SECOND_MS, () => {
      band.faults.isUnresponsive = false;
      phone.endFault('timeout');
    });
  });
}

/** For some minutes, drops, repeats, truncates or alters frames from the band. */
export function corruptFrames(phone) {
  const { band, random, report } = phone;
  if (phone.isRelay || phone.activeFaults.has('corruption')) return;
  const flipBit = (bytes) => {
    const index = random.getInteger(0, bytes.length - 1);
    return [bytes.with(index, bytes[index] ^ (1 << random.getInteger(0, 7)))];
  };
  const truncateFrame = (bytes) => [bytes.slice(0, random.getInteger(0, bytes.length - 1))];
  const transforms = [() => [], (bytes) => [bytes, bytes], truncateFrame, flipBit];

  phone.beginFault('corruption');
  band.faults.transformFrame = (bytes) => {
    if (!random.getBoolean(CORRUPTION_PROBABILITY)) return [bytes];
    report.addCount('Faults: corrupt frames');
    phone.endFault('corrupt-frame');
    return random.pickItem(transforms)(bytes);
  };
  // Most frames belong to the handshake and the synchronisation that follows it.
  if (random.getBoolean(0.5)) band.dropLink();
  phone.runAfter(random.getInteger(1, 5) * MINUTE_MS, () => {
    band.faults.transformFrame = null;
    phone.endFault('corruption');
  });
}

export function disableBluetooth(phone) {
  const { platform, random, report } = phone;
  if (phone.isRelay || phone.activeFaults.has('bluetooth')) return;
  phone.beginFault('bluetooth');
  report.addCount('Faults: Bluetooth switched off');
  platform.bluetooth.setEnabled(false);
  phone.runAfter(pickOutageMs(random), () => {
    phone.endFault('bluetooth');
    platform.bluetooth.setEnabled(true);
  });
}
