import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { configureFonts, DefaultTheme, PaperProvider } from 'react-native-paper';

import { Icon, type IconName } from './icon';
import { DARK_THEME, FONT_FAMILIES, LIGHT_THEME, type Theme, ThemeContext } from './theme';

// Material's opacity for disabled content, 38%.
const DISABLED_ALPHA_HEX = '61';

export type ThemePreference = 'system' | 'light' | 'dark';

// Paper's Babel plugin has no mapping for MD3DarkTheme, so importing it would bundle every component.
// Paper's own icons are not mirrored, so the calendar's arrows would point inwards in Arabic.
const PAPER_SETTINGS = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};

function createPaperTheme({ isDark, colors, tones }: Theme) {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' } }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: tones.primary.container,
      onPrimaryContainer: tones.primary.foreground,
      secondaryContainer: tones.primary.container,
      onSecondaryContainer: tones.primary.foreground,
      tertiaryContainer: tones.primary.container,
      onTertiaryContainer: tones.primary.foreground,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.surface,
      onSurface: colors.text,
      surfaceDisabled: colors.raised,
      onSurfaceDisabled: `${colors.text}${DISABLED_ALPHA_HEX}`,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.mutedText,
      outline: colors.mutedText,
      outlineVariant: colors.raised,
      error: tones.red.foreground,
      backdrop: colors.scrim,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: (isDark ? LIGHT_THEME : DARK_THEME).colors.primary,
      elevation: {
        level0: 'transparent',
        level1: colors.surface,
        level2: colors.surface,
        level3: colors.surface,
        level4: colors.raised,
        level5: colors.raised,
      },
    },
  };
}

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';
  const theme = isDark ? DARK_THEME : LIGHT_THEME;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
        {children}
      </PaperProvider>
    </ThemeContext>
  );
}
