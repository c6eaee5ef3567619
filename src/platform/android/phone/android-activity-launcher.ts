import type { AppState } from 'react-native';

import type {
  ActivityLauncherModule,
  CompanionDeviceModule,
} from '../../../../modules/phone-control';
import type { ActivityLauncher } from '../../activity-launcher';
import type { PhoneStatus } from '../../phone-status';

const ACTION_VOICE_SEARCH_HANDS_FREE = 'android.speech.action.VOICE_SEARCH_HANDS_FREE';
const ACTION_VOICE_COMMAND = 'android.intent.action.VOICE_COMMAND';
const EXTRA_SECURE = 'android.speech.extras.EXTRA_SECURE';

interface ActivityLauncherDependencies {
  launcherModule: ActivityLauncherModule;
  companionModule: CompanionDeviceModule;
  appState: Pick<typeof AppState, 'currentState'>;
  phoneStatus: Pick<PhoneStatus, 'isLocked'>;
  scheme: string;
}

export class AndroidActivityLauncher implements ActivityLauncher {
  constructor(private readonly dependencies: ActivityLauncherDependencies) {}

  isAppInForeground(): boolean {
    return this.dependencies.appState.currentState === 'active';
  }

  hasCompanionAssociation(): boolean {
    return this.dependencies.companionModule.hasAssociation();
  }

  requestCompanionAssociation(address: string): Promise<boolean> {
    return this.dependencies.companionModule.requestAssociation(address);
  }

  openRoute(routePath: string): void {
    const { launcherModule, scheme } = this.dependencies;
    launcherModule.openOwnUri(`${scheme}://${routePath}`);
  }

  startVoiceAssistant(): boolean {
    const { launcherModule, phoneStatus } = this.dependencies;
    const extras = { [EXTRA_SECURE]: phoneStatus.isLocked() };
    return (
      launcherModule.startAction(ACTION_VOICE_SEARCH_HANDS_FREE, extras) ||
      launcherModule.startAction(ACTION_VOICE_COMMAND, {})
    );
  }
}
