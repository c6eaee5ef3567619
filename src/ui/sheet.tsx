import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './button';
import { Text } from './text';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from './theme';

interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Stays below the scrolling content. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A modal bottom sheet, closed by the scrim or by system back. Do not nest it in a HeroCard. */
export function Sheet({ isVisible, title, onClose, footer, children }: SheetProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const animationType = useReducedMotion() ? 'none' : 'fade';
  const panelStyle = {
    backgroundColor: colors.background,
    borderColor: colors.raised,
    paddingBottom: insets.bottom + SPACING.screenMargin,
  };

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animationType}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, { backgroundColor: colors.scrim, paddingTop: insets.top }]}
      >
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={() => onClose()}
          style={styles.scrim}
        />
        <View style={[styles.panel, panelStyle]}>
          <View style={[styles.handle, { backgroundColor: colors.mutedText }]} />
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text variant="screenTitle" role="heading" style={styles.text}>
              {title}
            </Text>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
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
  handle: { width: 32, height: 4, borderRadius: 2, alignSelf: 'center', marginVertical: 12 },
  content: { paddingHorizontal: SPACING.screenMargin, gap: SPACING.gap },
  text: { paddingHorizontal: 6 },
  footer: {
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: SPACING.screenMargin,
    gap: SPACING.smallGap,
  },
});
