import type { AppHarness } from '../app-harness';
import type { Scenario } from './scenario';

const LONG_REPLY = "I'm in a meeting until this afternoon and will answer then";

function fillReplies({ services: { quickRepliesStore } }: AppHarness): void {
  quickRepliesStore.saveReply({ text: LONG_REPLY }, 0);
  while (!quickRepliesStore.isFull) {
    quickRepliesStore.saveReply({ text: `There in ${quickRepliesStore.replies.length} minutes` });
  }
}

const pairedList = {
  route: '/quick-replies',
  modelId: 'smart-band-7',
  setUp: (harness: AppHarness) => harness.pairBand(),
} as const;

const newReply = { ...pairedList, route: '/quick-replies/new' };

export const scenarios: Scenario[] = [
  { name: 'quick-replies-filled', ...pairedList },
  { name: 'quick-replies-experimental', ...pairedList, modelId: 'smart-band-8' },
  { name: 'quick-replies-unsupported', ...pairedList, modelId: 'mi-band-5' },
  {
    name: 'quick-replies-empty',
    route: '/quick-replies',
    setUp: ({ services: { quickRepliesStore } }) => {
      for (const { id } of quickRepliesStore.replies) quickRepliesStore.removeReply(id);
    },
  },
  {
    name: 'quick-replies-full',
    ...pairedList,
    getSteps: (t, harness) => [
      { run: () => fillReplies(harness) },
      { press: t('quickReplies.add') },
    ],
  },
  {
    name: 'quick-replies-offline',
    ...pairedList,
    getSteps: (_, { band }) => [{ run: () => band.setInRange(false) }],
  },
  {
    name: 'quick-replies-syncing',
    ...pairedList,
    setUp: async (harness) => {
      await harness.pairBand();
      harness.band.faults.operationDelayMs = 4_000;
      fillReplies(harness);
    },
  },
  {
    name: 'quick-replies-error',
    ...pairedList,
    setUp: async (harness) => {
      await harness.pairBand();
      harness.band.faults.transformFrame = () => [];
      harness.services.quickRepliesStore.moveReply(3, 0);
      await harness.advanceClock(15_000);
    },
  },
  {
    name: 'quick-replies-permission',
    ...pairedList,
    getSteps: (_, { platform }) => [
      { run: () => platform.permissions.setGranted('notificationAccess', false) },
    ],
  },
  { name: 'reply-editor-empty', ...newReply },
  { name: 'reply-editor-filled', ...pairedList, route: '/quick-replies/onMyWay' },
  {
    name: 'reply-editor-error',
    ...newReply,
    getSteps: (t) => [{ fill: t('quickReplies.editor.text'), text: `${LONG_REPLY}, I promise` }],
  },
  { name: 'reply-editor-full', ...newReply, setUp: fillReplies },
  { name: 'reply-editor-not-found', route: '/quick-replies/unknown' },
];
