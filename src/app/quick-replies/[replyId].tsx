import { useLocalSearchParams } from 'expo-router';

import { ReplyEditorScreen } from '../../features/quick-replies/reply-editor-screen';
import { useServices } from '../../services/services-context';

export default function ReplyEditorRoute() {
  const { replyId } = useLocalSearchParams<{ replyId: string }>();
  return <ReplyEditorScreen key={replyId} {...useServices()} replyId={replyId} />;
}
