import type { GattLink } from '../../platform/bluetooth';
import type { BandAdapterFactory } from '../band-adapter';

export const prepareZeppOsAdapter: BandAdapterFactory<GattLink> = () => () => {
  throw new Error('Adapter is not implemented');
};
