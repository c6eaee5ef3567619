import fc from 'fast-check';

import { createMemoryFile, FakeFiles } from '../../../dev/fake-platform/fake-files';
import { buildSampleBytes } from '../../../dev/samples/sample-upload-files';
import { BAND_MODEL_IDS, BAND_MODELS } from '../../band/band-models';
import { inspectFile } from './inspect-file';
import { checkFile, findRefusal } from './upload-checks';

async function findFileRefusal(bytes, modelId) {
  const inspection = await inspectFile(createMemoryFile('file.bin', bytes), {
    model: BAND_MODELS[modelId],
    firmwareVersion: '1.0.1.69',
    hardwareVersion: '0.1.3.2',
    sourceId: null,
    temporaryFiles: new FakeFiles(),
  });
  return findRefusal(checkFile(inspection));
}

function flipBit(bytes, offset, bitIndex) {
  const mutatedBytes = bytes.slice();
  mutatedBytes[offset] ^= 1 << bitIndex;
  return mutatedBytes;
}

describe.each(['mi-band-2', 'mi-band-5', 'smart-band-7', 'smart-band-9'])(
  'firmware for %s',
  (modelId) => {
    const bytes = buildSampleBytes(modelId, 'firmware');

    test('is refused after a bit flip in its content', async () => {
      // The margins leave out ZIP metadata, such as times, whose value has no effect.
      const offsets = fc.integer({ min: 300, max: bytes.length - 300 });
      const property = fc.asyncProperty(offsets, fc.nat(7), async (offset, bitIndex) => {
        expect(await findFileRefusal(flipBit(bytes, offset, bitIndex), modelId)).not.toBeNull();
      });

      await fc.assert(property, { seed: 11, numRuns: 50 });
    });

    test('is refused by other models after a bit flip in its header', async () => {
      const otherModelIds = fc.constantFrom(...BAND_MODEL_IDS.filter((id) => id !== modelId));
      const property = fc.asyncProperty(
        otherModelIds,
        fc.nat(400),
        fc.nat(7),
        async (otherModelId, offset, bitIndex) => {
          expect(
            await findFileRefusal(flipBit(bytes, offset, bitIndex), otherModelId),
          ).not.toBeNull();
        },
      );

      await fc.assert(property, { seed: 11, numRuns: 50 });
    });
  },
);

test.each([
  { field: 'compression method', offset: 8 },
  { field: 'CRC', offset: 14 },
  { field: 'compressed size', offset: 18 },
  { field: 'size', offset: 22 },
  { field: 'name', offset: 30 },
])('a firmware ZIP with a damaged $field in a local header is refused', async ({ offset }) => {
  const bytes = flipBit(buildSampleBytes('smart-band-7', 'firmware'), offset, 0);

  expect(await findFileRefusal(bytes, 'smart-band-7')).toBe('checksum-failed');
});
