import { Emitter } from '../../src/platform/emitter';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/scheduler/durations';
import {
  classifyDelivery,
  classifyRepetition,
  hasFailureCause,
  mayHaveLostIconRequest,
} from './classify-delivery';
import { observeBand, wasUnconfirmed } from './observe-band';
import { observeHistory } from './observe-history';

// The fixed length keeps a token that a text limit has cut from matching another one.
const TOKEN_PATTERN = /Q[0-9a-z]{4}/g;
const SUMMARY_PATTERN = /^(\d+) /;
const UNSEEN_CHECK_MS = 30 * SECOND_MS;
const ALERT_STORE_NAMES = ['active-calls', 'alert-queue', 'native-reminder-slots', 'pending-posts'];

/**
 * Compares what the workload caused with what the band received. Each notification, call and
 * reminder carries a unique token in its text. History is consulted only for an alert whose token
 * did not arrive, and each failure that it records must have a cause.
 */
export class DeliveryOracle {
  /** Emits `{ expectation, receipt }`. */
  deliveries = new Emitter();
  expectations = new Map();
  /** The time of day of each daily alert, by its title. */
  dailyTimesMs = new Map();
  unseenExpectations = new Set();
  latestSummary = null;
  tokenCount = 0;
  canAppListUnseen = true;
  listeningSinceMs = 0;

  constructor(phone) {
    this.phone = phone;
    this.report = phone.report;
    observeBand(phone, (receipt) => this.handleReceipt(receipt));
    observeHistory(phone, (entry) => this.handleHistoryEntry(entry));
    phone.platform.phoneNotifications.posts.subscribe((post) => this.handleOwnPost(post));
    phone.steps.subscribe(() => this.checkUnseenExpectations());
    phone.runEvery(HOUR_MS, () => this.settleExpectations(phone.elapsedMs));
  }

  createToken() {
    return `Q${(this.tokenCount++).toString(36).padStart(4, '0')}`;
  }

  /** `fields.category` is the report's name for this kind of alert. */
  addExpectation({ token = this.createToken(), timeoutMs = 3 * HOUR_MS, ...fields }) {
    const expectation = {
      token,
      isAllowed: true,
      createdAtMs: this.phone.elapsedMs,
      settlesAtMs: this.phone.elapsedMs + timeoutMs,
      /** When its call ended or its notification was removed. */
      endedAtMs: null,
      receipts: [],
      statusesByEntryId: new Map(),
      ...fields,
    };
    this.expectations.set(token, expectation);
    return expectation;
  }

  /** For a notification that Android posted while the app could not receive or store it. */
  markUnseen(expectation) {
    expectation.isUnseen = true;
    expectation.wasAppStopped = true;
    this.unseenExpectations.add(expectation);
  }

  recordDamage(storeName, recordText) {
    // Without this record, the app treats its next start like the first after installation.
    if (storeName === 'checked-posts') this.canAppListUnseen = false;
    if (!ALERT_STORE_NAMES.includes(storeName)) return;
    for (const [token, expectation] of this.expectations) {
      if (recordText.includes(token)) expectation.isDamaged = true;
    }
  }

  /** Classifies and releases the expectations that are due by `elapsedMs`. */
  settleExpectations(elapsedMs) {
    for (const expectation of this.expectations.values()) {
      if (expectation.settlesAtMs > elapsedMs) continue;
      this.expectations.delete(expectation.token);
      const figureName = classifyDelivery(expectation);
      if (figureName) this.report.addCount(figureName);
      else this.report.addViolation(`${expectation.category}: alert vanished`, expectation);
    }
  }

  /** A daily alert stands for its occurrence that is nearest to the local time. */
  findTokens(text) {
    for (const [title, timeOfDayMs] of this.dailyTimesMs) {
      if (!text.includes(title)) continue;
      return [`${title}/${Math.round((this.phone.wallClockMs - timeOfDayMs) / DAY_MS)}`];
    }
    return [...new Set(text.match(TOKEN_PATTERN))];
  }

  findExpectations(text) {
    return this.findTokens(text).flatMap((token) => this.expectations.get(token) ?? []);
  }

  handleReceipt(receipt) {
    this.trackSummary(receipt.text, receipt);
    for (const token of this.findTokens(receipt.text)) {
      const expectation = this.expectations.get(token);
      if (!expectation?.isAllowed) {
        this.report.addViolation('Band received a muted or outdated alert', { token });
        continue;
      }
      expectation.receipts.push(receipt);
      this.deliveries.emit({ expectation, receipt });
      if (expectation.receipts.length === 1) continue;
      const figureName = classifyRepetition(expectation, this.phone);
      if (figureName) this.report.addCount(figureName);
      else this.report.addViolation(`${expectation.category}: delivered twice`, expectation);
    }
  }

  /** In relay mode, the official app accepts an alert whether or not it can reach the band. */
  handleOwnPost({ channelId, title, body }) {
    if (channelId !== 'relay' || this.phone.band.isReachable) return;
    const text = `${title} ${body}`;
    this.trackSummary(text, null);
    for (const expectation of this.findExpectations(text)) expectation.isRelayedOutOfRange = true;
  }

  /** The count in a summary's title limits how many alerts History may record as summarized. */
  trackSummary(text, receipt) {
    const [, countText] = SUMMARY_PATTERN.exec(text) ?? [];
    if (!countText) return;
    const previous = this.latestSummary;
    if (previous?.receipt && previous.remainingCount > 0) {
      if (wasUnconfirmed(previous.receipt)) this.report.addCount('Repeats: unconfirmed summary');
      else this.report.addViolation('Summary counted too many alerts', previous);
    }
    this.latestSummary = { receipt, remainingCount: Number(countText) };
  }

  handleHistoryEntry({ id, text, status }) {
    const { phone, report } = this;
    if (status === 'summarized') {
      if (this.latestSummary?.remainingCount > 0) this.latestSummary.remainingCount -= 1;
      else report.addViolation('No summary covered an alert recorded as summarized', { text });
    }
    const expectations = this.findExpectations(text);
    for (const expectation of expectations) {
      expectation.statusesByEntryId.set(id, status);
      if (status === 'sent' || status === 'relayed') {
        expectation.mergedReceipts = expectations[0].receipts;
        expectation.mayLackIcon = mayHaveLostIconRequest(phone);
      }
      if (!hasFailureCause(status, expectation, phone)) {
        report.addViolation(`Recorded as ${status} without a cause`, expectation);
      }
    }
  }

  /** An unseen notification that is still on the phone after a recovery must be in History. */
  checkUnseenExpectations() {
    const { elapsedMs, isAppListening } = this.phone;
    if (!isAppListening) this.listeningSinceMs = null;
    else this.listeningSinceMs ??= elapsedMs;
    if (!isAppListening || elapsedMs - this.listeningSinceMs < UNSEEN_CHECK_MS) return;
    for (const expectation of this.unseenExpectations) {
      const isOnPhone = expectation.endedAtMs === null && !expectation.isReplaced;
      if (isOnPhone && this.canAppListUnseen) expectation.isUnseen = false;
    }
    this.unseenExpectations.clear();
    this.canAppListUnseen = true;
  }
}
