import '../dev-window';

import type { Page } from '@playwright/test';

const LOAD_TIMEOUT_MS = 240_000;

/** Opens the app without the control panel and with the clock paused. */
export async function openScenario(
  page: Page,
  baseUrl: string,
  name: string | null,
): Promise<void> {
  const parameters = new URLSearchParams({ panel: 'off', clock: 'paused' });
  if (name !== null) parameters.set('scenario', name);
  // Keeps a source edit from reloading the page halfway through.
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(`${baseUrl}/?${parameters.toString()}`, { timeout: LOAD_TIMEOUT_MS });
  if (!(await page.evaluate(() => '__BUNDLE_START_TIME__' in window))) {
    throw new Error('The bundle did not build; the dev server prints the cause');
  }
  await page.waitForFunction(() => Boolean(window.appHarness ?? window.startupError), null, {
    timeout: LOAD_TIMEOUT_MS / 4,
  });
  const startupError = await page.evaluate(() => window.startupError);
  if (startupError) throw new Error(startupError);
}

export function listScenarioNames(page: Page): Promise<string[]> {
  return page.evaluate(() => window.scenarioNames ?? []);
}

/** Reuses the loaded page, since loading the bundle costs more than most scenarios do. */
export async function switchScenario(page: Page, name: string): Promise<void> {
  await page.evaluate((scenarioName) => window.loadScenario?.(scenarioName), name);
}

// React Native for Web prints these for props that third-party libraries pass.
const LIBRARY_WARNING =
  /pointerEvents is deprecated|"shadow\*" style|useNativeDriver|Reduced motion/;

// The `route-render-error` scenario throws this on purpose.
const SIMULATED_ERROR = /Simulated render error/;

/** Returns a list that fills with the page's errors and warnings. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    const isExpected = LIBRARY_WARNING.test(message.text()) || SIMULATED_ERROR.test(message.text());
    if (isProblem && !isExpected) problems.push(message.text());
  });
  return problems;
}
