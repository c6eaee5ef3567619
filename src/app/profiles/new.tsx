import { ProfileEditorScreen } from '../../features/profiles/profile-editor-screen';
import { useServices } from '../../services/services-context';

export default function NewProfileRoute() {
  return <ProfileEditorScreen {...useServices()} profileId={null} />;
}
