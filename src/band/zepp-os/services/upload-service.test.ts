import fc from 'fast-check';

import {
  buildZeppOsFirmware,
  buildZeppOsFirmwareContainer,
  buildZeppOsWatchface,
} from '../../../../dev/band-simulator/zepp-os/sample-files';
import { createMemoryFile } from '../../../../dev/fake-platform/fake-files';
import { connectZeppOsAdapter } from '../../../../test/connect-zepp-os-adapter';
import { inspectZeppOsFile } from '../inspect-zepp-os-file';

const FIRMWARE_FORMATS = [
  { format: 'firmware ZIP', buildFile: buildZeppOsFirmware },
  { format: 'UIHH container', buildFile: buildZeppOsFirmwareContainer },
];
const FORMATS = [...FIRMWARE_FORMATS, { format: 'watchface', buildFile: buildZeppOsWatchface }];
const WATCHFACE = buildZeppOsWatchface('smart-band-7');

/** Uploads `bytes` to a new band. `onStep` runs before each link operation of the upload. */
async function runUpload(bytes, onStep?) {
  const session = await connectZeppOsAdapter();
  const { adapter, band, platform } = session;
  const context = { model: band.model, temporaryFiles: platform.files };
  const { payload } = await inspectZeppOsFile(createMemoryFile('file', bytes), context);
  const upload = { ...session, stepCount: 0, commitStepIndex: null, isCancelled: false };
  const unsubscribe = band.operations.subscribe((operation) => {
    onStep?.(upload, operation);
    upload.stepCount += 1;
  });
  const task = adapter.uploadFile(payload, {
    isCancelled: () => upload.isCancelled,
    onProgress: () => undefined,
    onCommitStart: () => (upload.commitStepIndex = upload.stepCount),
  });
  const result = await session.awaitTask(task.then(() => 'done').catch((error) => error.code));
  unsubscribe();
  return { ...upload, result };
}

test.each(FORMATS)('the band ends with exactly the bytes of a $format', async ({ buildFile }) => {
  const property = fc.asyncProperty(fc.nat(30_000), async (fillerByteCount) => {
    const bytes = buildFile('smart-band-7', { fillerByteCount });

    const { band, result } = await runUpload(bytes);

    expect(result).toBe('done');
    expect(band.state.installedFiles.map((file) => file.bytes.join())).toEqual([bytes.join()]);
  });
  await fc.assert(property, { seed: 7, numRuns: 8 });
});

test.each(FIRMWARE_FORMATS)('a $format reboots into its version', async ({ buildFile }) => {
  const { band, clock, platform } = await runUpload(buildFile('smart-band-7', { version: '3.4' }));
  await clock.advanceTime(10_000);

  const { adapter, awaitTask, events } = await connectZeppOsAdapter(platform);
  await awaitTask(adapter.initialize());

  expect(band.state.rebootCount).toBe(1);
  expect(events).toContainEqual(expect.objectContaining({ firmwareVersion: '3.4' }));
});

describe.each(FORMATS)('a $format of two blocks', ({ buildFile }) => {
  const bytes = buildFile('smart-band-7', { fillerByteCount: 8_200 });

  test.each([
    { expected: 'cancelled', interruptUpload: (upload) => (upload.isCancelled = true) },
    { expected: 'disconnected', interruptUpload: (upload) => upload.band.dropLink() },
  ])('is not installed if $expected at any step before the commit', async (row) => {
    const { commitStepIndex } = await runUpload(bytes);
    expect(commitStepIndex).toBeGreaterThan(35);

    for (let stepIndex = 0; stepIndex < commitStepIndex; stepIndex += 1) {
      const { band, result } = await runUpload(bytes, (upload) => {
        if (upload.stepCount === stepIndex) row.interruptUpload(upload);
      });

      expect(result).toBe(row.expected);
      expect(band.state).toMatchObject({
        installedFiles: [],
        protocolViolations: [],
        rebootCount: 0,
      });
    }
  });

  test('is installed despite a cancellation after the start of the commit', async () => {
    const { result } = await runUpload(bytes, (upload) => {
      upload.isCancelled = upload.commitStepIndex !== null;
    });

    expect(result).toBe('done');
  });
});

test('a cancellation closes the link, which is the only way to abort', async () => {
  const { band } = await runUpload(WATCHFACE, (upload) => {
    upload.isCancelled = upload.stepCount > 10;
  });

  expect(band.isConnected).toBe(false);
});

test('the connection priority is high only during the upload', async () => {
  const dataPriorities = new Set();

  const { link } = await runUpload(WATCHFACE, (upload, { uuid }) => {
    if (uuid?.startsWith('00001532')) dataPriorities.add(upload.link.priority);
  });

  expect([...dataPriorities, link.priority]).toEqual(['high', 'balanced']);
});

test('an uploaded watchface becomes the current one', async () => {
  const { link } = await runUpload(WATCHFACE);

  expect(link.session.memory.currentWatchfaceId).toBe(20_417);
});

test('the services work again after the band refuses an upload', async () => {
  const { adapter, awaitTask, result } = await runUpload(WATCHFACE, ({ band }) => {
    band.state.batteryPercent = 5;
  });

  expect(result).toBe('band-battery-low');
  expect(await awaitTask(adapter.readBattery())).toMatchObject({ batteryPercent: 5 });
});
