import { runWithWakeLock } from '../../platform/background-runtime';
import type { OutgoingBroadcast } from '../../platform/broadcasts';
import type { MediaKey } from '../../platform/media-control';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { SECOND_MS } from '../../scheduler/durations';
import type { ActionAlerts } from './action-alerts';
import { buildCustomBroadcast, buildTaskerBroadcast } from './action-broadcasts';
import { type ActionResult, createFailure, createSuccess } from './action-result';
import {
  type AppActionStores,
  startCountdown,
  toggleFindPhone,
  togglePause,
  toggleProfile,
} from './app-actions';
import type { BindingStore } from './binding-store';
import type { ButtonAction } from './button-action';
import { hasActionPermissions, startVoiceAssistant, takeSelfie } from './phone-actions';
import type { SelfieStore } from './selfie-store';
import { sendWebRequest } from './web-request';

/** Longer than the timeout of a web request. */
const WAKE_LOCK_MS = 15 * SECOND_MS;

interface ActionRunnerOptions extends AppActionStores {
  platform: PlatformAdapters;
  actionAlerts: ActionAlerts;
  bindingStore: BindingStore;
  selfieStore: SelfieStore;
}

/** Runs an action for a gesture or for the editor's Test button. */
export class ActionRunner {
  constructor(private readonly options: ActionRunnerOptions) {}

  runAction(action: ButtonAction): Promise<ActionResult> {
    const { platform, actionAlerts } = this.options;
    return runWithWakeLock(platform.backgroundRuntime, 'button-action', WAKE_LOCK_MS, async () => {
      const result = await this.performAction(action).catch((error: unknown) => {
        // For example, Android throws for a broadcast action that only the system may send.
        platform.errorLog.logError(`button-action:${action.type}`, error);
        return createFailure('unavailable');
      });
      actionAlerts.reportResult(action, result);
      return result;
    });
  }

  private async performAction(action: ButtonAction): Promise<ActionResult> {
    const { options } = this;
    const { platform } = options;
    if (!hasActionPermissions(action.type, platform)) return createFailure('permission');

    switch (action.type) {
      case 'nextTrack':
        return this.sendMediaKey('next');
      case 'previousTrack':
        return this.sendMediaKey('previous');
      case 'playPause':
        return this.sendMediaKey('playPause');
      case 'http':
      case 'webhook':
      case 'speakerRoutine':
        return sendWebRequest(action, platform);
      case 'broadcast':
        return this.sendBroadcast(buildCustomBroadcast(action));
      case 'taskerTask':
        return this.sendBroadcast(
          buildTaskerBroadcast(action.taskName, platform.secureRandom.createUuid()),
        );
      case 'selfie':
        return takeSelfie(action, platform, options.selfieStore);
      case 'voiceAssistant':
        return startVoiceAssistant(platform, options.localization.t);
      case 'findPhone':
        return toggleFindPhone(options);
      case 'switchProfile':
        return toggleProfile(action.profileId, options);
      case 'pauseAlerts':
        return togglePause(action.pauseMinutes, options);
      case 'startCountdown':
        return startCountdown(action.countdownMinutes, options);
      case 'resendAlert':
        return options.actionAlerts.createResendResult();
    }
  }

  private sendBroadcast(broadcast: OutgoingBroadcast): ActionResult {
    this.options.platform.broadcasts.sendBroadcast(broadcast);
    return { ...createSuccess(), isUnconfirmed: true };
  }

  private sendMediaKey(key: MediaKey): ActionResult {
    const { platform, bindingStore, localization } = this.options;
    // While this app has a media session, a key can only be sent to a player that is running.
    if (bindingStore.isRelaySessionActive && !platform.mediaControl.getNowPlaying()) {
      return createFailure('unavailable', localization.t('buttonActions.result.noPlayer'));
    }
    platform.mediaControl.sendMediaKey(key);
    return createSuccess();
  }
}
