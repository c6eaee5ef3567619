import type { GattLink } from '../../platform/bluetooth';
import type { BandAdapterFactory } from '../band-adapter';
import { generateKeyPair } from '../huami-2021/ecdh';
import { selectHandshake } from './authenticator';
import { HuamiAdapter } from './huami-adapter';

export const prepareHuamiAdapter: BandAdapterFactory<GattLink> = (context) => {
  const { authKey, cachedFirmwareVersion, secureRandom } = context;
  // A key pair is slow to compute, so one that will be needed is computed while the link opens.
  const needsKeyPair = authKey && selectHandshake(context, cachedFirmwareVersion) === '2021';
  const keyPair = needsKeyPair ? generateKeyPair(secureRandom) : null;
  return (link) => new HuamiAdapter(link, context, () => keyPair ?? generateKeyPair(secureRandom));
};
