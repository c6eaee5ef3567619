import { type ComponentProps, type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useHasLargeText } from '../../ui/use-has-large-text';
import { CountdownSheet } from './countdown-sheet';
import { FindSheet } from './find-sheet';
import { NapSheet } from './nap-sheet';
import { TimerSheet } from './timer-sheet';
import { TILE_LABEL_KEYS, TOOL_APPEARANCES, type ToolId } from './tool-appearances';

type SheetProps = ComponentProps<typeof FindSheet> &
  ComponentProps<typeof TimerSheet> &
  ComponentProps<typeof CountdownSheet> &
  ComponentProps<typeof NapSheet>;

type QuickTilesProps = Omit<SheetProps, 'onClose'>;

const SHEETS: Record<ToolId, ComponentType<SheetProps>> = {
  find: FindSheet,
  timer: TimerSheet,
  countdown: CountdownSheet,
  nap: NapSheet,
};

/** Find, Timer, Countdown and Nap. Each tile opens its sheet. */
export function QuickTiles(props: QuickTilesProps) {
  const [openToolId, setOpenToolId] = useState<ToolId | null>(null);
  const OpenSheet = openToolId && SHEETS[openToolId];
  const pairStyle = [styles.pair, useHasLargeText() && styles.fullWidthPair];

  return (
    <>
      <View style={styles.tiles}>
        <View style={pairStyle}>
          <QuickTile toolId="find" onPress={setOpenToolId} />
          <QuickTile toolId="timer" onPress={setOpenToolId} />
        </View>
        <View style={pairStyle}>
          <QuickTile toolId="countdown" onPress={setOpenToolId} />
          <QuickTile toolId="nap" onPress={setOpenToolId} />
        </View>
      </View>
      {OpenSheet && <OpenSheet {...props} onClose={() => setOpenToolId(null)} />}
    </>
  );
}

function QuickTile({ toolId, onPress }: { toolId: ToolId; onPress: (toolId: ToolId) => void }) {
  const { t } = useTranslation();
  const { icon, tone } = TOOL_APPEARANCES[toolId];
  const { foreground, container } = useTheme().tones[tone];
  const label = t(TILE_LABEL_KEYS[toolId]);
  const hasLargeText = useHasLargeText();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(toolId)}
      style={[styles.tile, hasLargeText && styles.halfWidthTile, { backgroundColor: container }]}
    >
      <Icon name={icon} size={26} color={foreground} />
      <Text variant="label" tone={tone} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The two pairs wrap into a square when large or long labels do not fit on one line.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
  pair: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', gap: SPACING.smallGap },
  fullWidthPair: { width: '100%' },
  halfWidthTile: { flexBasis: 0 },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 84,
    paddingVertical: SPACING.gap,
    borderRadius: RADII.card,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  // A common minimum width keeps the tiles equal while every label fits in it.
  label: { minWidth: 75, paddingHorizontal: 3, fontSize: 12 },
});
