import { hex } from '@scure/base';
import fc from 'fast-check';

import { decodeVersion } from '../huami-common/device-information';
import { AlarmReplyDecoder } from './alarm-reply-decoder';
import { decodeAuthReply } from './classic-handshake';
import { decodeBattery, decodeDeviceEvent } from './event-decoder';

const FIRST_FRAME = '80010000010000000380071e1f';
const MIDDLE_FRAME = '8001400101090060';
const LAST_FRAME = '8001800287170580';

function decodeAlarmFrames(frames) {
  const decoder = new AlarmReplyDecoder();
  return frames.map((frame) => decoder.decodeFrame(hex.decode(frame))).at(-1);
}

describe('with arbitrary bytes', () => {
  const alarmDecoder = new AlarmReplyDecoder();
  const prefixes = fc.constantFrom('', '16', 'fe', '108201', '100d01', '8001c00001', '8001000001');

  test.each([
    { name: 'decodeAuthReply', decodeBytes: (bytes) => decodeAuthReply(bytes, 0x02) },
    { name: 'decodeBattery', decodeBytes: decodeBattery },
    { name: 'decodeDeviceEvent', decodeBytes: decodeDeviceEvent },
    { name: 'decodeVersion', decodeBytes: decodeVersion },
    { name: 'AlarmReplyDecoder', decodeBytes: (bytes) => alarmDecoder.decodeFrame(bytes) },
  ])('$name never throws', ({ decodeBytes }) => {
    const property = fc.property(prefixes, fc.uint8Array(), (prefix, bytes) => {
      expect(() => decodeBytes(Uint8Array.of(...hex.decode(prefix), ...bytes))).not.toThrow();
    });
    fc.assert(property, { seed: 12, numRuns: 500 });
  });
});

test('a truncated challenge is not a reply', () => {
  expect(decodeAuthReply(hex.decode('1082010011223344'), 0x02)).toBeUndefined();
});

test('a battery level above 100 is discarded', () => {
  expect(decodeBattery(hex.decode('0f6500'))).toBeUndefined();
});

test('a repeated frame adds no alarm to the list', () => {
  const reply = decodeAlarmFrames([FIRST_FRAME, MIDDLE_FRAME, MIDDLE_FRAME, LAST_FRAME]);

  expect(reply.slots.map((slot) => slot.slotIndex)).toEqual([0, 1, 7]);
});

test('a deleted alarm is not listed', () => {
  expect(decodeAlarmFrames(['8001c000010000000104000000']).slots).toEqual([]);
});

test.each([
  { fault: 'a missing frame', frames: [FIRST_FRAME, LAST_FRAME] },
  { fault: 'a truncated record', frames: [FIRST_FRAME, '800180018717'] },
  { fault: 'hour 24', frames: [FIRST_FRAME, '8001800187180580'] },
  { fault: 'more records than slots', frames: [FIRST_FRAME, `80018001${'87170580'.repeat(16)}`] },
])('an alarm list with $fault is discarded', ({ frames }) => {
  expect(decodeAlarmFrames(frames)).toBeUndefined();
});
