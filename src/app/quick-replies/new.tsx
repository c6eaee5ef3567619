import { ReplyEditorScreen } from '../../features/quick-replies/reply-editor-screen';
import { useServices } from '../../services/services-context';

export default function NewReplyRoute() {
  return <ReplyEditorScreen {...useServices()} replyId={null} />;
}
