import { AppRulesStore } from '../features/notifications/app-rules-store';
import { PauseStore } from '../features/notifications/pause-store';
import { Emitter } from '../platform/emitter';
import type { DecisionEvent } from '../rules/alert-decision';
import { CALL_SETTINGS } from '../rules/call-settings';
import { FORWARDING_SETTINGS } from '../rules/forwarding-settings';
import type { CoreServices } from './core-services';
import type { ProfileServices } from './profile-services';

export type NotificationServices = ReturnType<typeof createNotificationServices>;

export function createNotificationServices(services: CoreServices & ProfileServices) {
  const { platform, database, scheduler } = services;
  const forwardingSettings = database.openValue(FORWARDING_SETTINGS);
  return {
    forwardingSettings,
    callSettings: database.openValue(CALL_SETTINGS),
    appRulesStore: new AppRulesStore(database, forwardingSettings),
    pauseStore: new PauseStore(database, scheduler, platform.clock),
    decisions: new Emitter<DecisionEvent>(),
  };
}
