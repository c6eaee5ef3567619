import fc from 'fast-check';
import { strToU8 } from 'fflate';

import {
  buildXiaomiArchive,
  buildXiaomiFirmware,
  buildXiaomiFirmwareImage,
  buildXiaomiWatchface,
} from '../../../dev/band-simulator/xiaomi/sample-files';
import { createMemoryFile, FakeFiles } from '../../../dev/fake-platform/fake-files';
import { BAND_MODELS } from '../band-models';
import { inspectXiaomiFile } from './inspect-xiaomi-file';

const WATCHFACE = buildXiaomiWatchface('smart-band-10', { sizeBytes: 400 });
const WATCHFACE_ARCHIVE = buildXiaomiArchive({ 'resource.bin': WATCHFACE });
const FIRMWARE_PACKAGE = buildXiaomiFirmware('smart-band-10');
const FIRMWARE_IMAGE = buildXiaomiFirmwareImage('smart-band-10');

function inspectBytes(bytes, { fileName = 'download', modelId = 'smart-band-10' } = {}) {
  const context = { model: BAND_MODELS[modelId], temporaryFiles: new FakeFiles() };
  return inspectXiaomiFile(createMemoryFile(fileName, bytes), context);
}

function replaceBytes(bytes, offset, replacement) {
  const copy = bytes.slice();
  copy.set(replacement, offset);
  return copy;
}

test('a watchface has its id, name and version', async () => {
  expect(await inspectBytes(WATCHFACE)).toMatchObject({
    displayName: 'Aurora',
    integrityCheck: 'unverifiable',
    payload: { kind: 'watchface', typeCode: 16, watchfaceId: '266240005', version: '1.2.0' },
  });
});

test('a watchface with a localized name shows its id', async () => {
  const bytes = replaceBytes(WATCHFACE, 0x68, [0xff, 0xff, 0xff, 0xff]);

  expect(await inspectBytes(bytes)).toMatchObject({ displayName: '266240005' });
});

test.each([
  { widthPixels: 192, heightPixels: 490, expected: 'uncertain' },
  { widthPixels: 122, heightPixels: 310, expected: 'uncertain' },
  { widthPixels: 212, heightPixels: 520, expected: 'mismatch' },
  { widthPixels: 172, heightPixels: 320, expected: 'mismatch' },
  { widthPixels: 0, heightPixels: 0, expected: 'mismatch' },
])(
  'a $widthPixels x $heightPixels preview on Smart Band 8 is $expected',
  async ({ expected, ...previewSize }) => {
    const modelId = 'smart-band-8';

    const inspection = await inspectBytes(buildXiaomiWatchface(modelId, { previewSize }), {
      modelId,
    });

    expect(inspection.modelCheck).toBe(expected);
  },
);

test('the payload of a watchface archive is its .bin entry', async () => {
  const { payload } = await inspectBytes(WATCHFACE_ARCHIVE);

  expect(await payload.file.readBytes(0, payload.file.sizeBytes)).toEqual(WATCHFACE);
});

test('a firmware package has the model and version of its manifest', async () => {
  expect(await inspectBytes(FIRMWARE_PACKAGE)).toMatchObject({
    modelCheck: 'match',
    integrityCheck: 'verified',
    payload: { kind: 'firmware', typeCode: 32, version: '3.3.10' },
  });
});

test('a file name cannot override the model in the manifest', async () => {
  const options = { modelId: 'smart-band-9', fileName: 'miwear.watch.n66cn.bin' };

  expect(await inspectBytes(FIRMWARE_PACKAGE, options)).toMatchObject({
    modelCheck: 'mismatch',
    targetModelId: 'smart-band-10',
  });
});

test('a file name cannot override an unknown product in the manifest', async () => {
  const bytes = buildXiaomiArchive({
    'ota.json': strToU8('{"magic_string":"speaker"}'),
    'vela_ap.bin': new Uint8Array(1_000_000),
  });

  const inspection = await inspectBytes(bytes, { fileName: 'miwear.watch.o66.bin' });

  expect(inspection.modelCheck).toBe('mismatch');
});

test.each([
  { fileName: 'upd_MiWear.Watch.O66nfc.bin', expected: 'uncertain' },
  { fileName: 'upd_miwear.watch.n66cn.bin', expected: 'mismatch' },
  { fileName: 'upd_miwear.watch.p67.bin', expected: 'mismatch' },
  { fileName: 'firmware.bin', expected: 'uncertain' },
])('a firmware image named $fileName is $expected', async ({ fileName, expected }) => {
  expect(await inspectBytes(FIRMWARE_IMAGE, { fileName })).toMatchObject({ modelCheck: expected });
});

test.each([
  ['an empty file', 'unknown-format', new Uint8Array()],
  [
    'an app package',
    'unknown-format',
    buildXiaomiArchive({ 'manifest.json': WATCHFACE, 'a.bin': WATCHFACE }),
  ],
  ['an incremental update', 'unknown-format', buildXiaomiArchive({ 'vela_ap.patch': WATCHFACE })],
  ['a watchface without its preview', 'truncated', WATCHFACE.subarray(0, 170)],
  ['half a firmware image', 'truncated', FIRMWARE_IMAGE.subarray(0, 500_000)],
  ['a firmware package without its end', 'truncated', FIRMWARE_PACKAGE.subarray(0, -30)],
  [
    'a corrupt firmware package',
    'checksum-failed',
    replaceBytes(FIRMWARE_PACKAGE, 5_000, [1, 2, 3]),
  ],
])('%s is refused as %s', async (_title, cause, bytes) => {
  expect(await inspectBytes(bytes)).toEqual({ isRecognized: false, cause });
});

test('a file over 128 MiB is refused without being read', async () => {
  const inspection = await inspectXiaomiFile({ sizeBytes: 128 * 1024 * 1024 + 1 }, {});

  expect(inspection).toEqual({ isRecognized: false, cause: 'too-large' });
});

test.each([
  { format: 'watchface', bytes: WATCHFACE },
  { format: 'watchface archive', bytes: WATCHFACE_ARCHIVE },
  { format: 'firmware package', bytes: FIRMWARE_PACKAGE },
  { format: 'firmware image', bytes: FIRMWARE_IMAGE },
])('a mutated $format always gets a result', async ({ bytes }) => {
  // Headers and directories are in the first and last 200 bytes.
  const edits = fc.array(fc.tuple(fc.integer({ min: -200, max: 199 }), fc.nat(255)));
  const lengths = fc.oneof(fc.constant(bytes.length), fc.nat(bytes.length));
  const property = fc.asyncProperty(edits, lengths, async (byteEdits, length) => {
    const mutatedBytes = bytes.slice();
    for (const [offset, value] of byteEdits) {
      mutatedBytes[(offset + bytes.length) % bytes.length] = value;
    }

    const inspection = await inspectBytes(mutatedBytes.subarray(0, length));

    expect(inspection.isRecognized).toEqual(expect.any(Boolean));
  });
  await fc.assert(property, { seed: 66, numRuns: 150 });
});
