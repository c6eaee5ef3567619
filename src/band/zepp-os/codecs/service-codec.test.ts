import fc from 'fast-check';

import { ALARM_CODEC } from './alarm-codec';
import { BATTERY_CODEC } from './battery-codec';
import { CANNED_REPLY_CODEC } from './canned-reply-codec';
import { DEVICE_INFO_CODEC } from './device-info-codec';
import { FILE_TRANSFER_CODEC } from './file-transfer-codec';
import { FIND_CODEC } from './find-codec';
import { LINK_CODEC } from './link-codec';
import { MUSIC_CODEC } from './music-codec';
import { NOTIFICATION_CODEC } from './notification-codec';
import { REMINDER_CODEC } from './reminder-codec';
import { decodeMessage } from './service-codec';
import { SERVICE_LIST_CODEC } from './service-list-codec';
import { WATCHFACE_CODEC } from './watchface-codec';

// Small values are frequent, so that opcodes, counts and terminators are often valid.
const payloads = fc
  .array(fc.oneof(fc.nat(0x15), fc.nat(2), fc.nat(0xff)), { maxLength: 40, size: 'max' })
  .map((bytes) => Uint8Array.from(bytes));

test.each([
  ALARM_CODEC,
  BATTERY_CODEC,
  CANNED_REPLY_CODEC,
  DEVICE_INFO_CODEC,
  FILE_TRANSFER_CODEC,
  FIND_CODEC,
  LINK_CODEC,
  MUSIC_CODEC,
  NOTIFICATION_CODEC,
  REMINDER_CODEC,
  SERVICE_LIST_CODEC,
  WATCHFACE_CODEC,
])('the decoder of endpoint $endpoint never throws on arbitrary bytes', (codec) => {
  const property = fc.property(payloads, (payload) => {
    expect(() => decodeMessage(codec, payload)).not.toThrow();
  });
  fc.assert(property, { seed: 7, numRuns: 1000 });
});

test('a battery report above 100 percent is dropped', () => {
  expect(decodeMessage(BATTERY_CODEC, Uint8Array.of(0x04, 0x0f, 101, 0))).toBeUndefined();
});

test('an alarm list with fewer records than its count is dropped', () => {
  const payload = Uint8Array.of(0x0a, 2, 0x04, 0, 6, 45, 0x1f, 0, 0, 0, 0, 0);

  expect(decodeMessage(ALARM_CODEC, payload)).toBeUndefined();
});
