import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { LayoutAnimationConfig, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from './theme';
import { useSheetMotion } from './use-sheet-motion';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** False for content that handles vertical drags itself. It gets no horizontal padding. */
  isScrollable?: boolean;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * A modal bottom sheet, closed by the scrim, by system back or by dragging its header down.
 * Do not nest it in a HeroCard.
 */
export function Sheet({ isVisible, ...sheetProps }: SheetProps) {
  return isVisible ? <OpenSheet {...sheetProps} /> : null;
}

function OpenSheet(props: Omit<SheetProps, 'isVisible'>) {
  const { title, isScrollable = true, footer, children } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const { slideStyle, dragGesture, measurePanel, dismissSheet } = useSheetMotion(props.onClose);
  const panelStyle = {
    backgroundColor: colors.background,
    borderColor: colors.raised,
    paddingBottom: insets.bottom + SPACING.screenMargin,
  };

  const header = (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} style={styles.header}>
        <View style={[styles.handle, { backgroundColor: colors.mutedText }]} />
        <Text variant="screenTitle" role="heading" numberOfLines={3} style={styles.text}>
          {title}
        </Text>
      </View>
    </GestureDetector>
  );
  const content = isScrollable ? (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  ) : (
    children
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={title}
      onRequestClose={dismissSheet}
    >
      {/* A Modal is a separate native window, so it needs its own gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
        >
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={dismissSheet}
            style={styles.scrim}
          />
          <LayoutAnimationConfig skipEntering skipExiting>
            <Animated.View onLayout={measurePanel} style={[styles.panel, panelStyle, slideStyle]}>
              {header}
              {content}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Animated.View>
          </LayoutAnimationConfig>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps) {
  const { message, confirmLabel, isDestructive, onConfirm, children, ...sheetProps } = props;
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={confirmLabel} tone={isDestructive ? 'red' : 'primary'} onPress={onConfirm} />
      <Button label={t('common.cancel')} variant="text" isCompact onPress={props.onClose} />
    </>
  );

  return (
    <Sheet {...sheetProps} footer={footer}>
      <Text tone="neutral" style={styles.text}>
        {message}
      </Text>
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  scrim: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, outlineWidth: 0, outlineStyle: 'solid' },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADII.hero,
    borderTopRightRadius: RADII.hero,
  },
  header: { paddingHorizontal: SPACING.screenMargin, paddingBottom: SPACING.gap },
  handle: { width: 32, height: 4, borderRadius: 2, alignSelf: 'center', marginVertical: 12 },
  content: { paddingHorizontal: SPACING.screenMargin, gap: SPACING.gap },
  text: { paddingHorizontal: 6 },
  footer: {
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.screenMargin,
    gap: SPACING.smallGap,
  },
});
