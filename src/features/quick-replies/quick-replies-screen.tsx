import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { ReorderableRows } from '../../ui/reorderable-rows';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { useSnackbar } from '../../ui/snackbar';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { MAX_REPLY_COUNT, type QuickRepliesStore } from './quick-replies-store';
import { RepliesOverview } from './replies-overview';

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
  const { replies, isFull } = quickRepliesStore;
  const countText = t('quickReplies.countOfMax', { value: replies.length, max: MAX_REPLY_COUNT });

  const addReply = () => {
    if (isFull) showSnackbar(t('quickReplies.limitReached', { max: MAX_REPLY_COUNT }));
    else router.push('/quick-replies/new');
  };
  const header = (
    <>
      <PermissionBanner permissionsStore={permissionsStore} permissionName="notificationAccess" />
      <RepliesOverview {...props} />
      {replies.length > 0 && (
        <SectionHeader
          title={t('quickReplies.listTitle')}
          status={{ label: countText, tone: isFull ? 'amber' : 'neutral' }}
        />
      )}
    </>
  );

  return (
    <Screen
      title={t('navigation.quickReplies')}
      navigation="menu"
      isScrollable={false}
      floatingAction={{ label: t('quickReplies.add'), onPress: addReply }}
    >
      <ReorderableRows
        items={replies}
        getRowProps={({ id, text }) => ({
          title: text,
          onPress: () =>
            router.push({ pathname: '/quick-replies/[replyId]', params: { replyId: id } }),
        })}
        onMove={(fromIndex, toIndex) => quickRepliesStore.moveReply(fromIndex, toIndex)}
        header={header}
        emptyState={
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
