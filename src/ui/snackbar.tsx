import { createContext, type ReactNode, use, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADII, SPACING } from './theme';

const MESSAGE_DURATION_MS = 4_000;
const UNDO_DURATION_MS = 8_000;

type ShowSnackbar = (message: string, options?: { onUndo?: () => void }) => void;

const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function useSnackbar(): ShowSnackbar {
  const showSnackbar = use(SnackbarContext);
  if (!showSnackbar) throw new Error('useSnackbar requires a SnackbarProvider');
  return showSnackbar;
}

/** Sits above the navigator, so that a message and its Undo outlive the screen that showed them. */
export function SnackbarProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [notice, setNotice] = useState<{ id: number; message: string; onUndo?: () => void }>();
  const showSnackbar = useCallback<ShowSnackbar>((message, options) => {
    setNotice((previous) => ({ id: (previous?.id ?? 0) + 1, message, ...options }));
  }, []);
  const onUndo = notice?.onUndo;

  return (
    <SnackbarContext value={showSnackbar}>
      {children}
      {notice && (
        <Snackbar
          key={notice.id}
          visible
          duration={onUndo ? UNDO_DURATION_MS : MESSAGE_DURATION_MS}
          action={
            onUndo && {
              label: t('common.undo'),
              onPress: () => onUndo(),
              contentStyle: styles.action,
            }
          }
          onDismiss={() => setNotice(undefined)}
          style={styles.snackbar}
          wrapperStyle={styles.wrapper}
        >
          {notice.message}
        </Snackbar>
      )}
    </SnackbarContext>
  );
}

const styles = StyleSheet.create({
  // Clears a screen's footer button or floating action.
  wrapper: { bottom: 76 },
  snackbar: { borderRadius: RADII.field, marginHorizontal: SPACING.screenMargin },
  action: { minHeight: MIN_TOUCH_SIZE },
});
