import { OnboardingStore } from '../features/onboarding/onboarding-store';
import type { CoreServices } from './core-services';

export type SetupServices = ReturnType<typeof createSetupServices>;

export function createSetupServices({ database }: CoreServices) {
  return { onboardingStore: new OnboardingStore(database) };
}
