import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { LinearTransition } from 'react-native-reanimated';
import ReorderableList, { useReorderableDrag } from 'react-native-reorderable-list';

import { useHaptics } from './haptics-context';
import { Icon } from './icon';
import { Row, RowGroupItem } from './row';
import { LIST_CONTENT_STYLE } from './screen';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, RADII, SPACING, useTheme } from './theme';
import { Touchable } from './touchable';

// Just after a row's long press. Without a delay, the list's pan gesture blocks scrolling.
const DRAG_DELAY_MS = 520;
const ROW_TRANSITION = LinearTransition.duration(MOTION_DURATION_MS);

type ItemRowProps = Omit<ComponentProps<typeof Row>, 'control' | 'onLongPress'> & {
  onPress: () => void;
};

interface ReorderableRowsProps<Item> {
  items: Item[];
  getRowProps: (item: Item) => ItemRowProps;
  /** A screen reader's action on the first or last row passes a `toIndex` that is out of range. */
  onMove: (fromIndex: number, toIndex: number) => void;
  header: ReactNode;
  emptyState: ReactElement;
  /** Ends the group of a list that has items, and cannot be moved. */
  fixedLastRow?: ReactElement;
}

/** The content of a Screen that does not scroll itself: a header, then rows in the owner's order. */
export function ReorderableRows<Item extends { id: string }>(props: ReorderableRowsProps<Item>) {
  const { items, getRowProps, onMove, fixedLastRow } = props;
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS));
  const footer = fixedLastRow && (
    <RowGroupItem isFirst={false} isLast>
      {fixedLastRow}
    </RowGroupItem>
  );

  return (
    <ReorderableList
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) => (
        <RowGroupItem isFirst={index === 0} isLast={!fixedLastRow && index === items.length - 1}>
          <DraggableRow
            {...getRowProps(item)}
            onMoveBy={(offset) => onMove(index, index + offset)}
          />
        </RowGroupItem>
      )}
      onReorder={({ from, to }) => onMove(from, to)}
      itemLayoutAnimation={ROW_TRANSITION}
      panGesture={panGesture}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{props.header}</View>}
      ListEmptyComponent={props.emptyState}
      ListFooterComponent={items.length > 0 ? footer : null}
    />
  );
}

/** A long press starts a drag. A screen reader moves the row through the handle's actions. */
function DraggableRow(props: ItemRowProps & { onMoveBy: (offset: number) => void }) {
  const { onMoveBy, ...rowProps } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const haptics = useHaptics();
  const dragRow = useReorderableDrag();
  const startDrag = () => {
    haptics.playFeedback('selection');
    dragRow();
  };

  const handle = (
    <Touchable
      aria-label={t('common.reorder', { text: rowProps.title })}
      accessibilityActions={[
        { name: 'moveUp', label: t('common.moveUp') },
        { name: 'moveDown', label: t('common.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMoveBy(nativeEvent.actionName === 'moveUp' ? -1 : 1)
      }
      onPress={() => rowProps.onPress()}
      onLongPress={startDrag}
      style={styles.handle}
    >
      <Icon name="drag-horizontal-variant" color={colors.mutedText} />
    </Touchable>
  );

  return <Row {...rowProps} onLongPress={startDrag} control={handle} />;
}

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1 },
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginEnd: -SPACING.smallGap,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
