import type { GattLink } from '../../platform/bluetooth';
import type { BandAdapterFactory } from '../band-adapter';

export const prepareHuamiAdapter: BandAdapterFactory<GattLink> = () => () => {
  throw new Error('Adapter is not implemented');
};
