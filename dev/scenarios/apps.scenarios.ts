import { createAppRule } from '../../src/rules/app-rule';
import type { AppHarness } from '../app-harness';
import { getSampleApp } from '../samples/sample-apps';
import { addSampleAppRules, setUpSampleDay } from '../samples/sample-history';
import { postSampleMessage } from '../samples/sample-notifications';
import type { Scenario } from './scenario';

const MESSAGES_ROUTE = `/apps/${getSampleApp('messages').packageId}`;

function addManyApps({ services }: AppHarness): void {
  for (let index = 100; index < 600; index += 1) {
    const label = index % 3 === 0 ? `App ${index} for Regional Public Transport` : `App ${index}`;
    const packageId = `com.example.app${index}`;
    const rule = createAppRule({ packageId, label, isMessagingApp: index < 104 });
    services.appRulesStore.saveRule(rule);
  }
}

export const scenarios: Scenario[] = [
  { name: 'apps-filled', route: '/apps', setUp: setUpSampleDay },
  { name: 'apps-empty', route: '/apps' },
  { name: 'apps-very-long', route: '/apps', setUp: addManyApps },
  {
    name: 'apps-no-matches',
    route: '/apps',
    setUp: addSampleAppRules,
    getSteps: (t) => [{ fill: t('apps.search'), text: 'radio' }],
  },
  {
    name: 'apps-permission-needed',
    route: '/apps',
    setUp: (harness) => {
      addSampleAppRules(harness);
      harness.platform.permissions.grantedNames.delete('notificationAccess');
      harness.services.reconciler.reconcileState();
    },
  },
  {
    name: 'app-rule-filled',
    route: MESSAGES_ROUTE,
    modelId: 'smart-band-7',
    setUp: setUpSampleDay,
  },
  {
    name: 'app-rule-default',
    route: MESSAGES_ROUTE,
    setUp: async (harness) => {
      await harness.pairBand();
      postSampleMessage(harness);
      await harness.advanceClock();
    },
  },
  {
    name: 'app-rule-icons',
    route: MESSAGES_ROUTE,
    setUp: setUpSampleDay,
    getSteps: (t) => [{ press: t('alertStyle.allIcons') }],
  },
  {
    name: 'app-rule-template-error',
    route: MESSAGES_ROUTE,
    setUp: addSampleAppRules,
    getSteps: (t) => [{ fill: t('alertStyle.template.title'), text: '{sender}: {body}' }],
  },
  {
    name: 'app-rule-recorder',
    route: MESSAGES_ROUTE,
    setUp: addSampleAppRules,
    getSteps: (t) => [{ press: t('alertStyle.vibration.record') }],
  },
  {
    name: 'app-rule-muted-words',
    route: `/apps/${getSampleApp('mail').packageId}`,
    setUp: setUpSampleDay,
    getSteps: (t) => [{ press: t('apps.lists.muteKeywords.title') }],
  },
  {
    name: 'app-rule-muted-chats',
    route: MESSAGES_ROUTE,
    setUp: setUpSampleDay,
    getSteps: (t) => [{ press: t('apps.lists.mutedChats.title') }, { press: 'Sam' }],
  },
  {
    name: 'app-rule-off',
    route: `/apps/${getSampleApp('news').packageId}`,
    modelId: 'smart-band-10',
    setUp: setUpSampleDay,
  },
  {
    name: 'app-rule-band-offline',
    route: MESSAGES_ROUTE,
    modelId: 'mi-band-2',
    setUp: async (harness) => {
      await setUpSampleDay(harness);
      harness.band.setInRange(false);
    },
    getSteps: (t) => [{ press: t('alertStyle.test.send') }],
  },
  {
    name: 'app-rule-relay',
    route: MESSAGES_ROUTE,
    setUp: async (harness) => {
      await harness.pairBand({ mode: 'relay' });
      addSampleAppRules(harness);
    },
    getSteps: (t) => [{ press: t('alertStyle.test.send') }],
  },
  {
    name: 'app-rule-unpaired',
    route: MESSAGES_ROUTE,
    setUp: addSampleAppRules,
    getSteps: (t) => [{ press: t('alertStyle.test.send') }],
  },
  { name: 'app-rule-not-found', route: '/apps/com.example.unknown' },
];
