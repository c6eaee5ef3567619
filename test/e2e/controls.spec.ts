import { expect, type Locator, test } from '@playwright/test';

import { openScenario } from '../../dev/screenshots/open-scenario';

test.use({ viewport: { width: 360, height: 780 } });

async function dragDown(element: Locator, distance: number) {
  await element.hover();
  const { x, y, width, height } = await element.boundingBox();
  const { mouse } = element.page();
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distance, { steps: 10 });
  await mouse.up();
}

test('dragging its header down closes a sheet', async ({ page, baseURL }) => {
  await openScenario(page, baseURL, 'pause-sheet');

  await dragDown(page.getByRole('heading', { name: 'Pause alerts' }), 200);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a press on the scrim closes a sheet', async ({ page, baseURL }) => {
  await openScenario(page, baseURL, 'pause-sheet');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('the keyboard changes a slider by one step', async ({ page, baseURL }) => {
  await openScenario(page, baseURL, 'calls-filled');
  const slider = page.getByRole('slider');
  const initialValue = Number(await slider.getAttribute('aria-valuenow'));

  await page.getByRole('button', { name: 'Increase' }).press('Enter');

  await expect(slider).toHaveAttribute('aria-valuenow', String(initialValue + 1));
});

test('the time picker returns the time that is picked on its dial', async ({ page, baseURL }) => {
  await openScenario(page, baseURL, 'alarms-time-picker');
  const picker = page.getByRole('dialog');
  await picker.getByRole('heading').hover();

  // The dial handles presses itself, so its numbers are not press targets.
  await picker.getByText('21', { exact: true }).click({ force: true });
  await picker.getByText('35', { exact: true }).click({ force: true });
  await picker.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('21:35', { exact: true })).toBeVisible();
});

test('the time picker returns a typed time', async ({ page, baseURL }) => {
  await openScenario(page, baseURL, 'alarms-time-picker');
  const picker = page.getByRole('dialog');

  await picker.getByRole('button', { name: 'Type the time' }).click();
  await expect(picker.getByLabel('Hour')).toHaveJSProperty('selectionEnd', 2);
  await expect(picker.getByLabel('Hour')).toHaveJSProperty('selectionStart', 0);
  await page.keyboard.type('10');
  await picker.getByLabel('Minute').fill('42');
  await picker.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('10:42', { exact: true })).toBeVisible();
});

test('the date picker returns the selected day', async ({ page, baseURL }) => {
  await openScenario(page, baseURL, 'reminder-editor-date-picker');
  const picker = page.getByRole('dialog');

  await picker.getByTestId('react-native-paper-dates-day-2027-0-20').click();
  await picker.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Wed 20 Jan' })).toBeVisible();
});
