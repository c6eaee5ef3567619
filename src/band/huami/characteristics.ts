import { createHuamiUuid, createStandardUuid } from '../gatt-profile';

export const CHARACTERISTIC_UUIDS = {
  auth: createHuamiUuid('0009'),
  configuration: createHuamiUuid('0003'),
  battery: createHuamiUuid('0006'),
  'step-count': createHuamiUuid('0007'),
  'device-event': createHuamiUuid('0010'),
  chunked: createHuamiUuid('0020'),
  'current-time': createStandardUuid('2a2b'),
  'new-alert': createStandardUuid('2a46'),
  'alert-level': createStandardUuid('2a06'),
};

export type CharacteristicName = keyof typeof CHARACTERISTIC_UUIDS;

/** Values of the `alert-level` characteristic. */
export const ALERT_LEVELS = {
  stop: Uint8Array.of(0x00),
  messageIcon: Uint8Array.of(0x01),
  callIcon: Uint8Array.of(0x02),
  vibrationOnly: Uint8Array.of(0x03),
};
