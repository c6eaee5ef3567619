import type { GattLink } from '../../platform/bluetooth';
import type { BandAdapterFactory } from '../band-adapter';
import { generateKeyPair } from '../huami-2021/ecdh';
import { ZeppOsAdapter } from './zepp-os-adapter';

export const prepareZeppOsAdapter: BandAdapterFactory<GattLink> = (context) => {
  const keyPair = generateKeyPair(context.secureRandom);
  return (link) => new ZeppOsAdapter(link, context, keyPair);
};
