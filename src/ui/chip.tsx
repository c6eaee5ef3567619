import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHaptics } from './haptics-context';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, SPACING, type Tone, useTheme } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** The colour while the chip is not selected. */
  tone?: Tone;
  /** Leave undefined for a chip that performs an action. */
  isSelected?: boolean;
  selectionRole?: 'radio' | 'checkbox';
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  tone = 'neutral',
  isSelected,
  selectionRole = 'radio',
  isDisabled,
  accessibilityLabel = label,
}: ChipProps) {
  const haptics = useHaptics();
  const { foreground, container } = useTheme().tones[isSelected ? 'primary' : tone];
  const leadingIcon = isSelected ? 'check' : icon;
  const handlePress = () => {
    haptics.playFeedback('selection');
    onPress();
  };

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : selectionRole}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={handlePress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: container }]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={foreground} />}
        <Text variant="label" style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

interface ChoiceChipsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
}

export function ChoiceChips<Value>(props: ChoiceChipsProps<Value>) {
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.options.map(({ value, label, icon }) => (
        <Chip
          key={label}
          label={label}
          icon={icon}
          isSelected={value === props.value}
          isDisabled={props.isDisabled}
          onPress={() => props.onChange(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: 4,
    justifyContent: 'center',
    borderRadius: RADII.field,
  },
  chip: {
    minHeight: 34,
    borderRadius: RADII.card,
    paddingHorizontal: SPACING.gap,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.smallGap },
});
