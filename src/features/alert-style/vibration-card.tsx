import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import {
  MAX_REPEAT_COUNT,
  VIBRATION_PRESETS,
  type VibrationPattern,
} from '../../band/vibration-pattern';
import { CapabilityNotice } from '../../ui/capability-notice';
import { Card } from '../../ui/card';
import { Chip, ChipGroup } from '../../ui/chip';
import { useHaptics } from '../../ui/haptics-context';
import { IconButton } from '../../ui/icon-button';
import { Stepper } from '../../ui/stepper';
import { Text } from '../../ui/text';
import { DISABLED_OPACITY, SPACING } from '../../ui/theme';
import { VibrationBars } from '../../ui/vibration-bars';
import { repeatPattern } from './repeat-pattern';
import { TapRecorderSheet } from './tap-recorder-sheet';

const PRESET_NAMES = Object.keys(VIBRATION_PRESETS) as (keyof typeof VIBRATION_PRESETS)[];

interface VibrationCardProps {
  bandConnection: BandConnection;
  vibration: VibrationPattern;
  /** Without it the card has no repeat control. */
  repeatCount?: number;
  onChange: (changes: { vibration?: VibrationPattern; repeatCount?: number }) => void;
  /** Called each time that the phone plays the pattern. */
  onPlay?: () => void;
}

export const VibrationCard = observer(function VibrationCard(props: VibrationCardProps) {
  const { bandConnection, vibration, repeatCount, onChange, onPlay } = props;
  const { t } = useTranslation();
  const haptics = useHaptics();
  const [isRecording, setIsRecording] = useState(false);
  const capability = bandConnection.getCapability('vibrationPattern');
  const isDisabled = capability.level === 'unsupported';
  const selectedPresetName = PRESET_NAMES.find(
    (name) => VIBRATION_PRESETS[name].join() === vibration.join(),
  );

  const playPattern = (pattern: VibrationPattern) => {
    haptics.playPattern(repeatPattern(pattern, repeatCount ?? 1));
    onPlay?.();
  };
  const selectPattern = (pattern: VibrationPattern) => {
    setIsRecording(false);
    onChange({ vibration: pattern });
    playPattern(pattern);
  };
  const repeatControl = repeatCount !== undefined && (
    <View style={styles.repeatControl}>
      <Text variant="caption" tone="neutral">
        {t('alertStyle.vibration.repeat')}
      </Text>
      <Stepper
        label={t('alertStyle.vibration.repeat')}
        valueText={t('alertStyle.vibration.repeatCount', { value: repeatCount })}
        value={repeatCount}
        min={1}
        max={MAX_REPEAT_COUNT}
        isDisabled={isDisabled}
        onChange={(value) => onChange({ repeatCount: value })}
      />
    </View>
  );

  return (
    <Card title={t('alertStyle.vibration.title')} accessory={repeatControl}>
      <CapabilityNotice capability={capability} model={bandConnection.model} />
      <View style={styles.player}>
        <IconButton
          icon="play"
          isTonal
          label={t('alertStyle.vibration.play')}
          isDisabled={isDisabled}
          onPress={() => playPattern(vibration)}
        />
        <View style={[styles.bars, isDisabled && { opacity: DISABLED_OPACITY }]}>
          <VibrationBars pattern={vibration} size="large" />
        </View>
      </View>
      <ChipGroup>
        {PRESET_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`alertStyle.vibration.presets.${name}`)}
            isSelected={name === selectedPresetName}
            isDisabled={isDisabled}
            onPress={() => selectPattern(VIBRATION_PRESETS[name])}
          />
        ))}
        <Chip
          label={t('alertStyle.vibration.record')}
          icon="gesture-tap"
          isSelected={selectedPresetName === undefined}
          isDisabled={isDisabled}
          onPress={() => setIsRecording(true)}
        />
      </ChipGroup>
      {isRecording && (
        <TapRecorderSheet onConfirm={selectPattern} onClose={() => setIsRecording(false)} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  repeatControl: { flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  player: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  bars: { flex: 1, flexDirection: 'row' },
});
