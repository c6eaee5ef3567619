import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { FadingView } from './fading-view';
import { useHaptics } from './haptics-context';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { StatusPill } from './status-pill';
import { SwitchIndicator } from './switch';
import { Text } from './text';
import { DISABLED_OPACITY, RADII, SPACING, type Tone, useTheme } from './theme';
import { Touchable } from './touchable';
import { useHasLargeText } from './use-has-large-text';

/** In a narrower window, a status pill and a control together leave too little for the title. */
const MIN_WIDTH_FOR_STATUS_AND_CONTROL = 390;

interface RowContentProps {
  title: string;
  /** A string, or a custom line such as vibration bars with a caption. */
  subtitle?: ReactNode;
  subtitleTone?: Tone;
  /** Limits the title and a string subtitle, for text that the owner or another app wrote. */
  maxLineCount?: number;
  /** Decorative, and omitted with large text. */
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon badge. */
  leading?: ReactNode;
  /** Not interactive; a row with `onPress` defaults to a chevron. */
  trailing?: ReactNode;
  /** Dims everything but the subtitle, which gives the reason. */
  isDisabled?: boolean;
}

function RowContent(props: RowContentProps & { footer?: ReactNode }) {
  const { title, subtitle, subtitleTone = 'neutral', maxLineCount, icon, tone } = props;
  const hasLargeText = useHasLargeText();
  const leading = props.leading ?? (icon && !hasLargeText && <IconBadge icon={icon} tone={tone} />);
  const dimmedStyle = props.isDisabled && styles.dimmed;

  return (
    <>
      {leading ? <View style={dimmedStyle}>{leading}</View> : null}
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={maxLineCount} style={dimmedStyle}>
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" tone={subtitleTone} numberOfLines={maxLineCount}>
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
        {props.footer ? <View style={styles.footer}>{props.footer}</View> : null}
      </View>
      {props.trailing ? <View style={[styles.trailing, dimmedStyle]}>{props.trailing}</View> : null}
    </>
  );
}

interface RowProps extends RowContentProps {
  onPress?: () => void;
  onLongPress?: () => void;
  /** An interactive element, such as a Switch, beside the row's own press target. */
  control?: ReactNode;
  /** A pill at the row's end, or below its subtitle where the width is insufficient. */
  status?: { label: string; tone?: Tone } | null;
}

export function Row({ onPress, onLongPress, isDisabled, control, status, ...content }: RowProps) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = Boolean(control) && width / fontScale < MIN_WIDTH_FOR_STATUS_AND_CONTROL;
  const isStatusStacked = useHasLargeText() || isNarrow;
  const statusPill = status && <StatusPill {...status} />;
  const hasChevron = onPress && !control && !isDisabled;
  const chevron = hasChevron && <Icon name="chevron-right" color={colors.mutedText} />;
  const bodyStyle = [styles.body, Boolean(control) && styles.bodyBeforeControl];
  const body = (
    <RowContent
      {...content}
      isDisabled={isDisabled}
      footer={isStatusStacked && statusPill}
      trailing={statusPill && !isStatusStacked ? statusPill : (content.trailing ?? chevron)}
    />
  );

  return (
    <FadingView style={[styles.row, { backgroundColor: colors.surface }]}>
      {onPress ? (
        <Touchable
          disabled={isDisabled}
          isDimmed={false}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={bodyStyle}
        >
          {body}
        </Touchable>
      ) : (
        <View aria-disabled={isDisabled} style={bodyStyle}>
          {body}
        </View>
      )}
      {control ? <View style={styles.control}>{control}</View> : null}
    </FadingView>
  );
}

interface ToggleRowProps extends Omit<RowContentProps, 'trailing'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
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
    <FadingView style={[styles.row, { backgroundColor: colors.surface }]}>
      <Touchable
        role={role}
        aria-checked={isOn}
        disabled={isDisabled}
        isDimmed={false}
        onPress={toggleValue}
        style={styles.body}
      >
        <RowContent {...content} isDisabled={isDisabled} trailing={indicator} />
      </Touchable>
    </FadingView>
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
  dimmed: { opacity: DISABLED_OPACITY },
  texts: { flex: 1 },
  footer: { alignItems: 'flex-start', marginTop: 6 },
  trailing: { maxWidth: '40%' },
  control: { maxWidth: '50%', paddingEnd: SPACING.screenMargin },
});
