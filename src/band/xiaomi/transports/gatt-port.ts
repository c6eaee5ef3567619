import type { GattLink } from '../../../platform/bluetooth';
import { createStandardUuid, DEFAULT_MTU, getWriteSize } from '../../gatt-profile';
import { negotiateMtu } from '../../gatt-requests';

export const V1_UUIDS = {
  fromBand: createStandardUuid('0051'),
  toBand: createStandardUuid('0052'),
  activity: createStandardUuid('0053'),
  upload: createStandardUuid('0055'),
};

export const V2_UUIDS = {
  fromBand: createStandardUuid('005e'),
  toBand: createStandardUuid('005f'),
};

const REQUESTED_MTU = 512;

/** A GATT link with the MTU and write type that both BLE versions use. */
export class GattPort {
  maxWriteBytes = getWriteSize(DEFAULT_MTU);

  constructor(readonly link: GattLink) {}

  /**
   * Call this after subscribing. No characteristic here is known to be readable, so this is the
   * operation that waits in Android's queue until the subscriptions have taken effect.
   */
  async negotiateMtu(): Promise<void> {
    this.maxWriteBytes = getWriteSize(await negotiateMtu(this.link, REQUESTED_MTU));
  }

  writePacket(uuid: string, packet: Uint8Array): Promise<void> {
    return this.link.write(uuid, packet, 'without-response');
  }
}
