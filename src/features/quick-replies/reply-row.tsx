import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { useHaptics } from '../../ui/haptics-context';
import { Icon } from '../../ui/icon';
import { Row, RowGroupItem } from '../../ui/row';
import { MIN_TOUCH_SIZE, RADII, SPACING, useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { QuickReply } from './quick-replies-store';

interface ReplyRowProps {
  reply: QuickReply;
  index: number;
  replyCount: number;
  onMove: (toIndex: number) => void;
}

/** A long press starts a drag. A screen reader moves the row through the handle's actions. */
export function ReplyRow({ reply, index, replyCount, onMove }: ReplyRowProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const router = useRouter();
  const haptics = useHaptics();
  const dragRow = useReorderableDrag();
  const openEditor = () =>
    router.push({ pathname: '/quick-replies/[replyId]', params: { replyId: reply.id } });
  const startDrag = () => {
    haptics.playFeedback('selection');
    dragRow();
  };

  const handle = (
    <Touchable
      aria-label={t('quickReplies.reorder', { text: reply.text })}
      accessibilityActions={[
        { name: 'moveUp', label: t('quickReplies.moveUp') },
        { name: 'moveDown', label: t('quickReplies.moveDown') },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        onMove(nativeEvent.actionName === 'moveUp' ? index - 1 : index + 1)
      }
      onPress={openEditor}
      onLongPress={startDrag}
      style={styles.handle}
    >
      <Icon name="drag-horizontal-variant" color={colors.mutedText} />
    </Touchable>
  );

  return (
    <RowGroupItem isFirst={index === 0} isLast={index === replyCount - 1}>
      <Row title={reply.text} onPress={openEditor} onLongPress={startDrag} control={handle} />
    </RowGroupItem>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginEnd: -SPACING.smallGap,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
