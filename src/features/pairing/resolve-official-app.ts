import type { BandModel } from '../../band/band-models';
import {
  findInstalledOfficialApp,
  OFFICIAL_APPS,
  type OfficialApp,
} from '../../band/official-apps';
import type { InstalledApps } from '../../platform/installed-apps';

/** One entry per official app of `model`: its installed edition, or else its first. */
export function listOfficialApps(model: BandModel, installedApps: InstalledApps): OfficialApp[] {
  return model.officialAppIds.flatMap((id) => {
    const editions = OFFICIAL_APPS.filter((app) => app.id === id);
    return editions.find((app) => installedApps.isAppInstalled(app.packageId)) ?? editions[0] ?? [];
  });
}

/** The installed official app of `model`, or else the one to install. */
export function resolveOfficialApp(model: BandModel, installedApps: InstalledApps): OfficialApp {
  const app =
    findInstalledOfficialApp(model, installedApps) ?? listOfficialApps(model, installedApps)[0];
  if (!app) throw new Error(`Model has no official app: modelId=${model.id}`);
  return app;
}
