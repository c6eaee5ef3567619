import { createStandardUuid, createVendorUuid } from '../huami-common/gatt-profile';

export const CHARACTERISTIC_UUIDS = {
  auth: createVendorUuid('0009'),
  configuration: createVendorUuid('0003'),
  battery: createVendorUuid('0006'),
  'step-count': createVendorUuid('0007'),
  'device-event': createVendorUuid('0010'),
  chunked: createVendorUuid('0020'),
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
