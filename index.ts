import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createAndroidPlatform } from './src/platform/android/create-android-platform';
import type * as RootModule from './src/root';
import { createServices } from './src/services/create-services';

const services = createServices(createAndroidPlatform());

// Most starts have no Activity, so the screens are evaluated only when one renders this.
// expo-splash-screen hides the splash screen by itself when the first view appears.
function Root() {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Evaluates on first render.
  const { App } = require('./src/root') as typeof RootModule;
  return createElement(App, { services });
}

registerRootComponent(Root);
