import type { InstalledApps } from '../platform/installed-apps';
import type { BandModel, OfficialAppId } from './band-models';

export interface OfficialApp {
  id: OfficialAppId;
  displayName: string;
  packageId: string;
}

export const OFFICIAL_APPS: readonly OfficialApp[] = [
  { id: 'zepp-life', displayName: 'Zepp Life', packageId: 'com.xiaomi.hm.health' },
  { id: 'zepp', displayName: 'Zepp', packageId: 'com.huami.watch.hmwatchmanager' },
  { id: 'mi-fitness', displayName: 'Mi Fitness', packageId: 'com.xiaomi.wearable' },
  // The edition for mainland China.
  { id: 'mi-fitness', displayName: 'Mi Fitness', packageId: 'com.mi.health' },
];

export function findInstalledOfficialApp(
  model: BandModel,
  installedApps: Pick<InstalledApps, 'isAppInstalled'>,
): OfficialApp | undefined {
  return OFFICIAL_APPS.find(
    (app) => model.officialAppIds.includes(app.id) && installedApps.isAppInstalled(app.packageId),
  );
}
