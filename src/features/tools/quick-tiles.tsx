import { observer } from 'mobx-react-lite';
import { type ComponentProps, type ComponentType, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { CountdownSheet } from './countdown-sheet';
import { FindSheet } from './find-sheet';
import { NapSheet } from './nap-sheet';
import { TimerSheet } from './timer-sheet';
import { TOOL_APPEARANCES, type ToolId } from './tool-appearances';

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

interface Tile {
  id: ToolId;
  label: string;
  isRunning: boolean;
}

/** Find, Timer, Countdown and Nap. Each opens its sheet, and is filled while it is running. */
export const QuickTiles = observer(function QuickTiles(props: QuickTilesProps) {
  const { findBandStore, timerStore, countdownStore, napStore } = props;
  const { t } = useTranslation();
  const [openToolId, setOpenToolId] = useState<ToolId | null>(null);
  const OpenSheet = openToolId && SHEETS[openToolId];
  const tiles: Tile[] = [
    { id: 'find', label: t('tools.find'), isRunning: findBandStore.isActive },
    { id: 'timer', label: t('tools.timer.title'), isRunning: timerStore.startedAtMs !== null },
    {
      id: 'countdown',
      label: t('tools.countdown.title'),
      isRunning: countdownStore.endsAtMs !== null,
    },
    { id: 'nap', label: t('tools.nap'), isRunning: napStore.endsAtMs !== null },
  ];
  const renderTile = (tile: Tile) => (
    <QuickTile key={tile.id} {...tile} onPress={() => setOpenToolId(tile.id)} />
  );

  return (
    <>
      <View style={styles.tiles}>
        <View style={styles.pair}>{tiles.slice(0, 2).map(renderTile)}</View>
        <View style={styles.pair}>{tiles.slice(2).map(renderTile)}</View>
      </View>
      {OpenSheet && <OpenSheet {...props} onClose={() => setOpenToolId(null)} />}
    </>
  );
});

function QuickTile({ id, label, isRunning, onPress }: Tile & { onPress: () => void }) {
  const { icon, tone } = TOOL_APPEARANCES[id];
  const { foreground, container } = useTheme().tones[tone];
  const [color, backgroundColor] = isRunning ? [container, foreground] : [foreground, container];

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} size={26} color={color} />
      <Text variant="label" isCentered style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The two pairs wrap into a square when large or long labels do not fit on one line.
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.smallGap },
  pair: { flexGrow: 1, maxWidth: '100%', flexDirection: 'row', gap: SPACING.smallGap },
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
