import type { Page } from '@playwright/test';

/** Opens the page of `npm run dev`: the app in its iframe, beside the control panel. */
export async function openDevPage(page: Page, scenarioName?: string) {
  // Keeps a source edit from reloading the page halfway through.
  await page.routeWebSocket(/./, () => undefined);
  await page.goto(scenarioName ? `/?scenario=${scenarioName}` : '/');
  const band = page.getByRole('region', { name: 'Simulated band' });
  await band.waitFor();
  return { phone: page.frameLocator('iframe'), band };
}
