import { expect, test } from '@playwright/test';

import { auditPage } from '../../dev/screenshots/audit-page';
import {
  collectConsoleProblems,
  listScenarioNames,
  openScenario,
} from '../../dev/screenshots/open-scenario';

// Scenario names are known only in the browser, so each test takes a share of them.
const SHARD_COUNT = 12;
const LAYOUT_DELAY_MS = 350;

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
  test(`scenarios of shard ${shardIndex} are accessible and log nothing`, async ({
    browser,
    baseURL,
  }) => {
    test.setTimeout(20 * 60_000);
    const names = await listScenarioNames(browser, baseURL);

    for (const name of names.filter((_, index) => index % SHARD_COUNT === shardIndex)) {
      const page = await browser.newPage({
        viewport: { width: 360, height: 780 },
        colorScheme: shardIndex % 2 === 0 ? 'light' : 'dark',
        reducedMotion: 'reduce',
      });
      const consoleProblems = collectConsoleProblems(page);
      await test.step(name, () => openScenario(page, baseURL, name));
      await page.waitForTimeout(LAYOUT_DELAY_MS);

      expect.soft([...(await auditPage(page)), ...consoleProblems], name).toEqual([]);
      await page.close();
    }
  });
}
