import { ALARM_CODEC } from '../../src/band/zepp-os/codecs/alarm-codec';
import { BATTERY_CODEC } from '../../src/band/zepp-os/codecs/battery-codec';
import { CANNED_REPLY_CODEC } from '../../src/band/zepp-os/codecs/canned-reply-codec';
import { DEVICE_INFO_CODEC } from '../../src/band/zepp-os/codecs/device-info-codec';
import { FILE_TRANSFER_CODEC } from '../../src/band/zepp-os/codecs/file-transfer-codec';
import { FIND_CODEC } from '../../src/band/zepp-os/codecs/find-codec';
import { LINK_CODEC } from '../../src/band/zepp-os/codecs/link-codec';
import { MUSIC_CODEC } from '../../src/band/zepp-os/codecs/music-codec';
import { NOTIFICATION_CODEC } from '../../src/band/zepp-os/codecs/notification-codec';
import { REMINDER_CODEC } from '../../src/band/zepp-os/codecs/reminder-codec';
import { SERVICE_LIST_CODEC } from '../../src/band/zepp-os/codecs/service-list-codec';
import { WATCHFACE_CODEC } from '../../src/band/zepp-os/codecs/watchface-codec';

/** Every service that has a decoder. */
export const ZEPP_OS_CODECS = [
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
];
