import { useLocalSearchParams } from 'expo-router';

import { CallEditorScreen } from '../../features/calls/call-editor-screen';
import { useServices } from '../../services/services-context';

export default function CallEditorRoute() {
  const { callType } = useLocalSearchParams<{ callType: string }>();
  return <CallEditorScreen {...useServices()} callTypeName={callType} />;
}
