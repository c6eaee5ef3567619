import { z } from 'zod';

import type { ClassifiedNotification } from './classified-notification';

/** The stage of the pipeline that produces each step code. */
export const STEP_STAGES = {
  empty: 'structure',
  summary: 'structure',
  ongoing: 'structure',
  progress: 'structure',
  media: 'structure',
  silent: 'structure',
  suspended: 'structure',
  ownReply: 'structure',

  duplicate: 'duplicate',
  update: 'duplicate',
  /** The notification was dismissed, or the call ended, while its alert was held or delayed. */
  endedEarly: 'duplicate',

  profileActive: 'profile',
  profileAppOn: 'profile',
  profileAppOff: 'profile',

  contact: 'contact',

  appOn: 'app',
  appOff: 'app',
  callsOn: 'app',
  callsOff: 'app',
  relayCall: 'app',
  toolOn: 'app',
  toolOff: 'app',

  noMutes: 'mute',
  paused: 'mute',
  profileMute: 'mute',
  profileGroup: 'mute',
  chatMuted: 'mute',
  group: 'mute',
  keyword: 'mute',
  allowKeywordMissing: 'mute',
  dnd: 'mute',
  phoneInUse: 'mute',
  minInterval: 'mute',

  vip: 'exception',
  mention: 'exception',
  repeatCaller: 'exception',
  chatAllowed: 'exception',
  dndAllowed: 'exception',
} as const;

export type StepCode = keyof typeof STEP_STAGES;

const decisionStepSchema = z.object({
  code: z.enum(Object.keys(STEP_STAGES) as StepCode[]),
  /** `bypassed` is a mute that applied, but that a later exception step lifted. */
  result: z.enum(['passed', 'blocked', 'bypassed']),
  /** The profile, contact, app, chat, keyword or name that the step concerns. */
  detail: z.string().nullable(),
});

export const alertDecisionSchema = z.object({
  isAllowed: z.boolean(),
  /** In order of evaluation. Every mute that applies is listed, so several can be `blocked`. */
  steps: z.array(decisionStepSchema),
});

export type DecisionStep = z.infer<typeof decisionStepSchema>;
export type AlertDecision = z.infer<typeof alertDecisionSchema>;

export interface DecisionEvent {
  /** An event with the same id replaces the earlier one, as after a restart. */
  id: string;
  notification: ClassifiedNotification;
  decision: AlertDecision;
  /** The alert that is enqueued right after this event, or null if there is none. */
  alertId: string | null;
}

export function createStep(
  code: StepCode,
  result: DecisionStep['result'],
  detail: string | null = null,
): DecisionStep {
  return { code, result, detail };
}

export function createDecision(steps: DecisionStep[]): AlertDecision {
  return { isAllowed: steps.every((step) => step.result !== 'blocked'), steps };
}

export function findBlockingStep(decision: AlertDecision): DecisionStep | undefined {
  return decision.steps.find((step) => step.result === 'blocked');
}
