import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { BandConnection } from '../../band/band-connection';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { DiscardGuard } from '../../ui/discard-guard';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { IconButton } from '../../ui/icon-button';
import { createSchemaResolver } from '../../ui/schema-resolver';
import { Screen } from '../../ui/screen';
import { useSnackbar } from '../../ui/snackbar';
import { Stepper } from '../../ui/stepper';
import { TextField } from '../../ui/text-field';
import {
  MAX_REPLY_COUNT,
  MAX_REPLY_LENGTH,
  type QuickRepliesStore,
  type QuickReply,
  replyTextSchema,
} from './quick-replies-store';
import { ReplyPreviewCard } from './reply-preview-card';

const replyFormSchema = z.object({ text: replyTextSchema, index: z.int() });

interface ReplyEditorScreenProps {
  bandConnection: BandConnection;
  quickRepliesStore: QuickRepliesStore;
  /** Null adds a reply. */
  replyId: string | null;
}

export function ReplyEditorScreen(props: ReplyEditorScreenProps) {
  const { quickRepliesStore, replyId } = props;
  const { t } = useTranslation();
  const router = useRouter();
  // The list as it was at opening, so that saving or deleting does not change the leaving screen.
  const [replies] = useState(() => quickRepliesStore.replies);
  const reply = replies.find(({ id }) => id === replyId);
  const canAddReply = replyId === null && replies.length < MAX_REPLY_COUNT;
  if (reply || canAddReply) return <ReplyForm {...props} replies={replies} reply={reply} />;

  const showReplies = () => router.dismissTo('/quick-replies');
  const limitText = t('quickReplies.limitReached', { max: MAX_REPLY_COUNT });
  return (
    <Screen title={t('navigation.quickReplies')}>
      <EmptyState
        illustration={<IconIllustration icon="message-alert-outline" tone="neutral" />}
        title={replyId === null ? limitText : t('quickReplies.editor.notFound')}
        action={{ label: t('quickReplies.editor.showReplies'), onPress: showReplies }}
      />
    </Screen>
  );
}

const ReplyForm = observer(function ReplyForm(
  props: ReplyEditorScreenProps & { replies: QuickReply[]; reply: QuickReply | undefined },
) {
  const { bandConnection, quickRepliesStore, replies, reply } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [isFinished, setIsFinished] = useState(false);
  const initialIndex = reply ? replies.indexOf(reply) : replies.length;
  const { control, handleSubmit, formState } = useForm({
    resolver: createSchemaResolver(replyFormSchema),
    defaultValues: { text: reply?.text ?? '', index: initialIndex },
    mode: 'onChange',
  });
  const { value: text, onChange: setText } = useController({ control, name: 'text' }).field;
  const { value: index, onChange: setIndex } = useController({ control, name: 'index' }).field;
  const otherTexts = replies.filter((other) => other !== reply).map((other) => other.text);
  const lengths = { value: text.length, max: MAX_REPLY_LENGTH };
  const errorKey = formState.errors.text?.type === 'too_big' ? 'tooLongError' : 'emptyError';

  const saveReply = handleSubmit((values) => {
    if (isFinished) return;
    quickRepliesStore.saveReply({ id: reply?.id, text: values.text }, values.index);
    setIsFinished(true);
  });
  const deleteReply = (deletedReply: QuickReply) => {
    const restoreReply = () => {
      if (!quickRepliesStore.isFull) quickRepliesStore.saveReply(deletedReply, initialIndex);
    };
    quickRepliesStore.removeReply(deletedReply.id);
    showSnackbar(t('quickReplies.editor.deleted'), { onUndo: restoreReply });
    setIsFinished(true);
  };

  return (
    <Screen
      title={t(reply ? 'quickReplies.editor.editTitle' : 'quickReplies.editor.newTitle')}
      actions={
        reply && (
          <IconButton
            icon="delete-outline"
            label={t('common.delete')}
            onPress={() => deleteReply(reply)}
          />
        )
      }
      footer={<Button label={t('common.save')} icon="check" onPress={() => void saveReply()} />}
    >
      <ReplyPreviewCard
        model={bandConnection.model}
        text={text}
        index={index}
        otherTexts={otherTexts}
      />
      <Card>
        <TextField
          label={t('quickReplies.editor.text')}
          value={text}
          onChangeText={setText}
          autoFocus={!reply}
          enterKeyHint="done"
          onSubmitEditing={() => void saveReply()}
          helperText={t('quickReplies.countOfMax', lengths)}
          errorText={formState.errors.text && t(`quickReplies.editor.${errorKey}`, lengths)}
        />
      </Card>
      <Card
        title={t('quickReplies.editor.position')}
        accessory={
          <Stepper
            label={t('quickReplies.editor.position')}
            valueText={t('quickReplies.countOfMax', {
              value: index + 1,
              max: otherTexts.length + 1,
            })}
            value={index}
            min={0}
            max={otherTexts.length}
            onChange={setIndex}
          />
        }
      />
      <DiscardGuard hasUnsavedChanges={formState.isDirty} isFinished={isFinished} />
    </Screen>
  );
});
