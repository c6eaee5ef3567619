import type { BandModelId } from '../../src/band/band-models';
import type { PairingMode } from '../../src/features/pairing/pairing-modes';
import type { AppHarness } from '../app-harness';

/** Pairs without the app's screens. A null `mode` leaves the band unpaired. */
export async function applyPairing(
  harness: AppHarness,
  mode: PairingMode | null,
  modelId?: BandModelId,
): Promise<void> {
  await harness.services.bandConnection.forgetBand();
  if (modelId) harness.replaceBand(modelId);
  if (mode === null) return;
  harness.platform.permissions.setGranted('bluetooth', true);
  harness.platform.permissions.setGranted('postNotifications', true);
  harness.band.setOfficialAppConnected(false);
  const isLinkShared = mode === 'shared' && harness.band.model.canShareLink;
  await harness.pairBand(mode === 'relay' ? { mode } : { hasAuthKey: !isLinkShared });
}
