import './dev-window';

import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import { autorun } from 'mobx';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';

import { App } from '../src/root';
import { AppHarness } from './app-harness';
import { createFakePlatform } from './fake-platform/create-fake-platform';
import { simulateFontScale } from './font-scale';
import { setUpSampleFiles } from './samples/picker-samples';
import { addSampleContent } from './samples/sample-content';
import { ALL_SCENARIOS } from './scenarios/all-scenarios';
import { performStep, waitForRender } from './scenarios/perform-step';
import type { Scenario } from './scenarios/scenario';

const CLOCK_TICK_MS = 100;

// Android aligns text by the layout's direction; a browser does so by each text's own script.
const RIGHT_TO_LEFT_CSS = ':where([dir=rtl] [dir=auto]) { direction: rtl; }';

function flushTasks(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve();
    port2.postMessage(null);
  });
}

function findScenario(name: string | null): Scenario | undefined {
  const scenario = ALL_SCENARIOS.find((candidate) => candidate.name === name);
  if (name !== null && !scenario) throw new Error(`Unknown scenario: name=${name}`);
  return scenario;
}

async function runClockInRealTime(harness: AppHarness): Promise<never> {
  for (;;) {
    const startMs = Date.now();
    await new Promise((resolve) => setTimeout(resolve, CLOCK_TICK_MS));
    await harness.advanceClock(Date.now() - startMs);
  }
}

async function renderApp({ platform, services }: AppHarness): Promise<void> {
  document.head.insertAdjacentHTML('beforeend', `<style>${RIGHT_TO_LEFT_CSS}</style>`);
  // Rendering ExpoRoot again remounts every screen, so a change of direction reuses this element.
  const app = <App services={services} initialUrl={new URL(location.href)} />;
  const getDirection = () => (platform.layoutDirection.isRightToLeft ? 'rtl' : 'ltr');
  // A browser renders a Modal outside the root view.
  autorun(() => document.body.setAttribute('dir', getDirection()));
  registerRootComponent(
    observer(function Phone() {
      const directionProps = { dir: getDirection() };
      return (
        <View style={{ flex: 1 }} {...directionProps}>
          {app}
        </View>
      );
    }),
  );
  while (!document.querySelector('#root [role=heading], #root button')) await waitForRender();
}

/** Runs the app on fakes. Parameters: `scenario`, `language`, `fontScale` and `clock=paused`. */
export async function startPhone(parameters: URLSearchParams): Promise<void> {
  window.scenarioNames = ALL_SCENARIOS.map(({ name }) => name);
  window.simulateFontScale = simulateFontScale;
  if (parameters.has('fontScale')) simulateFontScale(Number(parameters.get('fontScale')));
  const scenario = findScenario(parameters.get('scenario'));
  const platform = createFakePlatform({ ...scenario, flushTasks, httpAdapter: 'xhr' });
  const languageTag = parameters.get('language');
  if (languageTag) platform.phoneInfo.localeSettings.languageTags = [languageTag];
  if (!scenario) platform.permissions.grantedNames.clear();
  platform.activityLauncher.isForeground = true;
  platform.activityLauncher.routeRequests.subscribe((routePath) => router.navigate(routePath));
  addSampleContent(platform);

  const harness = new AppHarness(platform);
  await scenario?.setUp?.(harness);
  setUpSampleFiles(harness);
  await harness.advanceClock();
  const route = typeof scenario?.route === 'function' ? scenario.route(harness) : scenario?.route;
  history.replaceState(null, '', route ?? '/');
  await renderApp(harness);
  await harness.advanceClock();
  for (const step of scenario?.getSteps?.(harness.services.localization.t, harness) ?? []) {
    await performStep(step, harness);
  }

  window.appHarness = harness;
  if (parameters.get('clock') !== 'paused') await runClockInRealTime(harness);
}
