import { VIBRATION_PRESETS } from '../../src/band/vibration-pattern';
import { NOTIFICATION_FLAGS, type RawNotification } from '../../src/platform/raw-notification';
import { createAlertStyle } from '../../src/rules/alert-style';
import { type AppRule, createAppRule } from '../../src/rules/app-rule';
import { MINUTE_MS } from '../../src/scheduler/durations';
import type { AppHarness } from '../app-harness';
import { buildChatNotification, buildNotification } from '../fake-platform/notification-builders';
import { getSampleApp } from './sample-apps';

type SampleAppId = Parameters<typeof getSampleApp>[0];

interface SamplePost {
  ageMinutes: number;
  buildPost: (postTime: number) => RawNotification;
}

const ENABLED_APP_RULES: [SampleAppId, Partial<AppRule>][] = [
  ['messages', { style: createAlertStyle('message', VIBRATION_PRESETS.triple), muteGroups: true }],
  [
    'mail',
    {
      style: createAlertStyle('mail', VIBRATION_PRESETS.long),
      muteKeywords: ['sale', 'newsletter'],
    },
  ],
  ['bank', { style: createAlertStyle('star', VIBRATION_PRESETS.heartbeat) }],
  ['doorbell', { style: createAlertStyle('alarm', VIBRATION_PRESETS.double) }],
];

function defineMessage(ageMinutes: number, senderName: string, text: string, groupName?: string) {
  const fields = { senderName, text, groupName };
  return {
    ageMinutes,
    buildPost: (postTime: number) => buildChatNotification({ ...fields, postTime }),
  };
}

function definePost(ageMinutes: number, appId: SampleAppId, title: string, text: string) {
  const category = appId === 'mail' ? 'email' : null;
  const fields = { ...getSampleApp(appId), key: `${appId}-${ageMinutes}`, category, title, text };
  return {
    ageMinutes,
    buildPost: (postTime: number) => buildNotification({ ...fields, postTime }),
  };
}

function defineDownload(ageMinutes: number, progress: number) {
  const fields = {
    ...getSampleApp('files'),
    flags: NOTIFICATION_FLAGS.ongoing,
    title: 'holiday.zip',
    progress,
    progressMax: 100,
  };
  return {
    ageMinutes,
    buildPost: (postTime: number) => buildNotification({ ...fields, postTime }),
  };
}

function defineSeries(count: number, defineItem: (index: number) => SamplePost): SamplePost[] {
  return Array.from({ length: count }, (_, index) => defineItem(index));
}

const SAMPLE_POSTS: SamplePost[] = [
  defineMessage(3, 'Maya', "Lunch at one? I'll book it."),
  defineMessage(6, 'Jonas', 'Who is bringing the stove?', 'Weekend hike'),
  defineMessage(31, 'Priya', 'The forecast looks dry', 'Weekend hike'),
  defineMessage(48, 'Dad', 'Call me when you have a minute'),
  defineMessage(75, 'Jonas', 'The train leaves at 8:12', 'Weekend hike'),
  defineMessage(96, 'Maya', 'Running five minutes late'),
  defineMessage(131, 'Sam', 'The keys are under the mat'),
  defineMessage(170, 'Mum', 'Good luck today!'),
  defineMessage(228, 'Maya', 'Morning! Coffee first?'),
  defineMessage(760, 'Sam', 'See you tomorrow'),
  defineMessage(790, 'Priya', 'I can drive', 'Weekend hike'),
  definePost(9, 'doorbell', 'Front door', 'Someone is at the door'),
  definePost(14, 'mail', 'Petra', 'Roof estimate'),
  definePost(20, 'mail', 'Trail Gear', 'Our January newsletter'),
  definePost(58, 'bank', 'Card payment', '4.20 at Corner Coffee'),
  definePost(66, 'mail', 'Dr Okafor', 'Your appointment on Friday'),
  definePost(104, 'mail', 'Lena', 'Notes from the stand-up'),
  definePost(122, 'mail', 'City Library', 'Your book is ready'),
  definePost(155, 'mail', 'Tomas', 'Slides for Thursday'),
  definePost(188, 'mail', 'Rail tickets', 'Your seat reservation'),
  definePost(199, 'weather', 'Today', 'Cloudy, 6°'),
  ...defineSeries(4, (index) => defineDownload(27 - index, 20 + 25 * index)),
  ...defineSeries(23, (index) =>
    definePost(17 + 8 * index, 'news', 'Live', `Update ${23 - index}`),
  ),
  ...defineSeries(14, (index) => definePost(42 + 7 * index, 'shop', 'Deals', `${10 + index}% off`)),
  ...defineSeries(9, (index) =>
    definePost(92 + 41 * index, 'puzzles', 'Your turn', `Game ${index + 1}`),
  ),
];

/** Adds rules for four apps, each with its own icon and vibration. */
export function addSampleAppRules({ services }: AppHarness): void {
  for (const [appId, fields] of ENABLED_APP_RULES) {
    const { packageId, appLabel: label } = getSampleApp(appId);
    const defaultRule = createAppRule({ packageId, label, isMessagingApp: true });
    services.appRulesStore.saveRule({ ...defaultRule, ...fields });
  }
}

/**
 * Replays last evening and this morning through the real rules, and ends at the current time. It
 * sets the clock back meanwhile, so call it after pairing and before adding reminders or alarms.
 */
export async function addSampleDay(harness: AppHarness): Promise<void> {
  const { clock, notificationListener } = harness.platform;
  const endMs = harness.nowMs;
  addSampleAppRules(harness);
  const posts = [...SAMPLE_POSTS].sort((left, right) => right.ageMinutes - left.ageMinutes);
  clock.setSystemTime(endMs - (posts[0]?.ageMinutes ?? 0) * MINUTE_MS);
  for (const { ageMinutes, buildPost } of posts) {
    await harness.advanceClock(endMs - ageMinutes * MINUTE_MS - harness.nowMs);
    notificationListener.postNotification(buildPost(harness.nowMs));
  }
  await harness.advanceClock(endMs - harness.nowMs);
}

/** Pairs the simulated band directly, then adds the sample day. */
export async function setUpSampleDay(harness: AppHarness): Promise<void> {
  await harness.pairBand();
  await addSampleDay(harness);
}
