import { useLocalSearchParams } from 'expo-router';

import { ProfileEditorScreen } from '../../features/profiles/profile-editor-screen';
import { useServices } from '../../services/services-context';

export default function ProfileRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ProfileEditorScreen key={id} {...useServices()} profileId={id} />;
}
