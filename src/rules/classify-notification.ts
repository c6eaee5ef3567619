import { NOTIFICATION_FLAGS, type RawNotification } from '../platform/raw-notification';
import type { StepCode } from './alert-decision';
import type { ClassifiedNotification } from './classified-notification';
import { describeCall, getCallPhase, isDialer, isMissedCall } from './classify-call';
import { describeNotification, readText } from './describe-notification';
import { type NotificationContent, readContent } from './notification-content';

const IMPORTANCE_LOW = 2;
const GROUP_ALERT_CHILDREN = 2;
const ONGOING_FLAGS = NOTIFICATION_FLAGS.ongoing | NOTIFICATION_FLAGS.foregroundService;

// Some of its releases give directions no category.
const GOOGLE_MAPS_PACKAGE_ID = 'com.google.android.apps.maps';

export type Classification =
  | { type: 'call' | 'navigation' | 'alarm'; notification: ClassifiedNotification }
  | { type: 'ignored'; notification: ClassifiedNotification; code: StepCode }
  | { type: 'content' | 'summary'; content: NotificationContent };

/** Decides from its structure what a notification is. Its wording is never examined. */
export function classifyNotification(
  raw: RawNotification,
  defaultDialerPackageId: string | null,
): Classification {
  const base = describeNotification(raw);
  const isCellular = isDialer(raw.packageId, defaultDialerPackageId);
  if (isMissedCall(raw, isCellular)) {
    const senderName = readText(raw.people[0]?.name) || base.title;
    const missedCall = { ...base, isCellular, senderName, chatName: null };
    return classifyContent(raw, { ...missedCall, kind: 'missedCall' });
  }

  // Calls, directions and alarms are ongoing, so they come before the check for that flag.
  const callPhase = getCallPhase(raw);
  if (callPhase) {
    const notification = describeCall(raw, base, isCellular);
    if (callPhase === 'ringing') return { type: 'call', notification };
    return { type: 'ignored', notification, code: 'ongoing' };
  }
  if (isNavigation(raw)) {
    const title = base.title || readText(raw.shortCriticalText);
    if (!title && !base.body) return { type: 'ignored', notification: base, code: 'empty' };
    return { type: 'navigation', notification: { ...base, kind: 'navigation', title } };
  }
  if (isRingingAlarm(raw)) return { type: 'alarm', notification: { ...base, kind: 'alarm' } };
  return classifyContent(raw, base);
}

export function isGroupSummary(raw: RawNotification): boolean {
  return hasAnyFlag(raw, NOTIFICATION_FLAGS.groupSummary);
}

export function isSilent(raw: RawNotification): boolean {
  // A negative value means that Android has not ranked the notification.
  return raw.importance >= 0 && raw.importance <= IMPORTANCE_LOW;
}

function classifyContent(raw: RawNotification, base: ClassifiedNotification): Classification {
  const content = readContent(raw, base);
  const code = findDropCode(raw, content);
  if (code) return { type: 'ignored', notification: content.notification, code };
  return { type: isGroupSummary(raw) ? 'summary' : 'content', content };
}

function findDropCode(raw: RawNotification, content: NotificationContent): StepCode | null {
  const isConversation = content.layout === 'conversation';
  if (raw.isSuspended) return 'suspended';
  if (isMedia(raw)) return 'media';
  if (isProgress(raw)) return 'progress';
  if (hasAnyFlag(raw, ONGOING_FLAGS) && !isConversation) return 'ongoing';
  if (isAlarmStatus(raw)) return 'ongoing';
  if (isSilent(raw)) return 'silent';
  if (content.items.length === 0) return isConversation ? 'ownReply' : 'empty';
  // Such a summary keeps its audible channel when the owner silences the chat that it repeats.
  if (isGroupSummary(raw) && raw.groupAlertBehavior === GROUP_ALERT_CHILDREN) return 'summary';
  return null;
}

function isMedia({ hasMediaSession, category, template }: RawNotification): boolean {
  return hasMediaSession || category === 'transport' || (template ?? '').includes('Media');
}

function isProgress(raw: RawNotification): boolean {
  if (raw.progressMax > 0 || raw.isProgressIndeterminate) return true;
  return raw.category === 'progress' || (raw.template ?? '').endsWith('ProgressStyle');
}

/** An upcoming or snoozed alarm. Reminder apps use the category too, but not the local-only flag. */
function isAlarmStatus(raw: RawNotification): boolean {
  return raw.category === 'alarm' && hasAnyFlag(raw, NOTIFICATION_FLAGS.localOnly);
}

function isNavigation(raw: RawNotification): boolean {
  if (raw.category === 'navigation') return !isGroupSummary(raw);
  return (
    raw.packageId === GOOGLE_MAPS_PACKAGE_ID &&
    raw.category === null &&
    raw.progressMax === 0 &&
    hasAnyFlag(raw, ONGOING_FLAGS) &&
    hasAnyFlag(raw, NOTIFICATION_FLAGS.localOnly)
  );
}

function isRingingAlarm(raw: RawNotification): boolean {
  const isInsistent = hasAnyFlag(raw, NOTIFICATION_FLAGS.insistent);
  return raw.category === 'alarm' && (raw.hasFullScreenIntent || isInsistent);
}

function hasAnyFlag(raw: RawNotification, flags: number): boolean {
  return (raw.flags & flags) !== 0;
}
