import { serializeGattLink } from '../src/band/serialized-link';
import { prepareZeppOsAdapter } from '../src/band/zepp-os/prepare-zepp-os-adapter';
import { createTestPlatform } from './create-test-context';

/** An authenticated adapter on the simulated band, with no services that add traffic of their own. */
export async function connectZeppOsAdapter(
  platform = createTestPlatform({ modelId: 'smart-band-7' }),
) {
  const { clock } = platform;
  const { band } = platform.bluetooth;
  const events = [];
  const operations = [];
  const link = band.openGattLink();
  const context = { ...platform, model: band.model, authKey: band.authKey };
  const serializedLink = serializeGattLink(link, { clock, onTimeout: () => link.close() });
  const adapter = prepareZeppOsAdapter(context)(serializedLink);
  const awaitTask = (task) => clock.advanceUntilSettled(task, 300_000);
  link.closures.subscribe(() => adapter.dispose());
  adapter.events.subscribe((event) => events.push(event));
  band.operations.subscribe((operation) => operations.push(operation));
  await awaitTask(adapter.authenticate());

  /** The first frame of each message that the adapter has written. */
  function listFirstFrames() {
    const writes = operations.filter(({ uuid }) => uuid?.startsWith('00000016'));
    return writes.map(({ bytes }) => bytes).filter((frame) => frame[1] & 0x01);
  }

  function countMessages(endpoint) {
    return listFirstFrames().filter((frame) => frame[9] === endpoint).length;
  }

  /** Loses every single-frame message that the band sends on `endpoint`. */
  function dropBandMessages(endpoint) {
    band.faults.transformFrame = (frame) => (frame[9] === endpoint ? [] : [frame]);
  }

  return {
    adapter,
    band,
    clock,
    events,
    link,
    operations,
    platform,
    awaitTask,
    countMessages,
    dropBandMessages,
    listFirstFrames,
  };
}
