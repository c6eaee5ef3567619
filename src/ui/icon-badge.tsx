import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { RADII, type Tone, useTheme } from './theme';

export const BADGE_SIZE = 40;

export interface BadgeAppearance {
  icon: IconName;
  tone: Tone;
}

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBadge({ icon, tone = 'primary', size = BADGE_SIZE }: IconBadgeProps) {
  const { foreground, container } = useTheme().tones[tone];

  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: (RADII.badge * size) / BADGE_SIZE,
        backgroundColor: container,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={icon} size={size * 0.55} color={foreground} />
    </View>
  );
}
