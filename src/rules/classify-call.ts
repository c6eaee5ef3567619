import type { RawNotification } from '../platform/raw-notification';
import type { ClassifiedNotification } from './classified-notification';
import { readPhoneNumber, readText } from './describe-notification';

const CALL_TYPE_UNKNOWN = 0;
const CALL_TYPE_INCOMING = 1;

// A cellular call and an internet call have the same structure.
const DIALER_PACKAGE_IDS = [
  'com.android.dialer',
  'com.android.incallui',
  'com.android.phone',
  'com.android.server.telecom',
  'com.asus.asusincallui',
  'com.google.android.dialer',
  'com.samsung.android.dialer',
  'com.samsung.android.incallui',
  'org.fossify.phone',
];

export function isDialer(packageId: string, defaultDialerPackageId: string | null): boolean {
  return packageId === defaultDialerPackageId || DIALER_PACKAGE_IDS.includes(packageId);
}

/** `active` is an answered or outgoing call. Returns null if `raw` is not a current call. */
export function getCallPhase(raw: RawNotification): 'ringing' | 'active' | null {
  if (raw.callType !== CALL_TYPE_UNKNOWN) {
    return raw.callType === CALL_TYPE_INCOMING ? 'ringing' : 'active';
  }
  if (raw.category !== 'call') return null;
  // A single action is "hang up". A ringing call has two, or none in a custom layout.
  const actionCount = raw.actions.filter((action) => action.source === 'standard').length;
  if (actionCount === 1) return 'active';
  return raw.hasFullScreenIntent ? 'ringing' : null;
}

/** Dialers from before API 30 have no such category, but a channel id is never translated. */
export function isMissedCall(raw: RawNotification, isCellular: boolean): boolean {
  if (raw.category === 'missed_call') return true;
  return (isCellular || raw.category === 'call') && /missed/i.test(raw.channelId ?? '');
}

export function describeCall(
  raw: RawNotification,
  base: ClassifiedNotification,
  isCellular: boolean,
): ClassifiedNotification {
  const callerName = findCallerName(raw, base, isCellular);
  return {
    ...base,
    kind: 'call',
    isCellular,
    // A ringing band shows only the title, so it holds both fields if either may be the caller.
    title: callerName ?? [base.title, base.body].filter(Boolean).join(' - '),
    body: callerName === base.body ? base.title : base.body,
    senderName: callerName ?? base.title,
    phoneNumber: readPhoneNumber(raw.callPerson?.uri) ?? base.phoneNumber,
    chatName: null,
    hasReplyAction: false,
  };
}

function findCallerName(
  raw: RawNotification,
  { title, body, appLabel }: ClassifiedNotification,
  isCellular: boolean,
): string | null {
  const personName = readText(raw.callPerson?.name ?? raw.people[0]?.name);
  if (personName) return personName;
  if (isCellular || raw.callType !== CALL_TYPE_UNKNOWN || body.includes(appLabel)) return title;
  return body && title.includes(appLabel) ? body : null;
}
