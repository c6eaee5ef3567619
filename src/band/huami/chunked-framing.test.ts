import fc from 'fast-check';

import { ChunkedReceiver } from '../../../dev/band-simulator/huami/chunked-receiver';
import { encodeChunkedFrames } from './chunked-framing';

const PROPERTY_OPTIONS = { seed: 20 };
const payloads = fc.uint8Array({ minLength: 1, maxLength: 1_200, size: 'max' });
const mtus = fc.integer({ min: 23, max: 517 });

test('the band joins the frames into the original message at any MTU', () => {
  const property = fc.property(payloads, mtus, (payload, mtu) => {
    const receiver = new ChunkedReceiver();

    const results = encodeChunkedFrames(3, payload, mtu).map((frame) =>
      receiver.handleFrame(frame),
    );

    expect(results.filter(Boolean)).toEqual([{ channel: 3, payload }]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('every frame fits in one write at any MTU', () => {
  const property = fc.property(payloads, mtus, (payload, mtu) => {
    const frameSizes = encodeChunkedFrames(0, payload, mtu).map((frame) => frame.length);

    expect(Math.max(...frameSizes)).toBeLessThanOrEqual(Math.min(mtu - 3, 512));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});
