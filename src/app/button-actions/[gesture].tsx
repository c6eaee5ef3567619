import { useLocalSearchParams } from 'expo-router';

import { BindingEditorScreen } from '../../features/button-actions/binding-editor-screen';
import { useServices } from '../../services/services-context';

export default function BindingEditorRoute() {
  const { gesture } = useLocalSearchParams<{ gesture: string }>();
  return <BindingEditorScreen key={gesture} {...useServices()} gestureName={gesture} />;
}
