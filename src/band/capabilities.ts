import { BAND_MODELS, type CapabilityName } from './band-models';
import { type Band, isSharedLink } from './band-record';
import { compareFirmwareVersions } from './firmware-version';

type UnsupportedReason = 'model' | 'relay' | 'keyRequired';

export type Capability =
  { level: 'supported' | 'experimental' } | { level: 'unsupported'; reason: UnsupportedReason };

export type BandSetup = Pick<Band, 'modelId' | 'mode' | 'authKeyRef' | 'firmwareVersion'>;

/** The official app passes emoji on, and sends music keys to a media session. */
const RELAY_CAPABILITIES: readonly CapabilityName[] = ['emoji', 'musicKeys', 'musicInfo'];

const ENCRYPTED_CAPABILITIES: readonly CapabilityName[] = [
  'vibrationPattern',
  'alarms',
  'musicInfo',
  'watchfaceUpload',
];

/** With no band paired whatever any model can do is supported, so rules can be set up first. */
export function resolveCapability(band: BandSetup | null, name: CapabilityName): Capability {
  if (!band) {
    const isOnAnyModel = Object.values(BAND_MODELS).some((model) => model.capabilities[name]);
    return isOnAnyModel ? { level: 'supported' } : { level: 'unsupported', reason: 'model' };
  }
  const level = BAND_MODELS[band.modelId].capabilities[name];
  if (!level) return { level: 'unsupported', reason: 'model' };
  if (band.mode === 'relay' && !RELAY_CAPABILITIES.includes(name)) {
    return { level: 'unsupported', reason: 'relay' };
  }
  if (ENCRYPTED_CAPABILITIES.includes(name) && isSharedLink(band) && usesEncryptedCommands(band)) {
    return { level: 'unsupported', reason: 'keyRequired' };
  }
  return { level };
}

/** An unknown firmware version counts as a new one. */
export function usesEncryptedCommands(band: Pick<Band, 'modelId' | 'firmwareVersion'>): boolean {
  const { encryptedFromFirmware } = BAND_MODELS[band.modelId];
  if (encryptedFromFirmware === undefined) return false;
  return (
    band.firmwareVersion === null ||
    compareFirmwareVersions(band.firmwareVersion, encryptedFromFirmware) >= 0
  );
}
