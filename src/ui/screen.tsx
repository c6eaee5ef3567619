import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { LayoutAnimationConfig } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button, type ButtonAction } from './button';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { SPACING, useTheme } from './theme';

const FLOATING_ACTION_CLEARANCE = 96;

/** For the `contentContainerStyle` of a list inside a Screen that does not scroll itself. */
export const LIST_CONTENT_STYLE = {
  paddingHorizontal: SPACING.screenMargin,
  paddingBottom: FLOATING_ACTION_CLEARANCE,
};

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False for a screen whose child is a virtualised list. */
  isScrollable?: boolean;
  /** Stays below the content, above the keyboard. */
  footer?: ReactNode;
  floatingAction?: ButtonAction;
  children: ReactNode;
}

/** The frame of every screen. Without a `title` it has no header. */
export function Screen(props: ScreenProps) {
  const { title, isScrollable = true, footer, floatingAction, children, ...headerProps } = props;
  const { colors } = useTheme();

  return (
    <SafeAreaView style={[styles.fill, { backgroundColor: colors.background }]}>
      {/* With edge-to-edge layout, Android no longer resizes the window for the keyboard. */}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
        <LayoutAnimationConfig skipEntering skipExiting>
          <View collapsable={false} style={styles.fill}>
            {isScrollable ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, floatingAction && LIST_CONTENT_STYLE]}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {floatingAction && (
              <View style={styles.floatingActionArea}>
                <Button icon="plus" {...floatingAction} style={styles.floatingAction} />
              </View>
            )}
          </View>
        </LayoutAnimationConfig>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: SPACING.screenMargin,
    gap: SPACING.gap,
  },
  footer: { padding: SPACING.screenMargin, paddingTop: SPACING.gap, gap: SPACING.smallGap },
  floatingActionArea: {
    position: 'absolute',
    left: SPACING.screenMargin,
    right: SPACING.screenMargin,
    bottom: SPACING.screenMargin,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  floatingAction: { borderRadius: 20, boxShadow: '0 6px 16px rgba(16, 24, 21, 0.22)' },
});
