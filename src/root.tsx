import { ExpoRoot } from 'expo-router';

import { AppProviders } from './app-providers';
import type { Services } from './services/create-services';
import { useAppFonts } from './ui/use-app-fonts';

const routes = require.context('./app', true, /\.tsx$/);

export function App({ services }: { services: Services }) {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
