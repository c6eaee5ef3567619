import type { Translate } from '../../i18n/localization';
import type { ButtonBinding } from '../button-actions/binding-store';
import { getActionName } from '../button-actions/describe-action';

/** A web action's URL, headers and body can each hold a credential. */
export function isWebBinding(binding: ButtonBinding): boolean {
  return 'url' in binding.action;
}

/** `Double press · Garage door`. Holds no part of a URL. */
export function describeBinding({ gesture, action }: ButtonBinding, t: Translate): string {
  return t('buttonActions.actionWithDetail', {
    action: t(`buttonActions.gestures.${gesture}`),
    detail: getActionName(action, t),
  });
}
