import { createTestPlatform } from '../../../test/create-test-context';
import { openOfficialApp } from './connection-fixes';

const MI_FITNESS = { packageId: 'com.xiaomi.wearable' };

test('openOfficialApp opens an installed app', () => {
  const platform = createTestPlatform();

  openOfficialApp(platform, MI_FITNESS);

  expect(platform.installedApps.openedPackageIds).toEqual(['com.xiaomi.wearable']);
});

test('openOfficialApp opens the store page of a missing app', () => {
  const platform = createTestPlatform();
  platform.installedApps.packageIds.clear();

  openOfficialApp(platform, MI_FITNESS);

  expect(platform.installedApps.openedUrls).toEqual([
    'https://play.google.com/store/apps/details?id=com.xiaomi.wearable',
  ]);
});
