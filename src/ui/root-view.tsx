import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import { useIsRightToLeft } from './use-is-right-to-left';

/**
 * Mirrors the layout as soon as the language changes. Android's own direction changes only with a
 * new Activity, and until then the closed drawer would be positioned over the screen.
 */
export function RootView({ children }: { children: ReactNode }) {
  const direction = useIsRightToLeft() ? 'rtl' : 'ltr';
  const backgroundColor = useTheme().colors.background;

  return <View style={{ flex: 1, direction, backgroundColor }}>{children}</View>;
}
