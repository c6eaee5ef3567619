import { z } from 'zod';

import type { PhoneInfo } from '../../platform/phone-info';
import { computeFingerprint } from '../../rules/fingerprint';
import { MINUTE_MS } from '../../scheduler/durations';
import type { Database } from '../../storage/database';
import type { RecordValue } from '../../storage/record-value';
import { normalizePhoneNumber } from '../contacts/phone-numbers';
import type { ActiveCall } from './active-call';

const REPEAT_WINDOW_MS = 3 * MINUTE_MS;
const MAX_CALL_COUNT = 16;

const recentCallsSchema = z.object({
  calls: z.array(z.object({ callerFingerprint: z.number(), startedAtMs: z.number() })),
});

/** Remembers the callers of the last ended calls, for the repeat-caller exception. */
export class RecentCallers {
  private readonly recentCalls: RecordValue<z.infer<typeof recentCallsSchema>>;

  constructor(
    database: Database,
    private readonly phoneInfo: PhoneInfo,
  ) {
    this.recentCalls = database.openValue({
      name: 'recent-calls',
      schema: recentCallsSchema,
      defaultValue: { calls: [] },
    });
  }

  addCall(call: ActiveCall): void {
    const callerFingerprint = this.getCallerFingerprint(call);
    if (callerFingerprint === null) return;
    const { startedAtMs } = call;
    const calls = [...this.recentCalls.get().calls, { callerFingerprint, startedAtMs }];
    this.recentCalls.update({ calls: calls.slice(-MAX_CALL_COUNT) });
  }

  isRepeatCall(call: ActiveCall): boolean {
    const callerFingerprint = this.getCallerFingerprint(call);
    return this.recentCalls.get().calls.some((earlierCall) => {
      const elapsedMs = call.startedAtMs - earlierCall.startedAtMs;
      const isInWindow = elapsedMs > 0 && elapsedMs <= REPEAT_WINDOW_MS;
      return isInWindow && earlierCall.callerFingerprint === callerFingerprint;
    });
  }

  /** Returns null for a cellular call without a number, since it could be from anyone. */
  private getCallerFingerprint({ notification }: ActiveCall): number | null {
    const { phoneNumber, senderName, isCellular } = notification;
    const caller =
      normalizePhoneNumber(phoneNumber ?? '', this.phoneInfo.getRegionCode()) ??
      (isCellular ? null : senderName);
    return caller ? computeFingerprint(caller) : null;
  }
}
