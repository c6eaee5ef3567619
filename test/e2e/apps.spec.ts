import { expect, test } from '@playwright/test';

import { openDevPage } from './open-dev-page';

test('a tapped rhythm becomes the vibration of the rule', async ({ page }) => {
  const { phone } = await openDevPage(page, 'app-rule-recorder');
  const pad = phone.getByRole('button', { name: 'Tap or hold' });

  await pad.click();
  await pad.click({ delay: 400 });
  await expect(pad).toContainText('Buzzes: 2 of 10');
  await phone.getByRole('button', { name: 'Use this rhythm' }).click();

  await expect(phone.getByRole('radio', { name: 'Tap out' })).toBeChecked();
});

test('one switch among 500 apps renders one row', async ({ page }) => {
  const { phone } = await openDevPage(page, 'apps-very-long');
  const appSwitch = phone.getByRole('switch', { name: 'App 101 on your band' });
  await expect(phone.getByText('App 107')).toBeVisible();
  // Each render of a row reads its rule. Rows after App 107 may still be mounting.
  const readPackageIds = await appSwitch.evaluateHandle(() => {
    const { appRulesStore } = window.appHarness.services;
    const getRule = appRulesStore.getRule.bind(appRulesStore);
    const packageIds = new Set();
    appRulesStore.getRule = (packageId) => {
      if (packageId < 'com.example.app108') packageIds.add(packageId);
      return getRule(packageId);
    };
    return packageIds;
  });

  await appSwitch.click();

  await expect(appSwitch).not.toBeChecked();
  expect(await readPackageIds.evaluate((ids) => [...ids])).toEqual(['com.example.app101']);
});
