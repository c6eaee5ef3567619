import { expect, test } from '@playwright/test';

import { openDevPage } from './open-dev-page';

async function startCall(page) {
  await page.getByRole('radio', { name: 'Calls' }).click();
  await page.getByRole('button', { name: 'Mum calls' }).click();
}

test('a call rings on the band until it is rejected there', async ({ page }) => {
  const { band } = await openDevPage(page, 'calls-filled');
  await startCall(page);
  await expect(band).toContainText('Mum');

  await band.getByRole('button', { name: 'Reject' }).click();

  await expect(band).toContainText('Showing the time');
  await expect(page.getByRole('heading', { name: 'Call the phone' })).toBeVisible();
});

test('a call shows the text that was set for incoming calls', async ({ page }) => {
  const { phone, band } = await openDevPage(page, 'calls-filled');
  await phone.getByRole('button', { name: 'Incoming calls' }).click();
  await phone.getByRole('textbox', { name: 'Text' }).fill('{title} is calling');

  await startCall(page);

  await expect(band).toContainText('Mum is calling');
});

test('a reply that is written on the phone can be sent from the band', async ({ page }) => {
  const { phone, band } = await openDevPage(page, 'quick-replies-filled');
  await phone.getByRole('button', { name: 'Add reply' }).click();
  await phone.getByRole('textbox', { name: 'Reply' }).fill('See you at one');
  await phone.getByRole('button', { name: 'Save' }).click();

  await page.getByRole('button', { name: 'Post message' }).click();
  await band.getByRole('button', { name: 'Reply: See you at one' }).click();

  await page.getByRole('radio', { name: 'Calls' }).click();
  await expect(page.getByText('Reply sent: See you at one')).toBeVisible();
});

test('dragging a reply changes the order of the list', async ({ page }) => {
  const LONG_PRESS_MS = 1_000;
  const { phone } = await openDevPage(page, 'quick-replies-filled');
  const handles = phone.getByRole('button', { name: /^Reorder/ });
  await handles.first().hover();
  const { x, y, width, height } = await handles.nth(1).boundingBox();

  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(x + width / 2, y + height, { steps: 15 });
  await page.mouse.up();

  await expect(handles.first()).toHaveAccessibleName('Reorder: Yes');
});

test('a test call rings on the band and then ends', async ({ page }) => {
  const { phone, band } = await openDevPage(page, 'call-editor-incoming');

  await phone.getByRole('button', { name: 'Send a test' }).click();

  await expect(band.getByRole('button', { name: 'Reject' })).toBeVisible();
  await expect(band).toContainText('Showing the time');
});
