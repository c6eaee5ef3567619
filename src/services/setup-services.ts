import { OnboardingStore } from '../features/onboarding/onboarding-store';
import { BandScanStore } from '../features/pairing/band-scan-store';
import { KeyImportStore } from '../features/pairing/key-import-store';
import { PairingStore } from '../features/pairing/pairing-store';
import type { CoreServices } from './core-services';
import type { ScheduleServices } from './schedule-services';

/** Onboarding and pairing. */
export function createSetupServices(services: CoreServices & ScheduleServices) {
  const { bandConnection, database, platform, reconciler } = services;
  const onboardingStore = new OnboardingStore(database, platform.permissions);
  const pairingStore = new PairingStore(services);

  // A link can open Pair directly. Forgetting that band later must not restart onboarding.
  bandConnection.connections.subscribe(() => onboardingStore.completeOnboarding());
  reconciler.addStep('onboarding-steps', async () => {
    if (!onboardingStore.isComplete) await onboardingStore.loadSteps();
  });

  return {
    onboardingStore,
    pairingStore,
    bandScanStore: new BandScanStore(platform),
    keyImportStore: new KeyImportStore(platform),
  };
}
