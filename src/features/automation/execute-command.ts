import type { AlertQueue } from '../../alerts/alert-queue';
import { VIBRATION_PRESETS } from '../../band/vibration-pattern';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { MINUTE_MS } from '../../scheduler/durations';
import type { PauseStore } from '../notifications/pause-store';
import type { ProfileStore } from '../profiles/profile-store';
import type { CountdownStore } from '../tools/countdown-store';
import type { FindBandStore } from '../tools/find-band-store';
import type { Command } from './command';

export interface CommandTargets {
  platform: Pick<PlatformAdapters, 'clock'>;
  alertQueue: AlertQueue;
  countdownStore: CountdownStore;
  findBandStore: FindBandStore;
  pauseStore: PauseStore;
  profileStore: ProfileStore;
}

export type ExecutionStatus = 'accepted' | 'unknownProfile' | 'bandUnreachable';

export function executeCommand(command: Command, targets: CommandTargets): ExecutionStatus {
  switch (command.command) {
    case 'alert':
      targets.alertQueue.enqueueAlert({
        kind: 'status',
        title: command.title,
        body: command.text,
        iconId: command.icon,
        vibration: VIBRATION_PRESETS[command.vibration],
        repeatCount: command.repeat,
      });
      return 'accepted';
    case 'profile':
      return selectProfile(command, targets);
    case 'pause':
      targets.pauseStore.pauseAlerts(command.minutes ? command.minutes * MINUTE_MS : null);
      return 'accepted';
    case 'resume':
      targets.pauseStore.resumeAlerts();
      return 'accepted';
    case 'countdown':
      targets.countdownStore.startCountdown(command.seconds);
      return 'accepted';
    case 'findBand':
      return targets.findBandStore.startFindBand() ? 'accepted' : 'bandUnreachable';
  }
}

/** A profile that the owner has named `default` or `auto` takes precedence over the keyword. */
function selectProfile(
  { name, minutes }: Extract<Command, { command: 'profile' }>,
  { platform, profileStore }: CommandTargets,
): ExecutionStatus {
  const endsAtMs = minutes ? platform.clock.getNowMs() + minutes * MINUTE_MS : null;
  const profile = profileStore.findProfileByName(name);
  if (profile) profileStore.setManualOverride(profile.id, endsAtMs);
  else if (name.toLowerCase() === 'default') profileStore.setManualOverride(null, endsAtMs);
  else if (name.toLowerCase() === 'auto') profileStore.clearManualOverride();
  else return 'unknownProfile';
  return 'accepted';
}
