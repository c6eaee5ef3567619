import fc from 'fast-check';

import { joinBytes } from '../../bytes';
import { createSppV1FrameScanner, encodeSppV1Frame } from './spp-v1-frame';
import { createV2FrameScanner, encodeV2Frame } from './v2-frame';

const PROPERTY_OPTIONS = { seed: 165, numRuns: 300 };
const SPP_V1_HEADER = { channel: 1, flags: 0, opcode: 2, serialNumber: 0, contentType: 1 };
const CONTENT = Uint8Array.of(1, 2, 3);

describe.each([
  {
    framing: 'v2',
    createScanner: createV2FrameScanner,
    encodeFrame: (content) => encodeV2Frame(3, 0, content),
    getContent: (frame) => frame.payload,
  },
  {
    framing: 'SPP v1',
    createScanner: createSppV1FrameScanner,
    encodeFrame: (content) => encodeSppV1Frame({ ...SPP_V1_HEADER, content }),
    getContent: (frame) => frame.content,
  },
])('$framing', ({ createScanner, encodeFrame, getContent }) => {
  function scanContents(chunks) {
    const scanner = createScanner();
    return chunks.flatMap((chunk) => scanner.scanBytes(chunk)).map(getContent);
  }

  test('finds the same frames wherever the stream is split', () => {
    const contentLists = fc.array(fc.uint8Array({ maxLength: 40 }));
    const property = fc.property(contentLists, fc.array(fc.nat(200)), (contents, splitOffsets) => {
      const stream = joinBytes(...contents.map(encodeFrame));
      const offsets = [0, ...splitOffsets].sort((left, right) => left - right);

      const chunks = offsets.map((offset, index) => stream.subarray(offset, offsets[index + 1]));

      expect(scanContents(chunks)).toEqual(contents);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('finds a frame after arbitrary bytes', () => {
    const property = fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (noise) => {
      expect(scanContents([noise, encodeFrame(CONTENT)])).toEqual([CONTENT]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('finds a frame after a truncated one', () => {
    const property = fc.property(fc.nat(100), (byteCount) => {
      const truncatedFrame = encodeFrame(new Uint8Array(60_000)).subarray(0, byteCount);

      expect(scanContents([truncatedFrame, encodeFrame(CONTENT)])).toEqual([CONTENT]);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('buffers at most one frame of a stream that never completes one', () => {
    const scanner = createScanner();
    const truncatedFrame = encodeFrame(new Uint8Array(60_000).fill(7)).subarray(0, 20_000);

    for (let index = 0; index < 20; index += 1) scanner.scanBytes(truncatedFrame);

    expect(scanner.pendingBytes.length).toBeLessThan(65_536);
  });
});
