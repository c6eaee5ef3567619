import { z } from 'zod';

import type { AlertQueue } from '../../alerts/alert-queue';
import { isDelivered } from '../../alerts/queued-alert';
import type { BandConnection } from '../../band/band-connection';
import { Emitter } from '../../platform/emitter';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { CallSettings } from '../../rules/call-settings';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import type { Scheduler } from '../../scheduler/scheduler';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { RecordValue } from '../../storage/record-value';
import type { AlertDispatcher } from '../notifications/alert-dispatcher';
import { type ActiveCall, activeCallSchema } from './active-call';
import { RecentCallers } from './recent-callers';

const CALL_DEADLINE = ['call', 'next'] as const;

// The phone-state broadcast with the number can follow the one without it.
const CALLER_TIMEOUT_MS = 500;

// Longer than a call rings. It ends a call whose ending was never reported.
const MAX_RINGING_MS = 2 * MINUTE_MS;

interface CallAlertsOptions {
  platform: Pick<PlatformAdapters, 'clock' | 'phoneInfo'>;
  database: Database;
  scheduler: Scheduler;
  alertQueue: AlertQueue;
  alertDispatcher: AlertDispatcher;
  bandConnection: BandConnection;
  callSettings: RecordValue<CallSettings>;
}

/** Persists the active calls, and makes the band ring for one of them at a time. */
export class CallAlerts {
  /** Emits after a call was removed. */
  readonly endings = new Emitter();
  private readonly calls: RecordCollection<ActiveCall>;
  private readonly recentCallers: RecentCallers;
  /** The call that the band may be ringing for, until the band has received its ending. */
  private readonly bandCall: RecordValue<{ callId: string | null }>;

  constructor(private readonly options: CallAlertsOptions) {
    const { platform, database, scheduler, alertQueue, bandConnection } = options;
    this.calls = database.openCollection({
      name: 'active-calls',
      schema: activeCallSchema,
      getId: (call) => call.id,
    });
    this.recentCallers = new RecentCallers(database, platform.phoneInfo);
    this.bandCall = database.openValue({
      name: 'band-call',
      schema: z.object({ callId: z.string().nullable() }),
      defaultValue: { callId: null },
    });
    scheduler.registerHandler(CALL_DEADLINE[0], () => this.advanceCalls());
    bandConnection.connections.subscribe(() => this.repeatLostEnding());
    alertQueue.outcomes.subscribe(({ alert, outcome }) => {
      if (alert.kind === 'call') this.bandCall.update({ callId: alert.id });
      if (alert.kind === 'callEnded' && isDelivered(outcome) && !this.isRinging)
        this.bandCall.reset();
    });
  }

  /** Oldest first. */
  listCalls(): ActiveCall[] {
    return this.calls.getAll().sort((left, right) => left.startedAtMs - right.startedAtMs);
  }

  /** A muted call is decided again, because a later report can identify a VIP. */
  saveCall(call: ActiveCall): void {
    this.calls.put({ ...call, status: call.status === 'muted' ? 'waiting' : call.status });
    this.advanceCalls();
  }

  /** Stops the band, and keeps `call` so that further reports of it do not ring again. */
  stopCall(call: ActiveCall, status: 'stopped' | 'rejected'): void {
    this.stopRinging(call);
    this.saveCall({ ...call, status });
  }

  endCall(call: ActiveCall): void {
    this.removeCall(call);
    this.advanceCalls();
  }

  /** Ends a `call` alert that has no ActiveCall. Does nothing if a real call has replaced it. */
  closeCallScreen(callId: string): void {
    if (this.isRinging) return;
    this.bandCall.update({ callId });
    this.enqueueEnding(callId);
  }

  /** Ends the calls that have timed out, rings for one that is due, and schedules the next check. */
  advanceCalls(): void {
    const { platform, scheduler } = this.options;
    const nowMs = platform.clock.getNowMs();
    for (const call of this.listCalls()) {
      if (Math.abs(nowMs - call.startedAtMs) >= MAX_RINGING_MS) this.removeCall(call);
      else if (call.status === 'waiting' && this.getRingAtMs(call) <= nowMs)
        this.startRinging(call);
    }
    const dueTimesMs = this.listCalls().map((call) => {
      const ringAtMs = this.getRingAtMs(call);
      const isDelayed = call.status === 'waiting' && ringAtMs > nowMs;
      return isDelayed ? ringAtMs : call.startedAtMs + MAX_RINGING_MS;
    });
    if (dueTimesMs.length === 0) scheduler.cancelDeadline(...CALL_DEADLINE);
    else scheduler.setDeadline(...CALL_DEADLINE, Math.min(...dueTimesMs));
  }

  private get isRinging(): boolean {
    return this.calls.getAll().some(({ status }) => status === 'ringing');
  }

  /** An ending expires like any alert while the band is away, and the call screen then stays. */
  private repeatLostEnding(): void {
    const { callId } = this.bandCall.get();
    if (callId !== null && !this.isRinging) this.enqueueEnding(callId);
  }

  private enqueueEnding(callId: string): void {
    this.options.alertQueue.enqueueAlert({ id: `${callId}-end`, kind: 'callEnded' });
  }

  private getRingAtMs({ startedAtMs, isCallerResolved }: ActiveCall): number {
    const delayMs = this.options.callSettings.get().delaySeconds * SECOND_MS;
    return startedAtMs + Math.max(delayMs, isCallerResolved ? 0 : CALLER_TIMEOUT_MS);
  }

  private startRinging(call: ActiveCall): void {
    if (this.isRinging) return;
    const { id, notification } = call;
    const item = { id, notification, isRepeatCall: this.recentCallers.isRepeatCall(call) };
    const isAllowed = this.options.alertDispatcher.dispatchItems([item]);
    if (isAllowed) this.bandCall.update({ callId: id });
    this.calls.put({ ...call, status: isAllowed ? 'ringing' : 'muted' });
  }

  private stopRinging({ id, notification, status }: ActiveCall): void {
    const { alertQueue, alertDispatcher } = this.options;
    // After a kill, the alert can be queued or sent although the status is still `waiting`.
    const hasAlert = alertQueue.isWaiting(id) || this.bandCall.get().callId === id;
    if (status === 'ringing' || hasAlert) {
      this.enqueueEnding(id);
    } else if (status === 'waiting') {
      alertDispatcher.reportDrop(notification, 'endedEarly', id);
    }
  }

  private removeCall(call: ActiveCall): void {
    this.stopRinging(call);
    this.recentCallers.addCall(call);
    this.calls.remove(call.id);
    this.endings.emit();
  }
}
