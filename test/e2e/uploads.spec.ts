import { expect, test } from '@playwright/test';

import { buildXiaomiWatchface } from '../../dev/band-simulator/xiaomi/sample-files';
import { openDevPage } from './open-dev-page';

test("the picker's default watchface installs with a progress ring", async ({ page }) => {
  const { phone } = await openDevPage(page, 'uploads-empty');

  await phone.getByRole('button', { name: 'Choose a file' }).click();
  await phone.getByRole('button', { name: 'Install', exact: true }).click();

  await expect(phone.getByRole('progressbar', { name: 'Installing a watchface' })).toBeVisible();
  await expect(phone.getByText('Watchface installed')).toBeVisible({ timeout: 30_000 });
});

test('a watchface from the computer installs after a confirmation', async ({ page }) => {
  const { phone } = await openDevPage(page, 'uploads-refused-unverified');
  const buffer = Buffer.from(buildXiaomiWatchface('smart-band-9'));
  await page.getByRole('radio', { name: 'Files' }).click();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'From this computer' }).click();
  await (await fileChooser).setFiles({ name: 'face.bin', mimeType: '', buffer });

  await phone.getByRole('button', { name: 'Choose another file' }).click();
  await phone.getByRole('button', { name: 'Install', exact: true }).click();
  await phone.getByRole('button', { name: 'Install anyway' }).click();

  await expect(phone.getByText('Watchface installed')).toBeVisible({ timeout: 30_000 });
});
