import { expect, test } from '@playwright/test';

import { openDevPage } from './open-dev-page';

test("an article's button returns to the screen that opened the article", async ({ page }) => {
  const { phone } = await openDevPage(page, 'settings-filled');
  await phone.getByRole('button', { name: 'Your privacy' }).click();

  await phone.getByRole('button', { name: 'Settings', exact: true }).click();

  await expect(phone.getByRole('heading', { name: 'Theme' })).toBeVisible();
  // Unlike getByRole, getByText also finds a hidden copy lower in the stack.
  await expect(phone.getByText('Theme', { exact: true })).toHaveCount(1);
});

test("an article's button opens another screen of the drawer", async ({ page }) => {
  const { phone } = await openDevPage(page, 'help-filled');
  await phone.getByRole('button', { name: 'Your privacy' }).click();

  await phone.getByRole('button', { name: 'Settings', exact: true }).click();

  await expect(phone.getByRole('heading', { name: 'Theme' })).toBeVisible();
});
