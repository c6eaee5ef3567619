import type { RawNotification } from '../platform/raw-notification';
import type { ClassifiedNotification } from './classified-notification';
import { readPhoneNumber, readText } from './describe-notification';

type RawMessage = RawNotification['messages'][number];

// The limit of Android's MessagingStyle.
const MAX_MESSAGE_COUNT = 25;

// An unread count after the chat's name, such as "(3 messages)", in any language.
const UNREAD_COUNT_SUFFIX = /\s*[(（]\d{1,3}(?!\d)[^()（）]{1,24}[)）]$/;

interface Conversation {
  /** The other people's messages since the owner's last one, oldest first. */
  unreadMessages: { notification: ClassifiedNotification; text: string; timestamp: number }[];
  /** Describes the newest message from another person, whether read or not. */
  latestNotification: ClassifiedNotification;
}

/** Splits a MessagingStyle notification, which `base` describes as a whole, into its messages. */
export function readConversation(raw: RawNotification, base: ClassifiedNotification): Conversation {
  const messages = raw.messages.slice(-MAX_MESSAGE_COUNT);
  const incomingMessages = messages.filter((message) => !isOwnMessage(message, raw));
  const groupName = findGroupName(raw, base.title, incomingMessages);

  const describedMessages = incomingMessages.map((message) => {
    // A photo or a voice message may be described only by the notification's own text.
    const text = readText(message.text);
    const shownText = text || base.body;
    const senderName = readText(message.sender?.name) || null;
    const chatName = groupName ?? senderName ?? base.title;
    const isGroup = groupName !== null;
    const notification = {
      ...base,
      title: chatName,
      body: isGroup && senderName ? `${senderName}: ${shownText}` : shownText,
      senderName,
      phoneNumber: readPhoneNumber(message.sender?.uri) ?? (isGroup ? null : base.phoneNumber),
      chatName,
      isGroup,
    };
    return { notification, text, timestamp: message.timestamp };
  });

  const lastOwnIndex = messages.findLastIndex((message) => isOwnMessage(message, raw));
  const unreadCount = messages.length - lastOwnIndex - 1;
  return {
    unreadMessages: describedMessages.slice(describedMessages.length - unreadCount),
    latestNotification: describedMessages.at(-1)?.notification ?? base,
  };
}

function isOwnMessage({ sender }: RawMessage, { messagingUser }: RawNotification): boolean {
  if (!sender) return true;
  if (!messagingUser) return false;
  if (sender.key !== null) return sender.key === messagingUser.key;
  return sender.name === messagingUser.name && sender.uri === messagingUser.uri;
}

/** Returns null for a direct chat. Apps omit the group flag, or set it wrongly for some messages. */
function findGroupName(
  raw: RawNotification,
  title: string,
  incomingMessages: RawMessage[],
): string | null {
  const senderName = readText(incomingMessages.at(-1)?.sender?.name);
  const conversationTitle = readText(raw.conversationTitle).replace(UNREAD_COUNT_SUFFIX, '');
  const senderPrefix = `${senderName} @ `;
  if (title.startsWith(senderPrefix)) return conversationTitle || title.slice(senderPrefix.length);

  const senderIds = incomingMessages.map(
    ({ sender }) => sender?.key ?? sender?.uri ?? sender?.name,
  );
  const hasOwnTitle = conversationTitle !== '' && conversationTitle !== senderName;
  const isGroup = (raw.isGroupConversation ?? hasOwnTitle) || new Set(senderIds).size > 1;
  if (!isGroup) return null;
  return conversationTitle || title.replace(`: ${senderName}`, '').replace(UNREAD_COUNT_SUFFIX, '');
}
