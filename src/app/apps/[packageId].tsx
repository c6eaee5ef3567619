import { useLocalSearchParams } from 'expo-router';

import { AppRuleScreen } from '../../features/apps/app-rule-screen';
import { useServices } from '../../services/services-context';

export default function AppRuleRoute() {
  const { packageId } = useLocalSearchParams<{ packageId: string }>();
  return <AppRuleScreen {...useServices()} packageId={packageId} />;
}
