import type { RawNotification } from '../../src/platform/raw-notification';

/** An ordinary notification with every optional field absent. */
export function buildNotification(overrides: Partial<RawNotification> = {}): RawNotification {
  const packageId = overrides.packageId ?? 'com.example.messages';
  return {
    key: `0|${packageId}|1|null|10100`,
    packageId,
    appLabel: 'Messages',
    postTime: 0,
    when: overrides.postTime ?? 0,
    isCurrentUser: true,
    flags: 0,
    groupKey: null,
    groupAlertBehavior: 0,
    category: null,
    channelId: 'default',
    channelName: null,
    importance: 3,
    matchesInterruptionFilter: true,
    isSuspended: false,
    interruptionFilter: 1,
    title: null,
    text: null,
    subText: null,
    bigText: null,
    textLines: [],
    tickerText: null,
    template: null,
    progress: 0,
    progressMax: 0,
    isProgressIndeterminate: false,
    shortCriticalText: null,
    conversationTitle: null,
    isGroupConversation: null,
    messages: [],
    messagingUser: null,
    people: [],
    callPerson: null,
    callType: 0,
    hasDeclineIntent: false,
    hasFullScreenIntent: false,
    hasMediaSession: false,
    actions: [],
    ...overrides,
  };
}

interface ChatMessageFields extends Partial<RawNotification> {
  postTime: number;
  senderName?: string;
  text?: string;
  /** Makes the conversation a group chat. */
  groupName?: string;
}

/** A MessagingStyle notification with one message and a reply action. Each chat has its own key. */
export function buildChatNotification({
  senderName = 'Maya',
  text = "Lunch at one? I'll book it.",
  groupName,
  packageId = 'com.example.messages',
  ...overrides
}: ChatMessageFields): RawNotification {
  const sender = { name: senderName, uri: null, key: null };
  const remoteInputs = [{ resultKey: 'reply', allowFreeFormInput: true }];
  return buildNotification({
    key: `0|${packageId}|1|${groupName ?? senderName}|10100`,
    packageId,
    category: 'msg',
    importance: 4,
    template: 'android.app.Notification$MessagingStyle',
    title: groupName ?? senderName,
    text,
    conversationTitle: groupName ?? null,
    isGroupConversation: groupName !== undefined,
    messages: [{ text, timestamp: overrides.postTime, sender }],
    actions: [{ source: 'standard', index: 0, title: 'Reply', semanticAction: 1, remoteInputs }],
    ...overrides,
  });
}
