import { expect, test } from '@playwright/test';

import { openDevPage } from './open-dev-page';

test('allowing a chat from History delivers its next message', async ({ page }) => {
  const { phone, band } = await openDevPage(page, 'history-filled');
  await phone.getByRole('button', { name: 'Weekend hike' }).first().click();
  await expect(phone.getByText('Group chats are muted')).toBeVisible();

  await phone.getByRole('button', { name: 'Allow this chat' }).click();
  await page.getByRole('textbox', { name: 'Message' }).fill('I have the stove');
  await page.getByRole('button', { name: 'Group chat' }).click();

  await expect(band).toContainText('I have the stove');
  await expect(phone.getByRole('button', { name: /Weekend hike.*Sent/ })).toBeVisible();
});
