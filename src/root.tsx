import { ExpoRoot } from 'expo-router';

import { AppProviders } from './app-providers';
import type { Services } from './services/create-services';
import { useAppFonts } from './ui/use-app-fonts';

const routes = require.context('./app', true, /\.tsx$/);

interface AppProps {
  services: Services;
  /** The first route. By default it comes from the link that opened the app. */
  initialUrl?: URL;
}

export function App({ services, initialUrl }: AppProps) {
  const areFontsReady = useAppFonts();
  if (!areFontsReady) return null;

  return (
    <AppProviders services={services}>
      <ExpoRoot context={routes} location={initialUrl} />
    </AppProviders>
  );
}
