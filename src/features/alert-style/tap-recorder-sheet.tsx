import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, Pressable, StyleSheet, View } from 'react-native';

import { MAX_PULSE_COUNT, type VibrationPattern } from '../../band/vibration-pattern';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { useHaptics } from '../../ui/haptics-context';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { VibrationBars } from '../../ui/vibration-bars';
import { buildTappedPattern, type Tap } from './tapped-pattern';

interface TapRecorderSheetProps {
  onConfirm: (pattern: VibrationPattern) => void;
  onClose: () => void;
}

export function TapRecorderSheet({ onConfirm, onClose }: TapRecorderSheetProps) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const { foreground, container } = useTheme().tones.primary;
  const [taps, setTaps] = useState<Tap[]>([]);
  const pressedAtMs = useRef(0);
  const pattern = buildTappedPattern(taps);
  const isEmpty = taps.length === 0;

  const startTap = (event: GestureResponderEvent) => {
    pressedAtMs.current = event.timeStamp;
    haptics.playFeedback('selection');
  };
  const finishTap = (event: GestureResponderEvent) => {
    const tap = { pressedAtMs: pressedAtMs.current, releasedAtMs: event.timeStamp };
    setTaps((previousTaps) => [...previousTaps, tap].slice(0, MAX_PULSE_COUNT));
  };
  const footer = (
    <Button
      label={t('alertStyle.recorder.confirm')}
      isDisabled={isEmpty}
      onPress={() => onConfirm(pattern)}
    />
  );

  return (
    <Sheet isVisible title={t('alertStyle.recorder.title')} footer={footer} onClose={onClose}>
      <Card style={styles.track}>
        <IconButton
          icon="play"
          isTonal
          label={t('alertStyle.vibration.play')}
          isDisabled={isEmpty}
          onPress={() => haptics.playPattern(pattern)}
        />
        <View style={styles.bars}>
          {isEmpty ? (
            <Text variant="caption" tone="neutral" style={styles.hint}>
              {t('alertStyle.recorder.hint')}
            </Text>
          ) : (
            <VibrationBars pattern={pattern} size="large" />
          )}
        </View>
        <IconButton
          icon="restart"
          tone="neutral"
          label={t('alertStyle.recorder.restart')}
          isDisabled={isEmpty}
          onPress={() => setTaps([])}
        />
      </Card>
      {/* onPress fires at the release, whereas onPressOut is delayed after a short tap. */}
      <Pressable
        role="button"
        android_disableSound
        onPressIn={startTap}
        onPress={finishTap}
        style={({ pressed }) => [
          styles.pad,
          { backgroundColor: container, borderColor: pressed ? foreground : container },
        ]}
      >
        <Icon name="gesture-tap" size={56} color={foreground} />
        <Text variant="rowTitle" tone="primary" isCentered>
          {t('alertStyle.recorder.pad')}
        </Text>
        <Text variant="caption" tone="primary" isCentered aria-live="polite">
          {t('alertStyle.recorder.pulseCount', {
            pulseCount: taps.length,
            maxCount: MAX_PULSE_COUNT,
          })}
        </Text>
      </Pressable>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  bars: { flex: 1, flexDirection: 'row' },
  hint: { flexShrink: 1 },
  pad: {
    minHeight: 200,
    padding: SPACING.screenMargin,
    borderRadius: RADII.hero,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
  },
});
