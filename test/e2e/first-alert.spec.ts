import { expect, test } from '@playwright/test';

import { openDevPage } from './open-dev-page';

test('a fresh install pairs the simulated band and forwards a message to it', async ({ page }) => {
  const { phone, band } = await openDevPage(page);
  const pressButton = (name: string) => phone.getByRole('button', { name }).click();

  await test.step('onboarding', async () => {
    await pressButton('Get started');
    await pressButton('Continue');
    await pressButton('Run in the background');
    await pressButton('Notification access');
    await pressButton('Nearby devices');
    await pressButton('Show notifications');
    await pressButton('Continue');
    await expect(phone.getByRole('button', { name: 'Open power settings' })).toBeVisible();
    await pressButton('Continue');
  });

  await test.step('pairing', async () => {
    await pressButton('Mi Smart Band 5');
    await pressButton('Continue');
    await pressButton('Paste');
    await pressButton('Connect');
    await expect(phone.getByText('Band battery', { exact: true })).toBeVisible();
  });

  await page.getByRole('button', { name: 'Post message' }).click();

  await expect(band).toContainText("Maya · Lunch at one? I'll book it.");
  // A Mi Band 5 has no logo of this chat app, so it shows its speech bubble.
  await expect(band).toContainText('Icon: message');
  await expect(band).toContainText('Last vibration: 3 pulses');
});

test("the simulator's hints lead to an alert in two presses", async ({ page }) => {
  const { phone, band } = await openDevPage(page);

  await page.getByRole('button', { name: 'Skip the setup' }).click();
  await expect(phone.getByText('Band battery', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Send a message' }).click();

  await expect(band).toContainText('Maya');
});
