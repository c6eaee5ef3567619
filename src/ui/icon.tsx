import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';

import { useTheme } from './theme';
import { useIsRightToLeft } from './use-is-right-to-left';

export type IconName = MaterialDesignIconsIconName;

const DIRECTIONAL_ICON = /^(arrow|chevron)-(left|right)$|^send$/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 24, color }: IconProps) {
  const { colors } = useTheme();
  const isMirrored = useIsRightToLeft() && DIRECTIONAL_ICON.test(name);

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors.text}
      style={isMirrored && { transform: [{ scaleX: -1 }] }}
    />
  );
}
