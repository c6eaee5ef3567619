import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { useHaptics } from './haptics-context';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { SwitchIndicator } from './switch';
import { Text } from './text';
import { RADII, SPACING, type Tone, useTheme } from './theme';
import { Touchable } from './touchable';

interface RowContentProps {
  title: string;
  /** A string, or a custom line such as vibration bars with a caption. */
  subtitle?: ReactNode;
  subtitleTone?: Tone;
  /** Limits the title and a string subtitle, for text that the owner or another app wrote. */
  maxLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon badge. */
  leading?: ReactNode;
  /** Not interactive; a row with `onPress` defaults to a chevron. */
  trailing?: ReactNode;
}

function RowContent(props: RowContentProps) {
  const { title, subtitle, subtitleTone = 'neutral', maxLineCount, icon, tone } = props;

  return (
    <>
      {props.leading ?? (icon && <IconBadge icon={icon} tone={tone} />)}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={maxLineCount}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" tone={subtitleTone} numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {props.trailing ? <View style={styles.trailing}>{props.trailing}</View> : null}
    </>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  onLongPress?: () => void;
  isDisabled?: boolean;
  /** An interactive element, such as a Switch, beside the row's own press target. */
  control?: ReactNode;
}

export function Row({ onPress, onLongPress, isDisabled, control, ...content }: RowProps) {
  const { colors } = useTheme();
  const chevron = !control && !isDisabled && <Icon name="chevron-right" color={colors.mutedText} />;
  const bodyStyle = [styles.body, Boolean(control) && styles.bodyBeforeControl];

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      {onPress ? (
        <Touchable
          disabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={bodyStyle}
        >
          <RowContent {...content} trailing={content.trailing ?? chevron} />
        </Touchable>
      ) : (
        <View style={bodyStyle}>
          <RowContent {...content} />
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </View>
  );
}

interface ToggleRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  role?: 'switch' | 'checkbox' | 'radio';
}

const SELECTION_ICONS = {
  checkbox: { on: 'checkbox-marked', off: 'checkbox-blank-outline' },
  radio: { on: 'radiobox-marked', off: 'radiobox-blank' },
} as const;

/** A row that is one switch, checkbox or radio button. */
export function ToggleRow(props: ToggleRowProps) {
  const { isOn, onChange, isDisabled, role = 'switch', ...content } = props;
  const { colors } = useTheme();
  const haptics = useHaptics();
  const toggleValue = () => {
    haptics.playFeedback('selection');
    onChange(!isOn);
  };
  const indicator =
    role === 'switch' ? (
      <SwitchIndicator isOn={isOn} />
    ) : (
      <Icon
        name={SELECTION_ICONS[role][isOn ? 'on' : 'off']}
        color={isOn ? colors.primary : colors.mutedText}
      />
    );

  return (
    <View style={[styles.row, { backgroundColor: colors.surface }]}>
      <Touchable
        role={role}
        aria-checked={isOn}
        disabled={isDisabled}
        onPress={toggleValue}
        style={styles.body}
      >
        <RowContent {...content} trailing={indicator} />
      </Touchable>
    </View>
  );
}

export function RowGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

interface RowGroupItemProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** Gives a row in a virtualised list the corners and gap that a RowGroup would. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const topRadius = isFirst ? RADII.card : 0;
  const bottomRadius = isLast ? RADII.card : 0;
  const itemStyle: ViewStyle = {
    overflow: 'hidden',
    marginBottom: SPACING.rowGap,
    borderTopLeftRadius: topRadius,
    borderTopRightRadius: topRadius,
    borderBottomLeftRadius: bottomRadius,
    borderBottomRightRadius: bottomRadius,
  };
  return <View style={itemStyle}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { borderRadius: RADII.card, overflow: 'hidden', gap: SPACING.rowGap },
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: RADII.row },
  body: {
    flex: 1,
    minHeight: 64,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.gap,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  bodyBeforeControl: { paddingEnd: SPACING.smallGap },
  texts: { flex: 1 },
  trailing: { maxWidth: '40%' },
  control: { maxWidth: '50%', paddingEnd: SPACING.screenMargin },
});
