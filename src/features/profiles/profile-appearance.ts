import type { BadgeAppearance } from '../../ui/icon-badge';
import type { Profile } from './profile';

const APPEARANCES: Record<Profile['iconId'], BadgeAppearance> = {
  work: { icon: 'briefcase-outline', tone: 'blue' },
  sleep: { icon: 'weather-night', tone: 'violet' },
  sport: { icon: 'dumbbell', tone: 'amber' },
  home: { icon: 'sofa-outline', tone: 'primary' },
  focus: { icon: 'bullseye-arrow', tone: 'red' },
  travel: { icon: 'car-outline', tone: 'neutral' },
};

/** Null is the default profile. */
export function getProfileAppearance(profile: Pick<Profile, 'iconId'> | null): BadgeAppearance {
  return profile ? APPEARANCES[profile.iconId] : { icon: 'home-outline', tone: 'neutral' };
}
