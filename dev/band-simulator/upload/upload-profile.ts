import type { CharacteristicProperties } from '../band-firmware';
import { toHuamiUuid } from '../uuids';

export const UPLOAD_CONTROL_UUID = toHuamiUuid('1531');
export const UPLOAD_DATA_UUID = toHuamiUuid('1532');

export const UPLOAD_CHARACTERISTICS: Record<string, CharacteristicProperties> = {
  [UPLOAD_CONTROL_UUID]: { writeType: 'with-response', canNotify: true },
  [UPLOAD_DATA_UUID]: { writeType: 'without-response' },
};

export const UPLOAD_STATUS = { success: 0x01, refused: 0x04, batteryLow: 0x22 };
