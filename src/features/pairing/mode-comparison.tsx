import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandModel } from '../../band/band-models';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { IconBadge } from '../../ui/icon-badge';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { MODE_APPEARANCES } from './mode-appearances';
import { hasBenefit, listPairingModes, MODE_BENEFITS, type PairingMode } from './pairing-modes';

interface ModeComparisonProps {
  model: BandModel;
  officialAppName: string;
  selectedMode: PairingMode;
}

/** A table with one column per mode and one row per benefit. */
export function ModeComparison({ model, officialAppName, selectedMode }: ModeComparisonProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const modes = listPairingModes(model);
  const getCellStyle = (mode: PairingMode) => [
    styles.cell,
    mode === selectedMode && { backgroundColor: colors.background },
  ];

  return (
    <Card style={styles.table}>
      <View style={styles.row}>
        <Text variant="rowTitle" role="heading" style={styles.label}>
          {t('pairing.mode.comparison')}
        </Text>
        {modes.map((mode) => (
          <View key={mode} style={[getCellStyle(mode), styles.headerCell]}>
            <IconBadge {...MODE_APPEARANCES[mode]} size={32} />
          </View>
        ))}
      </View>
      {MODE_BENEFITS.map((benefit) => (
        <View key={benefit} accessible style={styles.row}>
          <Text variant="caption" style={styles.label}>
            {t(`pairing.mode.benefit.${benefit}`, { app: officialAppName })}
          </Text>
          {modes.map((mode) => {
            const isIncluded = hasBenefit(model, mode, benefit);
            return (
              <View
                key={mode}
                role="img"
                aria-label={t(isIncluded ? 'pairing.mode.included' : 'pairing.mode.excluded', {
                  mode: t(`pairing.mode.${mode}.name`),
                })}
                style={[getCellStyle(mode), benefit === MODE_BENEFITS.at(-1) && styles.lastCell]}
              >
                <Icon
                  name={isIncluded ? 'check-bold' : 'minus'}
                  size={18}
                  color={isIncluded ? colors.primary : colors.mutedText}
                />
              </View>
            );
          })}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { gap: 0, paddingVertical: SPACING.gap, paddingEnd: SPACING.gap },
  row: { flexDirection: 'row' },
  label: { flex: 1, alignSelf: 'center', paddingVertical: 7, paddingEnd: 4 },
  cell: { width: 44, alignItems: 'center', justifyContent: 'center' },
  headerCell: {
    paddingVertical: 6,
    borderTopLeftRadius: RADII.field,
    borderTopRightRadius: RADII.field,
  },
  lastCell: { borderBottomLeftRadius: RADII.field, borderBottomRightRadius: RADII.field },
});
