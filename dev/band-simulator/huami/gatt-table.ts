import type { CharacteristicProperties } from '../band-firmware';
import { UPLOAD_CHARACTERISTICS } from '../upload/upload-profile';
import { toHuamiUuid, toStandardUuid } from '../uuids';

export const UUIDS = {
  auth: toHuamiUuid('0009'),
  configuration: toHuamiUuid('0003'),
  battery: toHuamiUuid('0006'),
  stepCount: toHuamiUuid('0007'),
  deviceEvent: toHuamiUuid('0010'),
  chunked: toHuamiUuid('0020'),
  alertLevel: toStandardUuid('2a06'),
  hardwareRevision: toStandardUuid('2a27'),
  softwareRevision: toStandardUuid('2a28'),
  currentTime: toStandardUuid('2a2b'),
  newAlert: toStandardUuid('2a46'),
};

export const CLASSIC_CHARACTERISTICS: Record<string, CharacteristicProperties> = {
  [UUIDS.auth]: { writeType: 'without-response', canNotify: true },
  [UUIDS.configuration]: { writeType: 'without-response', canNotify: true },
  [UUIDS.battery]: { isReadable: true, canNotify: true },
  [UUIDS.stepCount]: { isReadable: true, canNotify: true },
  [UUIDS.deviceEvent]: { canNotify: true },
  [UUIDS.chunked]: { writeType: 'without-response' },
  [UUIDS.alertLevel]: { writeType: 'without-response' },
  [UUIDS.hardwareRevision]: { isReadable: true },
  [UUIDS.softwareRevision]: { isReadable: true },
  [UUIDS.currentTime]: { writeType: 'with-response' },
  [UUIDS.newAlert]: { writeType: 'with-response' },
  ...UPLOAD_CHARACTERISTICS,
};
