import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import type { CameraHandle, CameraPreviewComponent } from '../../platform/camera';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { ProgressRing } from '../../ui/progress-ring';
import { StatusPill } from '../../ui/status-pill';
import { Text } from '../../ui/text';
import { HERO_THEME, MIN_TOUCH_SIZE, RADII, SPACING, ThemeContext, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { SelfieStore } from './selfie-store';

const STATUS_TONES = {
  starting: 'neutral',
  idle: 'neutral',
  counting: 'neutral',
  saving: 'neutral',
  saved: 'primary',
  failed: 'red',
} as const;

interface SelfieViewfinderProps {
  CameraPreview: CameraPreviewComponent;
  selfieStore: SelfieStore;
  onError: () => void;
}

export const SelfieViewfinder = observer(function SelfieViewfinder(props: SelfieViewfinderProps) {
  const { CameraPreview, selfieStore, onError } = props;
  const { t } = useTranslation();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const markReady = useCallback(() => setIsReady(true), []);
  const status = isReady ? selfieStore.status : 'starting';

  useEffect(() => {
    if (!isReady || !cameraRef.current) return;
    selfieStore.attachCamera(cameraRef.current);
    return () => selfieStore.detachCamera();
  }, [isReady, selfieStore]);

  return (
    <>
      <View style={styles.viewfinder}>
        <CameraPreview
          ref={cameraRef}
          facing={selfieStore.facing}
          onReady={markReady}
          onError={onError}
        />
        {status === 'counting' && (
          <ThemeContext value={HERO_THEME}>
            <View style={styles.countdown}>
              <ProgressRing
                label={t('buttonActions.editor.countdown')}
                progress={selfieStore.remainingSeconds / selfieStore.delaySeconds}
                size={104}
              >
                <Text variant="figure" aria-live="assertive">
                  {selfieStore.remainingSeconds}
                </Text>
              </ProgressRing>
            </View>
          </ThemeContext>
        )}
        <View aria-live="polite" style={styles.status}>
          <StatusPill label={t(`buttonActions.selfie.${status}`)} tone={STATUS_TONES[status]} />
        </View>
      </View>
      <CameraControls selfieStore={selfieStore} isDisabled={!isReady || status === 'saving'} />
    </>
  );
});

const CameraControls = observer(function CameraControls(props: {
  selfieStore: SelfieStore;
  isDisabled: boolean;
}) {
  const { selfieStore, isDisabled } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCounting = selfieStore.status === 'counting';

  return (
    <View style={styles.controls}>
      <View style={styles.thumbnail}>
        {selfieStore.photoUri !== null && (
          <Image
            source={{ uri: selfieStore.photoUri }}
            aria-label={t('buttonActions.selfie.lastPhoto')}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <Touchable
        aria-label={t(isCounting ? 'common.cancel' : 'buttonActions.selfie.shutter')}
        disabled={isDisabled}
        onPress={() => (isCounting ? selfieStore.cancelCountdown() : selfieStore.startCountdown())}
        style={[styles.shutter, { backgroundColor: colors.primary }]}
      >
        <Icon name={isCounting ? 'close' : 'camera'} size={32} color={colors.onPrimary} />
      </Touchable>
      <IconButton
        icon="camera-flip-outline"
        label={t('buttonActions.selfie.switchCamera')}
        isTonal
        isDisabled={isDisabled || isCounting}
        onPress={() => selfieStore.toggleFacing()}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  viewfinder: {
    flex: 1,
    minHeight: 280,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    alignItems: 'center',
    backgroundColor: HERO_THEME.colors.background,
  },
  countdown: {
    marginTop: 24,
    padding: SPACING.smallGap,
    borderRadius: RADII.pill,
    backgroundColor: HERO_THEME.colors.scrim,
  },
  status: { marginTop: 'auto', maxWidth: '100%', padding: SPACING.screenMargin },
  controls: {
    paddingVertical: SPACING.smallGap,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
  },
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADII.field,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  shutter: {
    width: 76,
    height: 76,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
