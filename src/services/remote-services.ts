import { startAutomationEvents } from '../features/automation/automation-events';
import { AutomationStore } from '../features/automation/automation-store';
import { CommandStore } from '../features/automation/command-store';
import { ActionAlerts } from '../features/button-actions/action-alerts';
import { ActionPermissionsStore } from '../features/button-actions/action-permissions-store';
import { ActionRunner } from '../features/button-actions/action-runner';
import { BindingStore } from '../features/button-actions/binding-store';
import { GestureRecognizer } from '../features/button-actions/gesture-recognizer';
import { GestureStore } from '../features/button-actions/gesture-store';
import { MusicScreenSync } from '../features/button-actions/music-screen-sync';
import { manageRelaySession } from '../features/button-actions/relay-session';
import { SelfieStore } from '../features/button-actions/selfie-store';
import type { CoreServices } from './core-services';
import type { NotificationServices } from './notification-services';
import type { ProfileServices } from './profile-services';
import type { ScheduleServices } from './schedule-services';
import type { ToolServices } from './tool-services';

type RemoteDependencies = CoreServices &
  ProfileServices &
  NotificationServices &
  ScheduleServices &
  ToolServices;

/** The band as a remote control, and the exchange with automation apps. */
export function createRemoteServices(services: RemoteDependencies) {
  const { platform, database, localization } = services;
  const actionServices = createActionServices(services);
  const { bindingStore } = actionServices;

  const { gestures, volumeKeys } = new GestureRecognizer({ ...services, bindingStore });
  const gestureStore = new GestureStore({ ...services, ...actionServices });
  gestures.subscribe((gesture) => gestureStore.handleGesture(gesture));
  volumeKeys.subscribe((direction) => gestureStore.handleVolumeKey(direction));
  new MusicScreenSync({ ...services, bindingStore }).startSync();
  manageRelaySession(platform.mediaControl, bindingStore, localization);

  const automationStore = new AutomationStore(database, platform);
  const commandStore = new CommandStore(automationStore, services);
  platform.broadcasts.receivedCommands.subscribe((extras) => commandStore.handleCommand(extras));
  startAutomationEvents({ ...services, automationStore, gestures });

  return { ...actionServices, gestureStore, automationStore, commandStore };
}

function createActionServices(services: RemoteDependencies) {
  const { platform, database, bandConnection, permissionsStore, reconciler } = services;
  const bindingStore = new BindingStore(database, bandConnection);
  const selfieStore = new SelfieStore(platform);
  const actionAlerts = new ActionAlerts(services);
  const actionRunner = new ActionRunner({ ...services, actionAlerts, bindingStore, selfieStore });
  const actionPermissionsStore = new ActionPermissionsStore(
    platform.activityLauncher,
    permissionsStore,
    bindingStore,
  );
  reconciler.addStep('companion-association', () => actionPermissionsStore.refreshAssociation());

  return { bindingStore, selfieStore, actionRunner, actionPermissionsStore };
}
