import type { NativeEvent } from './native-event';

const URGENT_CATEGORIES = new Set<string | null>(['call', 'alarm']);

type NotificationEvent = Extract<
  NativeEvent,
  { type: 'notificationPosted' | 'notificationRemoved' }
>;

/**
 * Lets calls, alarms, timers and system events overtake a burst of notifications or commands.
 * The events of one notification keep their order.
 */
export class EventBacklog {
  private readonly urgentEvents: NativeEvent[] = [];
  private bulkEvents: NativeEvent[] = [];
  /** A removal has no category, so the keys of calls and alarms are kept until it arrives. */
  private readonly urgentKeys = new Set<string>();

  addEvent(event: NativeEvent): void {
    if (isNotificationEvent(event)) this.addNotificationEvent(event);
    else if (event.type === 'commandReceived') this.bulkEvents.push(event);
    else this.urgentEvents.push(event);
  }

  /** Removes all urgent events or, if there are none, the oldest `maxBulkCount` others. */
  takeBatch(maxBulkCount: number): NativeEvent[] {
    return this.urgentEvents.length > 0
      ? this.urgentEvents.splice(0)
      : this.bulkEvents.splice(0, maxBulkCount);
  }

  private addNotificationEvent(event: NotificationEvent): void {
    const { key } = event.payload;
    if (event.type === 'notificationPosted' && URGENT_CATEGORIES.has(event.payload.category)) {
      this.markKeyUrgent(key);
    }
    (this.urgentKeys.has(key) ? this.urgentEvents : this.bulkEvents).push(event);
    if (event.type === 'notificationRemoved') this.urgentKeys.delete(key);
  }

  private markKeyUrgent(key: string): void {
    const hasKey = (event: NativeEvent) => isNotificationEvent(event) && event.payload.key === key;
    this.urgentKeys.add(key);
    this.urgentEvents.push(...this.bulkEvents.filter(hasKey));
    this.bulkEvents = this.bulkEvents.filter((event) => !hasKey(event));
  }
}

function isNotificationEvent(event: NativeEvent): event is NotificationEvent {
  return event.type === 'notificationPosted' || event.type === 'notificationRemoved';
}
