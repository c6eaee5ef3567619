import { expect, test } from '@playwright/test';

import { auditPage } from '../../dev/screenshots/audit-page';
import {
  collectConsoleProblems,
  listScenarioNames,
  openScenario,
  switchScenario,
} from '../../dev/screenshots/open-scenario';

// Scenario names are known only in the browser, so each test takes a share of them.
const SHARD_COUNT = 8;
const LAYOUT_DELAY_MS = 350;

test.use({ viewport: { width: 360, height: 780 } });

for (let shardIndex = 0; shardIndex < SHARD_COUNT; shardIndex += 1) {
  test(`scenarios of shard ${shardIndex} are accessible and log nothing`, async ({
    page,
    baseURL,
  }) => {
    test.setTimeout(20 * 60_000);
    const colorScheme = shardIndex % 2 === 0 ? 'light' : 'dark';
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    const consoleProblems = collectConsoleProblems(page);
    await openScenario(page, baseURL, null);
    const names = await listScenarioNames(page);

    for (const name of names.filter((_, index) => index % SHARD_COUNT === shardIndex)) {
      await test.step(name, () => switchScenario(page, name));
      await page.waitForTimeout(LAYOUT_DELAY_MS);

      expect.soft([...(await auditPage(page)), ...consoleProblems.splice(0)], name).toEqual([]);
    }
  });
}
