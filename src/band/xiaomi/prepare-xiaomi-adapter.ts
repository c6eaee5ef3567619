import type { GattLink, RfcommLink } from '../../platform/bluetooth';
import type { BandAdapterFactory } from '../band-adapter';

export const prepareXiaomiGattAdapter: BandAdapterFactory<GattLink> = () => () => {
  throw new Error('Adapter is not implemented');
};

export const prepareXiaomiRfcommAdapter: BandAdapterFactory<RfcommLink> = () => () => {
  throw new Error('Adapter is not implemented');
};
