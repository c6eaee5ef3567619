import { cleanText } from '../alerts/clean-text';
import type { RawNotification, RawNotificationAction } from '../platform/raw-notification';
import type { ClassifiedNotification, NotificationKind } from './classified-notification';

// Four times what an alert shows, so that keywords also match further into a long message.
const MAX_FIELD_LENGTH = 1_024;
const MAX_URI_LENGTH = 64;
const INTERRUPTION_FILTER_PRIORITY = 2;

// Some apps shorten `text`, so only its start can be looked for in `bigText`.
const TEXT_PREFIX_LENGTH = 16;

const ASSISTANT_PACKAGE_IDS = [
  'com.google.android.googlequicksearchbox',
  'com.google.android.apps.googleassistant',
  'com.google.android.apps.tasks',
];

/** Cuts a raw text field before any other work, so its length does not affect the cost. */
export function readText(text: string | null | undefined): string {
  return text ? cleanText(text.slice(0, MAX_FIELD_LENGTH)) : '';
}

export function readPhoneNumber(uri: string | null | undefined): string | null {
  if (!uri?.startsWith('tel:')) return null;
  // decodeURIComponent would throw for a malformed escape, which any app can send.
  const phoneNumber = uri
    .slice('tel:'.length, MAX_URI_LENGTH)
    .replace(/%2B/gi, '+')
    .replace(/%../g, '');
  return phoneNumber || null;
}

export function getDndState(
  filter: Pick<RawNotification, 'interruptionFilter' | 'matchesInterruptionFilter'>,
): ClassifiedNotification['dndState'] {
  if (filter.interruptionFilter < INTERRUPTION_FILTER_PRIORITY) return 'off';
  return filter.matchesInterruptionFilter ? 'allowed' : 'suppressed';
}

/** Prefers a wearable action, which is made to run without opening the app. */
export function findReplyAction(raw: RawNotification): RawNotificationAction | undefined {
  const replyActions = raw.actions.filter((action) =>
    action.remoteInputs.some((input) => input.allowFreeFormInput),
  );
  return replyActions.find((action) => action.source === 'wearable') ?? replyActions[0];
}

/** Describes `raw` by its title and text, without reading its messages or lines. */
export function describeNotification(raw: RawNotification): ClassifiedNotification {
  const kind = getContentKind(raw);
  const title = readText(raw.title);
  const body = readBody(raw) || (title ? '' : readText(raw.tickerText));
  // A title without a body is the message itself, not a name.
  const senderName = title && body && (kind === 'message' || kind === 'email') ? title : null;
  return {
    key: raw.key,
    packageId: raw.packageId,
    appLabel: readText(raw.appLabel) || raw.packageId,
    kind,
    title,
    body,
    senderName,
    phoneNumber: raw.people.length === 1 ? readPhoneNumber(raw.people[0]?.uri) : null,
    chatName: kind === 'message' ? senderName : null,
    isGroup: raw.isGroupConversation === true,
    isCellular: false,
    hasReplyAction: findReplyAction(raw) !== undefined,
    dndState: getDndState(raw),
    postedAt: raw.postTime,
  };
}

function getContentKind(raw: RawNotification): NotificationKind {
  // The assistant's app also posts news and weather. A channel id is never translated.
  const isReminder = raw.category === 'reminder' || /remind/i.test(raw.channelId ?? '');
  if (isReminder && ASSISTANT_PACKAGE_IDS.includes(raw.packageId)) return 'assistant';
  if (raw.category === 'email') return 'email';
  if (raw.category === 'msg' || raw.messages.length > 0 || findReplyAction(raw)) return 'message';
  return 'other';
}

function readBody(raw: RawNotification): string {
  const text = readText(raw.text);
  const bigText = readText(raw.bigText);
  if (bigText.includes(text.slice(0, TEXT_PREFIX_LENGTH))) return bigText;
  return readText(`${text}\n${bigText}`);
}
