import { hex } from '@scure/base';
import fc from 'fast-check';

import { buildHuamiSampleFile } from '../../../dev/band-simulator/huami/sample-files';
import {
  UPLOAD_CONTROL_UUID,
  UPLOAD_DATA_UUID,
} from '../../../dev/band-simulator/upload/upload-profile';
import { createMemoryFile } from '../../../dev/fake-platform/fake-files';
import { createPairedHuamiContext } from '../../../test/huami-test-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { inspectHuamiFile } from './inspect-huami-file';

const CLASSIC_FIRMWARE = { firmwareVersion: '1.0.1.36' };
const SHORT_FILE = Uint8Array.from({ length: 300 }, (_, offset) => offset);
const UNCHANGED_STATE = { installedFiles: [], rebootCount: 0, protocolViolations: [] };

function buildFirmwarePayload(bytes) {
  return { kind: 'firmware', typeCode: 0x00, file: createMemoryFile('firmware.fw', bytes) };
}

/** Resolves with `done` or the error's code. */
function uploadPayload(context, payload, overrides = {}) {
  const control = { isCancelled: () => false, onProgress() {}, onCommitStart() {}, ...overrides };
  const upload = context.awaitTask(context.getAdapter().uploadFile(payload, control));
  return upload.then(
    () => 'done',
    (error) => error.code,
  );
}

function listInstalledHex(context) {
  return context.band.state.installedFiles.map(({ bytes }) => hex.encode(bytes));
}

/** The payload of a sample file of `kind`, with SHORT_FILE as its content. */
async function buildShortPayload(modelId, kind) {
  const context = await createPairedHuamiContext(modelId, CLASSIC_FIRMWARE);
  const { band, model } = context.services.bandConnection;
  const sampleFile = createMemoryFile('sample.bin', buildHuamiSampleFile(modelId, kind));
  const { payload } = await inspectHuamiFile(sampleFile, { ...band, model });
  return { ...payload, file: createMemoryFile('short.bin', SHORT_FILE) };
}

async function countOperationsBeforeCommit(modelId, payload) {
  const context = await createPairedHuamiContext(modelId, CLASSIC_FIRMWARE);
  let operationCount;
  const onCommitStart = () => (operationCount = context.operations.length);
  expect(await uploadPayload(context, payload, { onCommitStart })).toBe('done');
  return operationCount;
}

test.each([
  { modelId: 'mi-band-2', kind: 'font' },
  { modelId: 'mi-band-3', kind: 'resource' },
  { modelId: 'mi-band-4', kind: 'watchface' },
  { modelId: 'mi-band-5', kind: 'watchface' },
  { modelId: 'mi-band-6', kind: 'watchface' },
  { modelId: 'mi-band-6', kind: 'resource' },
])('$modelId installs a sample $kind without a reboot', async ({ modelId, kind }) => {
  const context = await createPairedHuamiContext(modelId);
  const file = createMemoryFile('sample.bin', buildHuamiSampleFile(modelId, kind));
  const { payload } = await inspectHuamiFile(file, { model: context.band.model });

  await uploadPayload(context, payload);

  expect(context.band.state).toMatchObject({
    installedFiles: [{ kind }],
    rebootCount: 0,
    protocolViolations: [],
  });
});

test('a Mi Band HRX accepts no upload', async () => {
  const context = await createPairedHuamiContext('mi-band-hrx');

  const result = await uploadPayload(context, buildFirmwarePayload(SHORT_FILE));

  expect(result).toBe('unsupported-operation');
});

test('packets fill the granted MTU', async () => {
  const context = await createPairedHuamiContext('mi-band-5');

  await uploadPayload(context, buildFirmwarePayload(SHORT_FILE));

  const packets = context.operations.filter(({ uuid }) => uuid === UPLOAD_DATA_UUID);
  expect(packets.map(({ bytes }) => bytes.length)).toEqual([244, 56]);
});

test('a refused start command stops the upload before any data', async () => {
  const context = await createPairedHuamiContext('mi-band-5');
  context.band.faults.transformFrame = (frame) => [frame[1] === 0x03 ? frame.with(2, 0x47) : frame];
  const onProgress = jest.fn();

  const result = await uploadPayload(context, buildFirmwarePayload(SHORT_FILE), { onProgress });

  expect(result).toBe('storage-full');
  expect(onProgress).not.toHaveBeenCalled();
});

test.each([
  { fault: 'never advances', offsetHex: '00000000' },
  { fault: 'skips bytes', offsetHex: 'ffff0000' },
])('a block offset that $fault fails the upload', async ({ offsetHex }) => {
  const context = await createPairedHuamiContext('mi-band-6');
  const { link } = context.band;
  const handleWrite = link.session.handleWrite.bind(link.session);
  link.session.handleWrite = (uuid, bytes) =>
    uuid === UPLOAD_DATA_UUID
      ? link.notify(UPLOAD_CONTROL_UUID, hex.decode(`10d4${offsetHex}`))
      : handleWrite(uuid, bytes);

  expect(await uploadPayload(context, buildFirmwarePayload(SHORT_FILE))).toBe('protocol-error');
});

describe.each(['mi-band-2', 'mi-band-5', 'mi-band-6'])('firmware upload to %s', (modelId) => {
  test('the band reports the new version after its reboot', async () => {
    const context = await createPairedHuamiContext(modelId, CLASSIC_FIRMWARE);
    const file = createMemoryFile('sample.fw', buildHuamiSampleFile(modelId, 'firmware'));
    const { band, model } = context.services.bandConnection;
    const { payload } = await inspectHuamiFile(file, { ...band, model });

    await uploadPayload(context, payload);
    await context.advanceClock(MINUTE_MS);

    expect(context.services.bandConnection.band.firmwareVersion).toBe(payload.version);
  });

  test('the band ends with exactly the bytes of any file', async () => {
    const files = fc.uint8Array({ minLength: 1, maxLength: 30_000, size: 'max' });
    const property = fc.asyncProperty(files, async (bytes) => {
      const context = await createPairedHuamiContext(modelId);

      await uploadPayload(context, buildFirmwarePayload(bytes));

      expect(listInstalledHex(context)).toEqual([hex.encode(bytes)]);
    });
    await fc.assert(property, { seed: 18, numRuns: 8, examples: [[new Uint8Array(16_384)]] });
  });

  test('repeated replies do not change the installed bytes', async () => {
    const context = await createPairedHuamiContext(modelId);
    context.band.faults.transformFrame = (frame) => [frame, frame];
    const bytes = buildHuamiSampleFile(modelId, 'firmware');

    await uploadPayload(context, buildFirmwarePayload(bytes));

    expect(listInstalledHex(context)).toEqual([hex.encode(bytes)]);
  });

  test('the priority is high during the transfer and balanced after it', async () => {
    const context = await createPairedHuamiContext(modelId);
    const { link } = context.band;
    const priorities = [];
    const onProgress = () => priorities.push(link.priority);
    const isCancelled = () => priorities.length > 0;

    await uploadPayload(context, buildFirmwarePayload(SHORT_FILE), { onProgress, isCancelled });

    expect([...priorities, link.priority]).toEqual(['high', 'balanced']);
  });

  test('a low battery fails with band-battery-low', async () => {
    const context = await createPairedHuamiContext(modelId);
    context.band.state.batteryPercent = 5;

    expect(await uploadPayload(context, buildFirmwarePayload(SHORT_FILE))).toBe('band-battery-low');
  });

  test('a file that changes during the transfer is not installed', async () => {
    const context = await createPairedHuamiContext(modelId);
    const bytes = SHORT_FILE.slice();
    context.band.operations.subscribe(() => (bytes[299] += 1));

    expect(await uploadPayload(context, buildFirmwarePayload(bytes))).toBe('refused');
    expect(context.band.state).toMatchObject(UNCHANGED_STATE);
  });
});

describe.each([
  { modelId: 'mi-band-2', kind: 'firmware' },
  { modelId: 'mi-band-2', kind: 'font' },
  { modelId: 'mi-band-3', kind: 'resource' },
  { modelId: 'mi-band-4', kind: 'watchface' },
  { modelId: 'mi-band-5', kind: 'firmware' },
  { modelId: 'mi-band-5', kind: 'watchface' },
  { modelId: 'mi-band-6', kind: 'firmware' },
  { modelId: 'mi-band-6', kind: 'watchface' },
])('interrupted $kind upload to $modelId', ({ modelId, kind }) => {
  test('a cancellation at any step before the commit installs nothing', async () => {
    const payload = await buildShortPayload(modelId, kind);
    const stepCount = await countOperationsBeforeCommit(modelId, payload);
    for (let stepIndex = 0; stepIndex <= stepCount; stepIndex += 1) {
      const context = await createPairedHuamiContext(modelId, CLASSIC_FIRMWARE);
      const isCancelled = () => context.operations.length >= stepIndex;

      const result = await uploadPayload(context, payload, { isCancelled });

      expect(result).toBe('cancelled');
      expect(context.band.state).toMatchObject(UNCHANGED_STATE);
    }
  });

  test('a disconnection at any step up to the commit installs nothing', async () => {
    const payload = await buildShortPayload(modelId, kind);
    const stepCount = await countOperationsBeforeCommit(modelId, payload);
    for (let stepIndex = 0; stepIndex <= stepCount; stepIndex += 1) {
      const context = await createPairedHuamiContext(modelId, CLASSIC_FIRMWARE);
      context.band.operations.subscribe(() => {
        if (context.operations.length > stepIndex) context.band.dropLink();
      });

      const result = await uploadPayload(context, payload);

      expect(result).toBe('disconnected');
      expect(context.band.state).toMatchObject(UNCHANGED_STATE);
    }
  });
});
