export const ACTION_FAILURE_CAUSES = [
  'timeout',
  'network',
  'http-status',
  'permission',
  'phone-locked',
  'unavailable',
] as const;

export type ActionFailureCause = (typeof ACTION_FAILURE_CAUSES)[number];

/** Something that History lists although it is not a notification or a queued alert. */
export type HistoryEvent =
  /** History keeps one entry per `id`, so the event can be emitted again after a restart. */
  | { type: 'reminderMissed'; id: string; title: string; scheduledAt: number; missedCount: number }
  /** The band raised the reminder from its own slot. History keeps one entry per `id`. */
  | { type: 'reminderFiredOnBand'; id: string; title: string; scheduledAt: number }
  /** Emitted before the result alert with `alertId`, if there is one, is enqueued. */
  | {
      type: 'actionFinished';
      alertId: string | null;
      /** Never a URL. */
      title: string;
      failureCause: ActionFailureCause | null;
      httpStatus: number | null;
    };
