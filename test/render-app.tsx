import { act, renderRouter } from 'expo-router/testing-library';

import type { AppHarness } from '../dev/app-harness';
import { AppProviders } from '../src/app-providers';

/** Renders the real routes on the services of `context`. */
export async function renderApp(context: AppHarness, initialUrl = '/') {
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => <AppProviders services={context.services}>{children}</AppProviders>,
  });
  await advanceApp(context);
}

/** Advances the clock, and lets React render what changed. */
export async function advanceApp(context: AppHarness, durationMs = 0) {
  await act(() => context.advanceClock(durationMs));
}
