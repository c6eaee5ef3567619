import type { PlatformAdapters } from '../platform/platform-adapters';
import { createCoreServices } from './core-services';
import { createHistoryServices } from './history-services';
import { createNotificationServices } from './notification-services';
import { createProfileServices } from './profile-services';
import { createRemoteServices } from './remote-services';
import { createScheduleServices } from './schedule-services';
import { createSettingsServices } from './settings-services';
import { createSetupServices } from './setup-services';
import { createToolServices } from './tool-services';
import { createUploadServices } from './upload-services';
import { createWidgetServices } from './widget-services';

export type Services = ReturnType<typeof createServices>;

/** The whole app except its screens. It needs no Activity, React tree or JavaScript timer. */
export function createServices(platform: PlatformAdapters) {
  const core = createCoreServices(platform);
  const profile = createProfileServices(core);
  const notification = createNotificationServices({ ...core, ...profile });
  const history = createHistoryServices({ ...core, ...notification });
  const schedule = createScheduleServices(core);
  const setup = createSetupServices({ ...core, ...schedule });
  const upload = createUploadServices(core);
  const tool = createToolServices({ ...core, ...schedule, ...upload });
  const remote = createRemoteServices({
    ...core,
    ...profile,
    ...notification,
    ...schedule,
    ...tool,
  });
  const widget = createWidgetServices({ ...core, ...schedule, ...tool });
  const settings = createSettingsServices({ ...core, ...notification });

  core.reconciler.start();
  platform.backgroundRuntime.startEventDelivery();

  return {
    ...core,
    ...profile,
    ...notification,
    ...history,
    ...setup,
    ...schedule,
    ...upload,
    ...tool,
    ...remote,
    ...widget,
    ...settings,
  };
}
