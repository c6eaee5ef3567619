import { buildNotification } from '../../dev/fake-platform/notification-builders';
import { NOTIFICATION_FLAGS, rawNotificationSchema } from '../../src/platform/raw-notification';
import { createAppRule } from '../../src/rules/app-rule';

const SETTLE_DURATION_MS = 10_000;

/** Applies the preconditions of `notificationCase` to `context`, then replays its events. */
export async function replayCase(context, notificationCase) {
  const { notificationListener } = context.platform;
  const startMs = context.nowMs;
  applyPreconditions(context, notificationCase);
  for (const { atMs, type, notification } of notificationCase.events) {
    await context.advanceClock(startMs + atMs - context.nowMs);
    if (type === 'removed') {
      notificationListener.removeNotification(notification.key);
    } else {
      const interruptionFilter = notificationListener.getInterruptionFilter();
      const raw = { ...toRawNotification(notification, startMs), interruptionFilter };
      notificationListener.postNotification(raw);
    }
  }
  await context.advanceClock(SETTLE_DURATION_MS);
}

function applyPreconditions({ platform, services }, { settings = {}, phone = {}, events }) {
  const { muteGroups = false, muteKeywords = [], muteInDnd = false, vipContacts = [] } = settings;
  platform.phoneInfo.regionCode = settings.region ?? 'US';
  platform.notificationListener.setDoNotDisturb(phone.dnd ?? false);
  services.callSettings.update({ muteInDnd });
  for (const { notification } of events) {
    const { packageId, appLabel: label = packageId } = notification;
    const rule = createAppRule({ packageId, label, isMessagingApp: true });
    services.appRulesStore.saveRule({ ...rule, muteGroups, muteKeywords, muteInDnd });
  }
  for (const [index, { displayName, phoneE164 }] of vipContacts.entries()) {
    const contact = { contactId: String(index), displayName, phoneNumbers: [phoneE164] };
    services.contactsStore.saveRule({ ...services.contactsStore.addContact(contact), isVip: true });
  }
}

/** Fields that have the same name and meaning in both formats are copied; the schema drops the rest. */
function toRawNotification(fields, startMs) {
  const { flags = [], messages = [], people = [], actions = [] } = fields;
  return rawNotificationSchema.parse(
    buildNotification({
      appLabel: null,
      ...fields,
      postTime: startMs + fields.postTime,
      when: fields.when === undefined ? 0 : startMs + fields.when,
      isCurrentUser: !fields.userId,
      flags: flags.reduce((mask, flagName) => mask | NOTIFICATION_FLAGS[flagName], 0),
      template: fields.template ? `android.app.Notification$${fields.template}` : null,
      messages: messages.map(({ senderName = null, senderUri = null, text = null, timestamp }) => ({
        text,
        timestamp: startMs + timestamp,
        sender: senderName === null ? null : { name: senderName, uri: senderUri, key: null },
      })),
      people: people.map((uri) => ({ name: null, uri, key: null })),
      actions: actions.map(({ title, hasRemoteInput }, index) => ({
        source: 'standard',
        index,
        title,
        semanticAction: 0,
        remoteInputs: hasRemoteInput ? [{ resultKey: 'reply', allowFreeFormInput: true }] : [],
      })),
    }),
  );
}
