import type { BandModel, CapabilityName } from '../../band/band-models';
import { type Band, isSharedLink } from '../../band/band-record';
import { type BandSetup, resolveCapability, usesEncryptedCommands } from '../../band/capabilities';

/** The owner's three choices. `shared` is stored as direct mode with no key. */
export type PairingMode = 'shared' | 'direct' | 'relay';

export const MODE_BENEFITS = [
  'rules',
  'vibrationPattern',
  'alarms',
  'battery',
  'officialApp',
  'keyless',
] as const;

export function getPairingMode(band: Band): PairingMode {
  return isSharedLink(band) ? 'shared' : band.mode;
}

export function listPairingModes(model: BandModel): PairingMode[] {
  return model.canShareLink ? ['shared', 'direct', 'relay'] : ['direct', 'relay'];
}

/** A band that the official app is using gets a mode that needs no key and keeps that app working. */
export function recommendPairingMode(model: BandModel, isUsedByOfficialApp: boolean): PairingMode {
  if (!isUsedByOfficialApp) return 'direct';
  return model.canShareLink ? 'shared' : 'relay';
}

/** Whether a handshake with the key ends the official app's session. */
export function isDirectModeExclusive(model: BandModel): boolean {
  return !model.canShareLink || usesEncryptedCommands({ modelId: model.id, firmwareVersion: null });
}

function hasCapability(model: BandModel, mode: PairingMode, name: CapabilityName): boolean {
  const setup: BandSetup = {
    modelId: model.id,
    mode: mode === 'relay' ? 'relay' : 'direct',
    authKeyRef: mode === 'direct' ? 'candidate' : null,
    firmwareVersion: null,
  };
  return resolveCapability(setup, name).level !== 'unsupported';
}

export function hasBenefit(
  model: BandModel,
  mode: PairingMode,
  benefit: (typeof MODE_BENEFITS)[number],
): boolean {
  switch (benefit) {
    case 'rules':
      return true;
    case 'officialApp':
      return mode !== 'direct' || !isDirectModeExclusive(model);
    case 'keyless':
      return mode !== 'direct';
    default:
      return hasCapability(model, mode, benefit);
  }
}
