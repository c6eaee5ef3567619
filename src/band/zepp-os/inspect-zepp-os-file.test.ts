import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';

import {
  buildZeppOsFirmware,
  buildZeppOsFirmwareContainer,
  buildZeppOsWatchface,
  buildZeppOsWatchfaceBundle,
} from '../../../dev/band-simulator/zepp-os/sample-files';
import { createMemoryFile, FakeFiles } from '../../../dev/fake-platform/fake-files';
import { BAND_MODELS } from '../band-models';
import { inspectZeppOsFile } from './inspect-zepp-os-file';

const SMALL = { fillerByteCount: 400 };
const FORMATS = [
  { format: 'firmware ZIP', bytes: buildZeppOsFirmware('smart-band-7', SMALL) },
  { format: 'UIHH container', bytes: buildZeppOsFirmwareContainer('smart-band-7', SMALL) },
  { format: 'watchface', bytes: buildZeppOsWatchface('smart-band-7', SMALL) },
  { format: 'package', bytes: buildPackage(buildZeppOsWatchface('smart-band-7', SMALL)) },
  { format: 'bundle', bytes: buildZeppOsWatchfaceBundle(['smart-band-7']) },
];

function inspectBytes(bytes, sourceId = null) {
  const context = { model: BAND_MODELS['smart-band-7'], sourceId, temporaryFiles: new FakeFiles() };
  return inspectZeppOsFile(createMemoryFile('file.bin', bytes), context);
}

function buildPackage(deviceZip) {
  return zipSync({ 'device.zip': deviceZip });
}

function buildEditionBundle(deviceZipsBySourceId) {
  const entries = Object.entries(deviceZipsBySourceId);
  const zpks = entries.map(([name]) => ({ name, platforms: [{ deviceSource: Number(name) }] }));
  return zipSync({
    'manifest.json': strToU8(JSON.stringify({ zpks })),
    ...Object.fromEntries(entries.map(([name, deviceZip]) => [name, buildPackage(deviceZip)])),
  });
}

function buildImageZip(imageText) {
  return zipSync({ 'firmware.bin': strToU8(`${'\0'.repeat(10)}${imageText}`) });
}

describe.each(FORMATS)('$format', ({ bytes }) => {
  test('is verified and matches its model', async () => {
    expect(await inspectBytes(bytes)).toMatchObject({
      modelCheck: 'match',
      integrityCheck: 'verified',
    });
  });

  test('is reported as truncated without its last bytes', async () => {
    expect(await inspectBytes(bytes.slice(0, -30))).toMatchObject({ cause: 'truncated' });
  });

  test('fails its checksum after a bit flip in its content', async () => {
    const index = Math.floor(bytes.length / 2);

    const inspection = await inspectBytes(bytes.with(index, bytes[index] ^ 1));

    expect(inspection).toMatchObject({ cause: 'checksum-failed' });
  });

  test('gives a result, never an exception, after arbitrary mutations', async () => {
    const indexes = fc.integer({ min: -200, max: 200 });
    const edits = fc.array(fc.tuple(indexes, fc.nat(255)), { minLength: 1, maxLength: 4 });
    const lengths = fc.option(fc.nat(bytes.length), { nil: undefined, freq: 2 });
    const property = fc.asyncProperty(edits, lengths, async (editList, length) => {
      const mutated = editList.reduce((result, [index, value]) => result.with(index, value), bytes);

      expect(await inspectBytes(mutated.slice(0, length))).toHaveProperty('isRecognized');
    });
    await fc.assert(property, { seed: 7, numRuns: 200 });
  });
});

test.each([
  { format: 'firmware ZIP', bytes: buildZeppOsFirmware('amazfit-band-7') },
  { format: 'UIHH container', bytes: buildZeppOsFirmwareContainer('amazfit-band-7') },
  { format: 'watchface', bytes: buildZeppOsWatchface('amazfit-band-7') },
  { format: 'bundle', bytes: buildZeppOsWatchfaceBundle(['amazfit-band-7']) },
])('a $format for another model names that model', async ({ bytes }) => {
  expect(await inspectBytes(bytes)).toMatchObject({
    modelCheck: 'mismatch',
    targetModelId: 'amazfit-band-7',
  });
});

test.each([
  { file: 'Pro firmware', bytes: buildImageZip('Xiaomi Smart Band 7 Pro\0') },
  { file: 'ambiguous firmware', bytes: buildImageZip('Xiaomi Smart Band 7\0Amazfit Band 7\0') },
  { file: 'a watchface without platforms', bytes: buildZeppOsWatchface(null) },
])('the model of $file is uncertain', async ({ bytes }) => {
  expect(await inspectBytes(bytes)).toMatchObject({ modelCheck: 'uncertain', targetModelId: null });
});

test('firmware without fw_info takes its version from the image', async () => {
  const { payload } = await inspectBytes(buildImageZip('1.27.0.4\0Xiaomi Smart Band 7\0'));

  expect(payload.version).toBe('1.27.0.4');
});

test('the payload of a bundle is the device.zip of the connected model', async () => {
  const bundle = buildZeppOsWatchfaceBundle(['amazfit-band-7', 'smart-band-7']);

  const { file } = (await inspectBytes(bundle)).payload;

  expect(await file.readBytes(0, file.sizeBytes)).toEqual(buildZeppOsWatchface('smart-band-7'));
});

test("the payload of a bundle is the package for the band's edition", async () => {
  const bundle = buildEditionBundle({
    260: buildZeppOsWatchface('smart-band-7', { ...SMALL, version: '1.0' }),
    262: buildZeppOsWatchface('smart-band-7', { ...SMALL, version: '2.0' }),
  });

  expect((await inspectBytes(bundle, 262)).payload.version).toBe('2.0');
});

test.each([
  { kind: 'firmware', buildFile: buildZeppOsFirmware, sourceId: 260, expected: 'match' },
  { kind: 'firmware', buildFile: buildZeppOsFirmware, sourceId: 262, expected: 'mismatch' },
  { kind: 'firmware', buildFile: buildZeppOsFirmware, sourceId: null, expected: 'match' },
  { kind: 'watchface', buildFile: buildZeppOsWatchface, sourceId: 262, expected: 'match' },
])(
  'a $kind bundle for edition 260 is a $expected on edition $sourceId',
  async ({ buildFile, sourceId, expected }) => {
    const bundle = buildEditionBundle({ 260: buildFile('smart-band-7', SMALL) });

    expect((await inspectBytes(bundle, sourceId)).modelCheck).toBe(expected);
  },
);

test.each([
  { file: 'an empty file', bytes: new Uint8Array() },
  { file: 'an unrelated ZIP', bytes: zipSync({ 'notes.txt': strToU8('text') }) },
  { file: 'a manifest that is not JSON', bytes: zipSync({ 'app.json': strToU8('{') }) },
  {
    file: 'a mini app',
    bytes: zipSync({ 'app.json': strToU8('{"app":{"appType":"app","appId":1}}') }),
  },
  {
    file: 'a package that is nested three times',
    bytes: buildPackage(buildPackage(buildPackage(buildZeppOsWatchface('smart-band-7')))),
  },
])('$file has an unknown format', async ({ bytes }) => {
  expect(await inspectBytes(bytes)).toEqual({ isRecognized: false, cause: 'unknown-format' });
});
