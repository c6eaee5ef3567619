import './dev-window';

import { router } from 'expo-router';

import { AppHarness } from './app-harness';
import { createFakePlatform } from './fake-platform/create-fake-platform';
import { createFontScaleSetter } from './font-scale';
import { clearPhone, registerPhoneRoot, renderPhone } from './phone-root';
import { setUpSampleFiles } from './samples/picker-samples';
import { addSampleContent } from './samples/sample-content';
import { ALL_SCENARIOS } from './scenarios/all-scenarios';
import { performStep } from './scenarios/perform-step';
import type { Scenario } from './scenarios/scenario';

const CLOCK_TICK_MS = 100;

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

/** Replaces the running app with a fresh install, and performs the scenario on it. */
async function loadScenario(name: string | null, languageTag: string | null): Promise<AppHarness> {
  await clearPhone();
  const scenario = findScenario(name);
  const platform = createFakePlatform({ ...scenario, flushTasks, httpAdapter: 'xhr' });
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
  await renderPhone(harness);
  await harness.advanceClock();
  for (const step of scenario?.getSteps?.(harness.services.localization.t, harness) ?? []) {
    await performStep(step, harness);
  }

  window.appHarness = harness;
  return harness;
}

/** Runs the app on fakes. Parameters: `scenario`, `language`, `fontScale` and `clock=paused`. */
export async function startPhone(parameters: URLSearchParams): Promise<void> {
  const languageTag = parameters.get('language');
  window.scenarioNames = ALL_SCENARIOS.map(({ name }) => name);
  window.loadScenario = async (name) => {
    await loadScenario(name, languageTag);
  };
  window.simulateFontScale = createFontScaleSetter();
  window.simulateFontScale(Number(parameters.get('fontScale') ?? 1));
  registerPhoneRoot();

  const harness = await loadScenario(parameters.get('scenario'), languageTag);
  if (parameters.get('clock') !== 'paused') await runClockInRealTime(harness);
}
