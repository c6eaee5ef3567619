import {
  buildChatNotification,
  buildNotification,
} from '../../dev/fake-platform/notification-builders';
import { createAppRule } from '../../src/rules/app-rule';
import { MINUTE_MS, SECOND_MS } from '../../src/scheduler/durations';

export const BURST_SIZE = 1_000;

// Android keeps at most this many notifications of one app.
const MAX_KEYS_PER_APP = 50;
const CHAT_COUNT = 40;
const MAX_LISTED_MESSAGE_COUNT = 5;
const MUTE_KEYWORD = 'sale';

// The mean of `postRandomEvent`.
const NOTIFICATIONS_PER_EVENT = 1.45;

const createApp = (appLabel) => ({ appLabel, packageId: `org.example.${appLabel.toLowerCase()}` });
const CHAT_APPS = ['Chat', 'Talk', 'Team', 'Forum', 'Family'].map(createApp);
const MAIL_APP = createApp('Mail');
const DISABLED_APP = createApp('Game');

/** Posts chats, e-mails and notifications that the rules must mute, and later removes each. */
export class NotificationWorkload {
  /** By notification key. */
  activePosts = new Map();

  constructor(phone, oracle) {
    this.phone = phone;
    this.oracle = oracle;
    this.listener = phone.platform.notificationListener;
  }

  scheduleNotifications() {
    const { phone } = this;
    this.saveRule(MAIL_APP, { muteKeywords: [MUTE_KEYWORD] });
    this.saveRule(DISABLED_APP, { isEnabled: false });
    const singleCount = phone.plan.notificationCount - phone.plan.burstCount * BURST_SIZE;
    const eventCount = Math.ceil(singleCount / NOTIFICATIONS_PER_EVENT);
    phone.runAtRandomTimes(eventCount, () => this.postRandomEvent());
    phone.runAfter(phone.durationMs, () => this.postRemainder());
  }

  postRemainder() {
    const { plan, report } = this.phone;
    if (report.getFigure('Notifications: all') >= plan.notificationCount) return;
    this.postEmail({});
    this.phone.runAfter(10 * SECOND_MS, () => this.postRemainder());
  }

  /** One chat message per millisecond. */
  postBurst(index = 0) {
    this.postChatMessage(CHAT_COUNT + (index % (CHAT_APPS.length * MAX_KEYS_PER_APP)));
    if (index + 1 < BURST_SIZE) this.phone.runAfter(1, () => this.postBurst(index + 1));
  }

  postMegabyteBody() {
    this.postEmail({ text: 'long text '.repeat(100_000) });
  }

  saveRule({ packageId, appLabel }, changes) {
    const rule = createAppRule({ packageId, label: appLabel, isMessagingApp: true });
    this.phone.services.appRulesStore.saveRule({ ...rule, ...changes });
  }

  postRandomEvent() {
    const { random } = this.phone;
    const percentile = random.getInteger(0, 99);
    if (percentile < 45) this.postConversation();
    else if (percentile < 83) this.postEmail({ text: 'text '.repeat(random.getInteger(1, 80)) });
    // The band has no icon for an app that it has not seen.
    else if (percentile < 85) this.postEmail(createApp(`App${random.getInteger(1, 200)}`));
    else if (percentile < 90) this.postEmail({ text: MUTE_KEYWORD, isAllowed: false });
    else if (percentile < 95) this.postEmail({ ...DISABLED_APP, isAllowed: false });
    else this.postEmail({ progressMax: 100, isAllowed: false });
  }

  /** One to three messages, some of them within the duplicate window of the previous one. */
  postConversation() {
    const { phone } = this;
    const chatIndex = phone.random.getInteger(0, CHAT_COUNT - 1);
    for (let count = phone.random.getInteger(1, 3); count > 0; count -= 1) {
      const delayMs = phone.random.getInteger(0, 12 * SECOND_MS);
      phone.runAfter(delayMs, () => this.postChatMessage(chatIndex));
    }
  }

  /** Like a real chat app, it lists the earlier unread messages again. */
  postChatMessage(chatIndex) {
    const expectation = this.oracle.addExpectation({ category: 'Notifications' });
    const notification = buildChatNotification({
      ...CHAT_APPS[chatIndex % CHAT_APPS.length],
      postTime: this.phone.clock.getNowMs(),
      senderName: `P${chatIndex}`,
      text: expectation.token,
    });
    const unreadMessages = this.listener.activeNotifications.get(notification.key)?.messages ?? [];
    const messages = [...unreadMessages, ...notification.messages].slice(-MAX_LISTED_MESSAGE_COUNT);
    this.postNotification({ ...notification, messages }, expectation);
  }

  postEmail({ text = 'text', isAllowed = true, ...fields }) {
    const expectation = this.oracle.addExpectation({ category: 'Notifications', isAllowed });
    const notification = buildNotification({
      ...MAIL_APP,
      key: `0|${fields.packageId ?? MAIL_APP.packageId}|${this.oracle.tokenCount}|null|10100`,
      postTime: this.phone.clock.getNowMs(),
      category: 'email',
      title: 'Ana',
      text: `${expectation.token} ${text}`,
      ...fields,
    });
    this.postNotification(notification, expectation);
  }

  postNotification(notification, expectation) {
    const { phone, listener } = this;
    const { key } = notification;
    phone.report.addCount('Notifications: all');
    if (!this.activePosts.has(key)) this.scheduleRemoval(key);
    const earlierExpectations = this.activePosts.get(key) ?? [];
    for (const earlier of earlierExpectations) earlier.isReplaced = true;
    this.activePosts.set(key, [...earlierExpectations, expectation]);

    listener.postNotification(notification);
    if (!phone.isAppListening) this.oracle.markUnseen(expectation);
    // Apps often post the same content again.
    if (phone.random.getBoolean(0.1)) listener.postNotification(notification);
  }

  scheduleRemoval(key) {
    const { phone } = this;
    const maxDelayMs = phone.random.getBoolean(0.1) ? 10 * SECOND_MS : 30 * MINUTE_MS;
    phone.runAfter(phone.random.getInteger(0, maxDelayMs), () => {
      for (const expectation of this.activePosts.get(key)) expectation.endedAtMs = phone.elapsedMs;
      this.activePosts.delete(key);
      this.listener.removeNotification(key);
    });
  }
}
