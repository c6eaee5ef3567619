import { z } from 'zod';

import { type ActionOfType, type ActionType, buttonActionSchema } from './button-action';

type ActionFields<Type extends ActionType> = Omit<ActionOfType<Type>, 'type'>;

/** Holds the fields of every action type, so that changing the type loses no typed text. */
export type ActionDraft = {
  type: ActionType | null;
  webhookMethod: 'GET' | 'POST';
} & ActionFields<'http'> &
  ActionFields<'broadcast'> &
  ActionFields<'taskerTask'> &
  ActionFields<'selfie'> &
  ActionFields<'switchProfile'> &
  ActionFields<'pauseAlerts'> &
  ActionFields<'startCountdown'>;

export const EMPTY_DRAFT: ActionDraft = {
  type: null,
  name: '',
  url: '',
  method: 'GET',
  headers: '',
  body: '',
  bodyFormat: 'json',
  webhookMethod: 'POST',
  intentAction: '',
  packageId: '',
  extras: '',
  taskName: '',
  facing: 'front',
  delaySeconds: 3,
  profileId: null,
  pauseMinutes: 60,
  countdownMinutes: 5,
};

/** Validates the fields of the draft's type, and drops the others. */
export const actionDraftSchema = z.preprocess((draft: ActionDraft) => draft, buttonActionSchema);
