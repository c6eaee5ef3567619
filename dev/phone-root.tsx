import { registerRootComponent } from 'expo';
import { autorun, observable, runInAction } from 'mobx';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { App } from '../src/root';
import type { AppHarness } from './app-harness';
import { waitForRender } from './scenarios/perform-step';

// Android aligns text by the layout's direction; a browser does so by each text's own script.
const RIGHT_TO_LEFT_CSS = '[dir=rtl] [dir=auto]:not([class*=r-textAlign]) { text-align: right; }';

// Rendering ExpoRoot again remounts every screen, so a change of direction reuses `element`.
const renderedApp = observable.box<{ harness: AppHarness; element: ReactNode } | null>(null, {
  deep: false,
});

function getDirection(): 'rtl' | 'ltr' {
  return renderedApp.get()?.harness.platform.layoutDirection.isRightToLeft ? 'rtl' : 'ltr';
}

const PhoneRoot = observer(function PhoneRoot() {
  const directionProps = { dir: getDirection() };
  return (
    <View style={{ flex: 1 }} {...directionProps}>
      {renderedApp.get()?.element}
    </View>
  );
});

export function registerPhoneRoot(): void {
  document.head.insertAdjacentHTML('beforeend', `<style>${RIGHT_TO_LEFT_CSS}</style>`);
  // A browser renders a Modal outside the root view.
  autorun(() => document.body.setAttribute('dir', getDirection()));
  registerRootComponent(PhoneRoot);
}

function isScreenRendered(): boolean {
  return document.querySelector('#root [role=heading], #root button') !== null;
}

export async function clearPhone(): Promise<void> {
  runInAction(() => renderedApp.set(null));
  while (isScreenRendered()) await waitForRender();
}

/** Renders the app at the page's current address. */
export async function renderPhone(harness: AppHarness): Promise<void> {
  const element = <App services={harness.services} initialUrl={new URL(location.href)} />;
  runInAction(() => renderedApp.set({ harness, element }));
  while (!isScreenRendered()) await waitForRender();
}
