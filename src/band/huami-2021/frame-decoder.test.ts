import fc from 'fast-check';

import { FrameDecoder } from './frame-decoder';
import { FrameEncoder } from './frame-encoder';

const PROPERTY_OPTIONS = { seed: 2021, numRuns: 200 };
const SESSION_KEY = new Uint8Array(16).fill(0x5a);
const MESSAGE = { endpoint: 0x1e, payload: new Uint8Array(30).fill(0x07) };

const mtus = fc.integer({ min: 23, max: 517 });
const messageLists = fc.array(
  fc.record({
    endpoint: fc.nat(0xffff),
    payload: fc.uint8Array({ minLength: 1, maxLength: 1200, size: 'max' }),
    isEncrypted: fc.boolean(),
  }),
  { maxLength: 4 },
);

function encodeFrames(messages, mtu = 23, sessionKey = SESSION_KEY) {
  const encoder = new FrameEncoder();
  encoder.startEncryption({ sessionKey, firstSequence: 0 });
  return messages.flatMap((message) => encoder.encodeMessage(message, mtu));
}

function decodeFrames(frames) {
  const decoder = new FrameDecoder();
  decoder.sessionKey = SESSION_KEY;
  return frames.map((frame) => decoder.decodeFrame(frame));
}

function decodeMessages(frames) {
  return decodeFrames(frames).flatMap(({ message }) => message ?? []);
}

test('messages that were split at any MTU are joined unchanged', () => {
  const property = fc.property(messageLists, mtus, (messages, mtu) => {
    const expected = messages.map(({ endpoint, payload }) => ({ endpoint, payload }));

    expect(decodeMessages(encodeFrames(messages, mtu))).toEqual(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('no frame exceeds the write size of the MTU', () => {
  const property = fc.property(messageLists, mtus, (messages, mtu) => {
    const frameLengths = encodeFrames(messages, mtu).map((frame) => frame.length);

    expect(Math.max(...frameLengths)).toBeLessThanOrEqual(Math.min(mtu - 3, 512));
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('a valid message is decoded after arbitrary frames', () => {
  const dataFrames = fc
    .tuple(fc.nat(15), fc.nat(2), fc.nat(2), fc.uint8Array({ maxLength: 40 }))
    .map(([flags, handle, index, body]) => Uint8Array.of(3, flags, 0, handle, index, ...body));
  const property = fc.property(fc.array(fc.oneof(dataFrames, fc.uint8Array())), (frames) => {
    expect(decodeMessages([...frames, ...encodeFrames([MESSAGE])]).at(-1)).toEqual(MESSAGE);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  { fault: 'each frame arrives twice', frameIndexes: [0, 0, 1, 1, 2, 2], expectedCount: 1 },
  { fault: 'the message arrives twice', frameIndexes: [0, 1, 2, 0, 1, 2], expectedCount: 1 },
  { fault: 'the first frame is lost', frameIndexes: [1, 2], expectedCount: 0 },
  { fault: 'a middle frame is lost', frameIndexes: [0, 2], expectedCount: 0 },
  { fault: 'frames are out of order', frameIndexes: [0, 2, 1], expectedCount: 0 },
])('decodes $expectedCount messages when $fault', ({ frameIndexes, expectedCount }) => {
  const frames = encodeFrames([MESSAGE]);

  expect(decodeMessages(frameIndexes.map((index) => frames[index]))).toHaveLength(expectedCount);
});

test('equal messages are all decoded when their handles wrap around', () => {
  const frames = encodeFrames(Array(600).fill(MESSAGE), 247);

  expect(decodeMessages(frames)).toHaveLength(600);
});

test('a truncated encrypted frame is not reported as a key mismatch', () => {
  const [frame] = encodeFrames([{ ...MESSAGE, isEncrypted: true }], 247);

  expect(decodeFrames([frame.subarray(0, -1)])).toEqual([{ ack: Uint8Array.of(4, 0, 1, 1, 0) }]);
});

test('a message under another session key is reported as a key mismatch', () => {
  const frames = encodeFrames([{ ...MESSAGE, isEncrypted: true }], 247, new Uint8Array(16));

  expect(decodeFrames(frames)).toMatchObject([{ hasKeyMismatch: true }]);
});

test('a message that needs more than 256 frames is refused', () => {
  const message = { endpoint: 0x0d, payload: new Uint8Array(3835) };

  expect(() => encodeFrames([message])).toThrow('exceeds 256 frames');
});
