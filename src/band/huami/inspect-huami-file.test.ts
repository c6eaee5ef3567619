import fc from 'fast-check';

import { buildHuamiSampleFile } from '../../../dev/band-simulator/huami/sample-files';
import { createMemoryFile } from '../../../dev/fake-platform/fake-files';
import { BAND_MODELS } from '../band-models';
import { inspectHuamiFile } from './inspect-huami-file';

function inspectBytes(bytes, modelId, overrides = {}) {
  const versions = { firmwareVersion: '1.0.1.69', hardwareVersion: '0.1.3.2', ...overrides };
  const context = { model: BAND_MODELS[modelId], ...versions };
  return inspectHuamiFile(createMemoryFile('file.bin', bytes), context);
}

test.each([
  { modelId: 'mi-band-2', version: '1.0.1.81' },
  { modelId: 'mi-band-3', version: '2.4.0.32' },
  { modelId: 'mi-band-4', version: '1.0.9.58' },
  { modelId: 'mi-band-5', version: '1.0.2.24' },
  { modelId: 'mi-band-6', version: '1.0.6.16' },
])('known firmware for $modelId is verified as $version', async ({ modelId, version }) => {
  expect(await inspectBytes(buildHuamiSampleFile(modelId, 'firmware'), modelId)).toMatchObject({
    payload: { kind: 'firmware', version },
    modelCheck: 'match',
    integrityCheck: 'verified',
    requiredFirmwareVersion: null,
  });
});

test('firmware with one changed byte is not verified', async () => {
  const bytes = buildHuamiSampleFile('mi-band-5', 'firmware');
  bytes[9_000] ^= 0x01;

  expect(await inspectBytes(bytes, 'mi-band-5')).toMatchObject({ integrityCheck: 'unverifiable' });
});

test.each([
  { kind: 'firmware', targetModelId: 'mi-band-3', modelId: 'mi-band-2' },
  { kind: 'firmware', targetModelId: 'mi-band-2', modelId: 'mi-band-hrx' },
  { kind: 'firmware', targetModelId: 'mi-band-4', modelId: 'mi-band-5' },
  { kind: 'resource', targetModelId: 'mi-band-6', modelId: 'mi-band-5' },
  { kind: 'font', targetModelId: 'mi-band-2', modelId: 'mi-band-3' },
  { kind: 'watchface', targetModelId: 'mi-band-4', modelId: 'mi-band-5' },
  { kind: 'watchface', targetModelId: 'mi-band-6', modelId: 'mi-band-5' },
])('$kind for $targetModelId does not match $modelId', async ({ kind, targetModelId, modelId }) => {
  const inspection = await inspectBytes(buildHuamiSampleFile(targetModelId, kind), modelId);

  expect(inspection).toMatchObject({ modelCheck: 'mismatch', targetModelId });
});

test.each([
  { modelId: 'mi-band-2', hardwareVersion: '0.9.3.3', expected: 'mismatch' },
  { modelId: 'mi-band-2', hardwareVersion: null, expected: 'uncertain' },
  { modelId: 'mi-band-3', hardwareVersion: '0.20.131.16', expected: 'mismatch' },
])(
  'the base build for $modelId on hardware $hardwareVersion is $expected',
  async ({ modelId, hardwareVersion, expected }) => {
    const bytes = buildHuamiSampleFile(modelId, 'firmware');

    expect((await inspectBytes(bytes, modelId, { hardwareVersion })).modelCheck).toBe(expected);
  },
);

test('a Mi Band 2 below 1.0.0.53 requires that version first', async () => {
  const bytes = buildHuamiSampleFile('mi-band-2', 'firmware');

  const inspection = await inspectBytes(bytes, 'mi-band-2', { firmwareVersion: '1.0.0.39' });

  expect(inspection.requiredFirmwareVersion).toBe('1.0.0.53');
});

test('a font that several models accept is uncertain', async () => {
  const inspection = await inspectBytes(buildHuamiSampleFile('mi-band-4', 'font'), 'mi-band-4');

  expect(inspection).toMatchObject({ payload: { kind: 'font' }, modelCheck: 'uncertain' });
});

test.each([
  { widthPixels: 126, heightPixels: 294, expected: 'match' },
  { widthPixels: 100, heightPixels: 100, expected: 'uncertain' },
  { widthPixels: 127, heightPixels: 100, expected: 'mismatch' },
])(
  'a watchface image of $widthPixels × $heightPixels on a Mi Band 5 is $expected',
  async ({ expected, ...imageSize }) => {
    const bytes = buildHuamiSampleFile('mi-band-5', 'watchface', { imageSize });

    expect((await inspectBytes(bytes, 'mi-band-5')).modelCheck).toBe(expected);
  },
);

test.each([
  { cause: 'unknown-format', sizeBytes: 0 },
  { cause: 'truncated', sizeBytes: 100 },
  { cause: 'too-large', sizeBytes: 16 * 1024 * 1024 },
])('a watchface resized to $sizeBytes bytes is $cause', async ({ cause, sizeBytes }) => {
  const bytes = new Uint8Array(sizeBytes);
  bytes.set(buildHuamiSampleFile('mi-band-5', 'watchface').subarray(0, sizeBytes));

  expect(await inspectBytes(bytes, 'mi-band-5')).toEqual({ isRecognized: false, cause });
});

test.each([
  { modelId: 'mi-band-2', kind: 'firmware' },
  { modelId: 'mi-band-3', kind: 'font' },
  { modelId: 'mi-band-4', kind: 'watchface' },
  { modelId: 'mi-band-5', kind: 'watchface' },
  { modelId: 'mi-band-5', kind: 'resource' },
  { modelId: 'mi-band-6', kind: 'firmware' },
])('every mutation of $kind for $modelId has a result', async ({ modelId, kind }) => {
  const sampleBytes = buildHuamiSampleFile(modelId, kind, { sizeBytes: 600 });
  const edits = fc.array(fc.tuple(fc.oneof(fc.nat(110), fc.nat(580)), fc.uint8Array()));

  const property = fc.asyncProperty(edits, fc.nat(1_200), async (replacements, maxSizeBytes) => {
    const bytes = sampleBytes.slice();
    for (const [offset, replacement] of replacements) bytes.set(replacement, offset);

    const inspection = await inspectBytes(bytes.subarray(0, maxSizeBytes), modelId);

    expect(inspection).toHaveProperty('isRecognized');
  });
  await fc.assert(property, { seed: 17, numRuns: 200 });
});
