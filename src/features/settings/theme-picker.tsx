import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Rect } from 'react-native-svg';

import { Card } from '../../ui/card';
import { useHaptics } from '../../ui/haptics-context';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import {
  DARK_THEME,
  HERO_GRADIENTS,
  LIGHT_THEME,
  RADII,
  SPACING,
  type Theme,
  useTheme,
} from '../../ui/theme';
import type { ThemePreference } from '../../ui/theme-provider';
import { Touchable } from '../../ui/touchable';
import { THEME_PREFERENCES } from './appearance-settings';

const PREVIEW_WIDTH = 80;
const PREVIEW_HEIGHT = 92;
const TILE_TONES = ['primary', 'blue', 'amber', 'violet'] as const;

function HomeThumbnail({ theme }: { theme: Theme }) {
  const { colors, tones } = theme;

  return (
    <G>
      <Rect width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT} fill={colors.background} />
      <Rect
        transform="translate(8 10)"
        width={64}
        height={32}
        rx={8}
        fill={HERO_GRADIENTS.active.center}
      />
      <Rect
        transform="translate(14 18)"
        width={24}
        height={4}
        rx={2}
        fill={LIGHT_THEME.colors.surface}
      />
      <Rect
        transform="translate(14 26)"
        width={14}
        height={3}
        rx={1.5}
        fill={DARK_THEME.colors.primary}
      />
      <Rect
        transform="translate(53 15)"
        width={12}
        height={22}
        rx={6}
        fill={DARK_THEME.colors.background}
      />
      {TILE_TONES.map((tone, index) => (
        <Rect
          key={tone}
          transform={`translate(${8 + index * 17} 47)`}
          width={13}
          height={13}
          rx={4}
          fill={tones[tone].container}
        />
      ))}
      <Rect transform="translate(8 65)" width={64} height={18} rx={6} fill={colors.surface} />
      <Circle cx={17} cy={74} r={4} fill={colors.primary} />
      <Rect transform="translate(26 72)" width={36} height={4} rx={2} fill={colors.mutedText} />
    </G>
  );
}

/** The preview of `system` is half light and half dark. */
function ThemePreview({ preference }: { preference: ThemePreference }) {
  const clipPathId = useId();

  return (
    <Svg width={PREVIEW_WIDTH} height={PREVIEW_HEIGHT}>
      <Defs>
        <ClipPath id={clipPathId}>
          <Rect width={PREVIEW_WIDTH / 2} height={PREVIEW_HEIGHT} />
        </ClipPath>
      </Defs>
      <HomeThumbnail theme={preference === 'light' ? LIGHT_THEME : DARK_THEME} />
      {preference === 'system' && (
        <G clipPath={`url(#${clipPathId})`}>
          <HomeThumbnail theme={LIGHT_THEME} />
        </G>
      )}
    </Svg>
  );
}

interface ThemePickerProps {
  value: ThemePreference;
  onChange: (value: ThemePreference) => void;
}

export function ThemePicker({ value, onChange }: ThemePickerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const haptics = useHaptics();
  const selectTheme = (preference: ThemePreference) => {
    haptics.playFeedback('selection');
    onChange(preference);
  };

  return (
    <Card title={t('settings.theme.title')}>
      <View role="radiogroup" aria-label={t('settings.theme.title')} style={styles.options}>
        {THEME_PREFERENCES.map((preference) => {
          const isSelected = preference === value;
          const borderColor = isSelected ? colors.primary : colors.raised;
          return (
            <Touchable
              key={preference}
              role="radio"
              aria-checked={isSelected}
              onPress={() => selectTheme(preference)}
              style={styles.option}
            >
              <View aria-hidden style={[styles.frame, { borderColor }]}>
                <View style={styles.preview}>
                  <ThemePreview preference={preference} />
                </View>
                {isSelected && (
                  <View style={[styles.checkMark, { backgroundColor: colors.primary }]}>
                    <Icon name="check" size={16} color={colors.onPrimary} />
                  </View>
                )}
              </View>
              <Text variant="label" tone={isSelected ? 'primary' : 'neutral'} isCentered>
                {t(`settings.theme.${preference}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 4 },
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.smallGap,
    paddingVertical: 4,
    borderRadius: RADII.field,
  },
  frame: { borderWidth: 2, padding: 3, borderRadius: RADII.badge + 5 },
  preview: { borderRadius: RADII.badge, overflow: 'hidden' },
  checkMark: { position: 'absolute', end: -2, bottom: -2, padding: 4, borderRadius: RADII.pill },
});
