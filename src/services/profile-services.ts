import type { ActiveProfile } from '../rules/profile-overrides';
import type { CoreServices } from './core-services';

export type ProfileServices = ReturnType<typeof createProfileServices>;

export function createProfileServices(services: CoreServices) {
  return { profileStore: { activeProfile: null as ActiveProfile | null } };
}
