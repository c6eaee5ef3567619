import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandTextSettings } from '../../alerts/band-text-settings';
import type { BandTextStore } from '../../alerts/band-text-store';
import { getDefaultScripts, TEXT_SCRIPTS, type TextScript } from '../../alerts/text-scripts';
import type { BandModel } from '../../band/band-models';
import { Card } from '../../ui/card';
import { useHaptics } from '../../ui/haptics-context';
import { Icon } from '../../ui/icon';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const SAMPLE_GLYPHS: Record<TextScript, string> = {
  accentedLatin: 'Éñ',
  cyrillic: 'Жя',
  greek: 'Ωλ',
  chinese: '中',
  japanese: 'あ',
  korean: '한',
  arabic: 'ض',
  hebrew: 'א',
  thai: 'ก',
  symbols: '€→',
  other: 'अ',
};

interface ScriptsCardProps {
  bandTextStore: BandTextStore;
  model: BandModel;
  settings: BandTextSettings;
}

export const ScriptsCard = observer(function ScriptsCard(props: ScriptsCardProps) {
  const { bandTextStore, model } = props;
  const { drawableScripts } = props.settings;
  const { t } = useTranslation();
  const { font } = bandTextStore;
  const hasCustomFont = font.emojiSupport === 'customFont';
  const defaultScripts = getDefaultScripts(model);
  const isDefault = TEXT_SCRIPTS.every(
    (script) => drawableScripts.includes(script) === defaultScripts.includes(script),
  );

  const toggleScript = (script: TextScript) =>
    bandTextStore.updateSettings({
      drawableScripts: drawableScripts.includes(script)
        ? drawableScripts.filter((otherScript) => otherScript !== script)
        : [...drawableScripts, script],
    });
  const resetAction = {
    label: t('bandText.scripts.reset'),
    onPress: () => bandTextStore.updateSettings({ drawableScripts: [...defaultScripts] }),
  };

  return (
    <>
      <SectionHeader
        title={t('bandText.scripts.title')}
        action={isDefault ? undefined : resetAction}
      />
      <Card style={styles.card}>
        <View style={styles.grid}>
          {TEXT_SCRIPTS.map((script) => (
            <ScriptTile
              key={script}
              script={script}
              isSelected={font.scripts.includes(script)}
              isDisabled={script === 'korean' && hasCustomFont}
              onPress={() => toggleScript(script)}
            />
          ))}
        </View>
        <Text variant="caption" tone="neutral">
          {t('bandText.scripts.hint')}
        </Text>
        {hasCustomFont && (
          <Text variant="caption" tone="neutral">
            {t('bandText.scripts.koreanUnavailable')}
          </Text>
        )}
      </Card>
    </>
  );
});

interface ScriptTileProps {
  script: TextScript;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function ScriptTile({ script, isSelected, isDisabled, onPress }: ScriptTileProps) {
  const { t } = useTranslation();
  const haptics = useHaptics();
  const tone = isSelected ? 'primary' : 'neutral';
  const { foreground, container } = useTheme().tones[tone];
  const label = t(`bandText.scripts.names.${script}`);
  const handlePress = () => {
    haptics.playFeedback('selection');
    onPress();
  };

  return (
    <View style={styles.cell}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        disabled={isDisabled}
        onPress={handlePress}
        style={[styles.tile, { backgroundColor: container }]}
      >
        <Text variant="screenTitle" tone={tone}>
          {SAMPLE_GLYPHS[script]}
        </Text>
        <Text variant="label" tone={tone} isCentered maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
        <View style={styles.checkMark}>
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            size={16}
            color={foreground}
          />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { width: '33.33%', padding: 4 },
  tile: { flexGrow: 1, borderRadius: RADII.field, paddingVertical: 10, alignItems: 'center' },
  checkMark: { position: 'absolute', top: SPACING.smallGap, end: SPACING.smallGap },
});
