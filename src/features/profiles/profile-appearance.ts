import type { IconName } from '../../ui/icon';
import type { Tone } from '../../ui/theme';
import type { Profile } from './profile';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<Profile['iconId'], Appearance> = {
  work: { icon: 'briefcase-outline', tone: 'blue' },
  sleep: { icon: 'weather-night', tone: 'violet' },
  sport: { icon: 'dumbbell', tone: 'amber' },
  home: { icon: 'sofa-outline', tone: 'primary' },
  focus: { icon: 'bullseye-arrow', tone: 'red' },
  travel: { icon: 'car-outline', tone: 'neutral' },
};

/** Null is the default profile. */
export function getProfileAppearance(profile: Pick<Profile, 'iconId'> | null): Appearance {
  return profile ? APPEARANCES[profile.iconId] : { icon: 'home-outline', tone: 'neutral' };
}
