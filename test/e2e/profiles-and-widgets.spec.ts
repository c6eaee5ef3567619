import { expect, test } from '@playwright/test';

import { openDevPage } from './open-dev-page';

const LONG_PRESS_MS = 900;

test("entering a profile's geofence activates it", async ({ page }) => {
  const { phone } = await openDevPage(page, 'profiles-filled');

  await page.getByRole('radio', { name: 'Location' }).click();
  await page.getByRole('switch', { name: 'At Gym' }).click();

  await expect(phone.getByRole('button', { name: /^Gym.*Active/ })).toBeVisible();
});

test('dragging a profile changes its priority', async ({ page }) => {
  const { phone } = await openDevPage(page, 'profiles-filled');
  const handles = phone.getByRole('button', { name: 'Reorder' });
  const topBox = await handles.first().boundingBox();

  await handles.last().hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(topBox.x + topBox.width / 2, topBox.y, { steps: 20 });
  await page.mouse.up();

  await expect(handles.first()).toHaveAccessibleName('Reorder: Work');
});

test("the widget's Timer shortcut starts the timer", async ({ page }) => {
  const { phone } = await openDevPage(page, 'tools-defaults');

  await page.getByRole('radio', { name: 'Widgets' }).click();
  await page.getByRole('button', { name: 'Timer' }).click();

  await expect(phone.getByText('Timer started at')).toBeVisible();
});
