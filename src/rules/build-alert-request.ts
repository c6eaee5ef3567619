import { type AlertText, formatAlert } from '../alerts/format-alert';
import type { AlertRequest } from '../alerts/queued-alert';
import type { AlertKind } from '../band/outbound-alert';
import { VIBRATION_PRESETS } from '../band/vibration-pattern';
import { type AlertStyle, createAlertStyle } from './alert-style';
import { DEFAULT_MESSAGE_STYLE } from './app-rule';
import { getCallType } from './call-settings';
import {
  type ClassifiedNotification,
  getRedactedTitle,
  type NotificationKind,
} from './classified-notification';
import { formatCallAlert } from './format-call-alert';
import { scaleVibration } from './profile-overrides';
import type { RuleContext } from './rule-context';
import { getSourceKey } from './source-key';

const ALERT_KINDS: Record<NotificationKind, AlertKind> = {
  message: 'message',
  email: 'message',
  other: 'message',
  call: 'call',
  missedCall: 'missedCall',
  navigation: 'navigation',
  assistant: 'reminder',
  alarm: 'alarm',
};

const TOOL_STYLES: Partial<Record<NotificationKind, AlertStyle>> = {
  navigation: createAlertStyle('navigation', VIBRATION_PRESETS.double),
  assistant: createAlertStyle('bell', VIBRATION_PRESETS.double),
  alarm: createAlertStyle('alarm', VIBRATION_PRESETS.ring),
};

/** `hiddenBody` replaces the message if the app's rule hides its text. */
export function buildAlertRequest(
  notification: ClassifiedNotification,
  context: RuleContext,
  hiddenBody: string,
): AlertRequest {
  const { profile, contactRule, appRule } = context;
  const isCall = notification.kind === 'call';
  const { iconId, textTemplate, vibration, repeatCount } = selectStyle(notification, context);
  return {
    ...formatText(textTemplate, notification, context, hiddenBody),
    kind: ALERT_KINDS[notification.kind],
    iconId,
    fallbackIconId: appRule?.fallbackIconId,
    vibration: scaleVibration(vibration, profile?.overrides.vibrationStrength ?? 'normal'),
    repeatCount,
    appName: notification.appLabel,
    packageId: notification.packageId,
    phoneNumber: isCall && notification.isCellular ? notification.phoneNumber : null,
    canReply: notification.hasReplyAction,
    sourceKey: getSourceKey(notification),
    isVip: contactRule?.isVip ?? false,
  };
}

function formatText(
  textTemplate: string,
  notification: ClassifiedNotification,
  { contactRule, appRule }: RuleContext,
  hiddenBody: string,
): AlertText {
  const { kind, appLabel: app, title, body } = notification;
  if (kind === 'call') {
    // Without the contacts permission, a call is reported by its number alone.
    const callerName = contactRule?.displayName ?? title;
    // Only relay mode shows the body, where it tells the call from a message.
    return { ...formatCallAlert(textTemplate, { app, title: callerName, body }), body };
  }
  const isHidden = appRule?.hideText && kind !== 'missedCall';
  if (!isHidden) return formatAlert(textTemplate, { app, title, body });
  return formatAlert(textTemplate, {
    app,
    title: getRedactedTitle(notification),
    body: hiddenBody,
  });
}

function selectStyle(
  notification: ClassifiedNotification,
  { contactRule, appRule, callSettings }: RuleContext,
): AlertStyle {
  const callType = getCallType(notification);
  // A contact's ringing style would make a missed call feel like a new one.
  if (callType === 'missed') return callSettings.missed.style;
  if (callType) return contactRule?.callStyle ?? callSettings[callType].style;
  return (
    TOOL_STYLES[notification.kind] ??
    contactRule?.messageStyle ??
    appRule?.style ??
    DEFAULT_MESSAGE_STYLE
  );
}
