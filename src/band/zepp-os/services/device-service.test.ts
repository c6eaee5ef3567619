import { createPairedContext } from '../../../../test/create-test-context';
import { decodePnpId } from '../codecs/device-info-codec';

test.each([
  { modelId: 'smart-band-7', source: 'the PnP characteristic', expected: 262 },
  { modelId: 'amazfit-band-7', source: 'the device information service', expected: 254 },
])('the Band record gets its sourceId from $source', async ({ modelId, expected }) => {
  const context = await createPairedContext({ modelId });

  expect(context.services.bandConnection.band.sourceId).toBe(expected);
});

test('an unknown product version has no sourceId', () => {
  expect(decodePnpId(Uint8Array.of(1, 0x57, 1, 103, 0, 0xff, 1)).sourceId).toBeNull();
});

test('decodePnpId returns undefined for a truncated value', () => {
  expect(decodePnpId(Uint8Array.of(1, 0x57, 1, 103))).toBeUndefined();
});
