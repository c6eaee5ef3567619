import { strToU8, zipSync } from 'fflate';

import { buildHuamiSampleFile } from '../../../dev/band-simulator/huami/sample-files';
import {
  buildXiaomiArchive,
  buildXiaomiFirmwareImage,
} from '../../../dev/band-simulator/xiaomi/sample-files';
import { buildZeppOsFirmwareContainer } from '../../../dev/band-simulator/zepp-os/sample-files';
import { createMemoryFile } from '../../../dev/fake-platform/fake-files';
import {
  buildDamagedFile,
  buildSampleFile,
  buildTruncatedFile,
  buildZeroFile,
} from '../../../dev/samples/sample-upload-files';
import { chooseFile, installChosenFile, installFile } from '../../../dev/samples/sample-uploads';
import { createPairedContext, createTestContext } from '../../../test/create-test-context';
import { BAND_MODEL_IDS } from '../../band/band-models';
import { listUploadKinds } from './upload-checks';

const MEGABYTE = 1024 * 1024;

function expectRefusal(context, errorCode) {
  expect(context.services.uploadStore.job).toMatchObject({ state: 'failed', errorCode });
  expect(context.band.state.installedFiles).toEqual([]);
}

/** A ZIP whose directory declares one entry of `sizeBytes`. */
function buildArchiveDeclaring(sizeBytes) {
  const bytes = zipSync({ 'firmware.bin': new Uint8Array(100) });
  const view = new DataView(bytes.buffer);
  const directoryOffset = view.getUint32(bytes.length - 6, true);
  view.setUint32(directoryOffset + 24, sizeBytes, true);
  return createMemoryFile('large.zip', bytes);
}

test.each([
  { expected: 'empty', modelId: 'mi-band-5', file: buildZeroFile('a.bin', 0) },
  { expected: 'unknown-format', modelId: 'mi-band-5', file: buildZeroFile('a.fw', 5_000) },
  { expected: 'too-large', modelId: 'smart-band-7', file: buildZeroFile('a', 128 * MEGABYTE + 1) },
  {
    expected: 'expands-too-large',
    modelId: 'smart-band-7',
    file: buildArchiveDeclaring(256 * MEGABYTE + 1),
  },
  {
    expected: 'truncated',
    modelId: 'smart-band-7',
    file: buildTruncatedFile('smart-band-7', 'firmware'),
  },
  {
    expected: 'checksum-failed',
    modelId: 'smart-band-7',
    file: buildDamagedFile('smart-band-7', 'firmware'),
  },
  {
    expected: 'integrity-unknown',
    modelId: 'mi-band-5',
    file: buildDamagedFile('mi-band-5', 'firmware'),
  },
  {
    expected: 'integrity-unknown',
    modelId: 'smart-band-9',
    file: createMemoryFile('miwear.watch.n66.bin', buildXiaomiFirmwareImage('smart-band-9')),
  },
  {
    expected: 'model-unknown',
    modelId: 'smart-band-7',
    file: createMemoryFile('a.zip', zipSync({ 'firmware.bin': new Uint8Array(100) })),
  },
  {
    expected: 'model-mismatch',
    modelId: 'mi-band-5',
    file: buildSampleFile('mi-band-6', 'watchface'),
  },
  {
    expected: 'unsupported-kind',
    modelId: 'smart-band-8',
    file: createMemoryFile(
      'a.zip',
      buildXiaomiArchive({
        'ota.json': strToU8('{"magic_string":"m66","sw_version":"9.0.0"}'),
        'vela_ap.bin': new Uint8Array(MEGABYTE),
      }),
    ),
  },
])('$modelId refuses a confirmed file as $expected, and writes nothing', async (row) => {
  const context = await createPairedContext({ modelId: row.modelId });
  await chooseFile(context, row.file);
  const operations = [];
  context.band.operations.subscribe((operation) => operations.push(operation));

  await installChosenFile(context);

  expect(context.services.uploadStore.refusalCode).toBe(row.expected);
  expect(operations).toEqual([]);
});

describe('firmware of every other model', () => {
  const firmwareFiles = BAND_MODEL_IDS.filter((id) => listUploadKinds(id).includes('firmware')).map(
    (targetModelId) => ({ targetModelId, file: buildSampleFile(targetModelId, 'firmware') }),
  );

  test.each(BAND_MODEL_IDS)('is refused by %s, with its target named', async (modelId) => {
    const context = await createPairedContext({ modelId });
    const otherFiles = firmwareFiles.filter(({ targetModelId }) => targetModelId !== modelId);

    for (const { targetModelId, file } of otherFiles) {
      await installFile(context, file);

      expectRefusal(context, 'model-mismatch');
      expect(context.services.uploadStore.recognizedFile.targetModelId).toBe(targetModelId);
    }
  });
});

test('a Zepp OS firmware container with a watchface signature is refused by Mi Band 6', async () => {
  const context = await createPairedContext({ modelId: 'mi-band-6' });
  const bytes = buildZeppOsFirmwareContainer('smart-band-7').fill(0x02, 4, 5);

  await installFile(context, createMemoryFile('watchface.bin', bytes));

  expectRefusal(context, 'model-mismatch');
});

test('a Mi Band 2 that needs an intermediate version refuses newer firmware', async () => {
  const context = createTestContext({ modelId: 'mi-band-2' });
  context.band.firmwareVersion = '1.0.0.39';
  await context.pairBand();

  await installFile(context, 'firmware');

  expectRefusal(context, 'firmware-required');
});

test('an upload is refused while the band is not connected', async () => {
  const context = await createPairedContext();
  context.band.setInRange(false);

  await installFile(context, 'watchface');

  expectRefusal(context, 'not-connected');
});

test('an upload is refused in relay mode', async () => {
  const context = await createPairedContext({ mode: 'relay' });

  await installFile(context, 'watchface');

  expectRefusal(context, 'relay-mode');
});

test('a Mi Band 6 on a shared link refuses a watchface', async () => {
  const context = await createPairedContext({ modelId: 'mi-band-6', hasAuthKey: false });

  await installFile(context, 'watchface');

  expectRefusal(context, 'key-required');
});

test.each([
  { batteryPercent: 29, expected: 'battery-low' },
  { batteryPercent: 30, expected: null },
])('an unreported drop to $batteryPercent% gives errorCode $expected', async (row) => {
  const context = await createPairedContext();
  await chooseFile(context, 'watchface');
  context.band.state.batteryPercent = row.batteryPercent;

  await installChosenFile(context);

  expect(context.services.uploadStore.job.errorCode).toBe(row.expected);
});

test('a file inspected for one band is not uploaded to the next', async () => {
  const context = await createPairedContext({ modelId: 'mi-band-5' });
  await chooseFile(context, 'firmware');
  context.replaceBand('mi-band-4');
  await context.pairBand();

  await installChosenFile(context);

  expect(context.band.state.installedFiles).toEqual([]);
  expect(context.services.uploadStore.job).toBeNull();
});

test('a retry that waits for one band does not upload to a band paired meanwhile', async () => {
  const context = await createPairedContext({ modelId: 'mi-band-5' });
  await chooseFile(context, 'watchface');
  context.band.setInRange(false);
  const retry = context.services.uploadStore.startUpload({ shouldReconnect: true });

  context.replaceBand('mi-band-6');
  await context.pairBand();
  await context.awaitTask(retry);

  expect(context.band.state.installedFiles).toEqual([]);
});

describe('without a confirmation', () => {
  const imageSize = { widthPixels: 10, heightPixels: 10 };
  const smallWatchfaceBytes = buildHuamiSampleFile('mi-band-5', 'watchface', { imageSize });
  const smallWatchface = createMemoryFile('small.bin', smallWatchfaceBytes);

  test.each([
    { name: 'verified firmware', modelId: 'mi-band-5', file: 'firmware', expected: 'idle' },
    {
      name: 'an uncertain watchface',
      modelId: 'mi-band-5',
      file: smallWatchface,
      expected: 'idle',
    },
    { name: 'an unverifiable font', modelId: 'mi-band-3', file: 'font', expected: 'idle' },
    { name: 'an unverifiable resource', modelId: 'mi-band-3', file: 'resource', expected: 'idle' },
    { name: 'a matching watchface', modelId: 'mi-band-5', file: 'watchface', expected: 'done' },
    { name: 'a known resource', modelId: 'mi-band-5', file: 'resource', expected: 'done' },
  ])('the job of $name is $expected', async ({ modelId, file, expected }) => {
    const context = await createPairedContext({ modelId });
    await chooseFile(context, file);

    await context.awaitTask(context.services.uploadStore.startUpload());

    expect(context.services.uploadStore.job.state).toBe(expected);
  });
});

test('a confirmation does not carry over to the next file', async () => {
  const context = await createPairedContext();
  await installFile(context, 'font');

  await chooseFile(context, 'firmware');

  expect(context.services.uploadStore.needsConfirmation).toBe(true);
});
