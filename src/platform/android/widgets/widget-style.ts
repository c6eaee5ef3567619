import type * as WidgetLibrary from 'react-native-android-widget';

import { DARK_THEME, LIGHT_THEME, type Theme } from '../../../ui/theme';
import type { WidgetContent } from '../../widgets';

export const WIDGET_CORNER_RADIUS = 24;

export interface WidgetLayoutProps {
  library: Pick<typeof WidgetLibrary, 'FlexWidget' | 'IconWidget' | 'SvgWidget' | 'TextWidget'>;
  content: WidgetContent;
  palette: WidgetPalette;
  /** In dp. */
  size: { width: number; height: number };
}

export type WidgetPalette = ReturnType<typeof createPalette>;

function createPalette({ colors, tones }: Theme) {
  const palette = {
    surface: colors.surface,
    raised: colors.raised,
    text: colors.text,
    mutedText: colors.mutedText,
    primary: tones.primary.foreground,
    primaryContainer: tones.primary.container,
    amber: tones.amber.foreground,
    blue: tones.blue.foreground,
    blueContainer: tones.blue.container,
    violet: tones.violet.foreground,
    violetContainer: tones.violet.container,
    red: tones.red.foreground,
  };
  return palette as Record<keyof typeof palette, WidgetLibrary.HexColor>;
}

export const LIGHT_PALETTE = createPalette(LIGHT_THEME);
export const DARK_PALETTE = createPalette(DARK_THEME);
