import type { Formatters } from '../../i18n/formatters';
import type { Translate } from '../../i18n/localization';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import type { ProfileStore } from '../profiles/profile-store';
import type { ButtonAction } from './button-action';

interface DescriptionContext {
  t: Translate;
  formatters: Formatters;
  profileStore: ProfileStore;
}

/** The owner's name for the action, or else the name of its type. Holds no part of a URL. */
export function getActionName(action: ButtonAction, t: Translate): string {
  return getCustomName(action) || t(`buttonActions.types.${action.type}.title`);
}

/** `Web request · Garage door`. Of a URL it shows only the host, since the rest can be a secret. */
export function describeAction(action: ButtonAction, context: DescriptionContext): string {
  const { t } = context;
  const typeName = t(`buttonActions.types.${action.type}.title`);
  const detail = getCustomName(action) || describeParameters(action, context);
  return detail ? t('buttonActions.actionWithDetail', { action: typeName, detail }) : typeName;
}

function getCustomName(action: ButtonAction): string {
  if (action.type === 'taskerTask') return action.taskName;
  return 'name' in action ? action.name : '';
}

function describeParameters(action: ButtonAction, context: DescriptionContext): string | null {
  const { t, formatters, profileStore } = context;
  if ('url' in action) return new URL(action.url).hostname;
  switch (action.type) {
    case 'selfie':
      return formatters.formatDuration(action.delaySeconds * SECOND_MS);
    case 'startCountdown':
      return formatters.formatDuration(action.countdownMinutes * MINUTE_MS);
    case 'pauseAlerts':
      if (action.pauseMinutes === null) return null;
      return formatters.formatDuration(action.pauseMinutes * MINUTE_MS);
    case 'switchProfile':
      if (action.profileId === null) return t('buttonActions.defaultProfile');
      return (
        profileStore.getProfile(action.profileId)?.name ?? t('buttonActions.result.profileDeleted')
      );
    default:
      return null;
  }
}
