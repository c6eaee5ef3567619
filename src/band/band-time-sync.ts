import type { Clock } from '../platform/clock';
import { findNextOffsetChange } from '../scheduler/local-time';
import type { Scheduler } from '../scheduler/scheduler';
import type { BandSync } from './band-sync';

const OFFSET_CHANGE_DEADLINE = ['utc-offset-change', 'next'] as const;

/** Sends the time again when it is set, and at each time-zone or daylight-saving change. */
export function startBandTimeSync(bandSync: BandSync, scheduler: Scheduler, clock: Clock): void {
  const scheduleOffsetChange = () => {
    const changeAtMs = findNextOffsetChange(clock.getNowMs(), clock);
    if (changeAtMs === null) scheduler.cancelDeadline(...OFFSET_CHANGE_DEADLINE);
    else scheduler.setDeadline(...OFFSET_CHANGE_DEADLINE, changeAtMs);
  };
  const sendTime = () => {
    scheduleOffsetChange();
    void bandSync.runStep('time', (adapter) => adapter.syncTime());
  };

  scheduler.registerHandler(OFFSET_CHANGE_DEADLINE[0], sendTime);
  clock.timeChanges.subscribe(sendTime);
  bandSync.addSyncStep('offset-change', () => {
    scheduleOffsetChange();
    return Promise.resolve();
  });
}
