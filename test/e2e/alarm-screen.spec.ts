import { expect, test } from '@playwright/test';

import { openDevPage } from './open-dev-page';

test("a phone alarm rings on the band's alarm screen until it is stopped", async ({ page }) => {
  const { phone, band } = await openDevPage(page, 'tools-alarm-screen-off');
  await phone.getByRole('switch', { name: 'Alarm screen' }).click();
  await page.getByRole('button', { name: 'Phone alarm' }).click();
  await expect(band).toContainText('Alarm screen · Alarm');

  await page.getByRole('button', { name: 'Swipe away Alarm' }).click();

  await expect(band).toContainText('Showing the time');
});
