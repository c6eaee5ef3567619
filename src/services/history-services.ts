import { HistoryStore } from '../features/history/history-store';
import type { Subscribable } from '../platform/emitter';
import type { CoreServices } from './core-services';
import type { NotificationServices } from './notification-services';

export function createHistoryServices(services: CoreServices & NotificationServices) {
  const { platform, database, reconciler, alertQueue, decisions, historyEvents } = services;
  const historyStore = new HistoryStore(database, platform, alertQueue);
  const { recorder } = historyStore;

  // Listeners run inside the sender's call, where an exception would stop the alert.
  function recordEvents<Event>(events: Subscribable<Event>, recordEvent: (event: Event) => void) {
    events.subscribe((event) => {
      try {
        recordEvent(event);
      } catch (error) {
        platform.errorLog.logError('record-history', error);
      }
    });
  }

  recordEvents(decisions, (event) => recorder.recordDecision(event));
  recordEvents(alertQueue.outcomes, ({ alert, outcome }) => recorder.recordOutcome(alert, outcome));
  recordEvents(historyEvents, (event) => recorder.recordEvent(event));
  reconciler.addStep('history-retention', () => historyStore.applyRetention());

  return { historyStore };
}
