import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';

import type { BandConnection } from '../../band/band-connection';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { LIST_CONTENT_STYLE, Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { useSnackbar } from '../../ui/snackbar';
import { SPACING } from '../../ui/theme';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { MAX_REPLY_COUNT, type QuickRepliesStore } from './quick-replies-store';
import { RepliesOverview } from './replies-overview';
import { ReplyRow } from './reply-row';

// Just after a row's long press. Without a delay, the list's pan gesture blocks scrolling.
const DRAG_DELAY_MS = 520;

interface QuickRepliesScreenProps {
  bandConnection: BandConnection;
  permissionsStore: PermissionsStore;
  quickRepliesStore: QuickRepliesStore;
}

export const QuickRepliesScreen = observer(function QuickRepliesScreen(
  props: QuickRepliesScreenProps,
) {
  const { permissionsStore, quickRepliesStore } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const showSnackbar = useSnackbar();
  const [panGesture] = useState(() => Gesture.Pan().activateAfterLongPress(DRAG_DELAY_MS));
  const { replies, isFull } = quickRepliesStore;
  const countText = t('quickReplies.countOfMax', { value: replies.length, max: MAX_REPLY_COUNT });

  const addReply = () => {
    if (isFull) showSnackbar(t('quickReplies.limitReached', { max: MAX_REPLY_COUNT }));
    else router.push('/quick-replies/new');
  };
  const header = (
    <View style={styles.header}>
      <PermissionBanner permissionsStore={permissionsStore} permissionName="notificationAccess" />
      <RepliesOverview {...props} />
      {replies.length > 0 && (
        <SectionHeader
          title={t('quickReplies.listTitle')}
          status={{ label: countText, tone: isFull ? 'amber' : 'neutral' }}
        />
      )}
    </View>
  );

  return (
    <Screen
      title={t('navigation.quickReplies')}
      navigation="menu"
      isScrollable={false}
      floatingAction={{ label: t('quickReplies.add'), onPress: addReply }}
    >
      <ReorderableList
        data={replies}
        keyExtractor={(reply) => reply.id}
        renderItem={({ item, index }) => (
          <ReplyRow
            reply={item}
            index={index}
            replyCount={replies.length}
            onMove={(toIndex) => quickRepliesStore.moveReply(index, toIndex)}
          />
        )}
        onReorder={({ from, to }) => quickRepliesStore.moveReply(from, to)}
        panGesture={panGesture}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            illustration={<IconIllustration icon="message-reply-text-outline" />}
            title={t('quickReplies.empty.title')}
            message={t('quickReplies.empty.message')}
          />
        }
      />
    </Screen>
  );
});

const styles = StyleSheet.create({
  content: { ...LIST_CONTENT_STYLE, flexGrow: 1 },
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
