import type { ButtonAction } from '../../src/features/button-actions/button-action';
import type { AppHarness, PairBandOptions } from '../app-harness';
import {
  addSampleBindings,
  bindAction,
  buildHttpAction,
  pressBandKey,
  stubHttpAdapter,
} from '../samples/sample-bindings';
import { addSampleProfiles } from '../samples/sample-profiles';
import type { Scenario } from './scenario';

const WEBHOOK_ACTION = {
  type: 'webhook',
  name: '',
  url: 'https://hooks.example/trigger/lights/key/d41d8cd9',
  webhookMethod: 'POST',
} as const;

async function setUpBindings(harness: AppHarness, options?: PairBandOptions): Promise<void> {
  await harness.pairBand(options);
  addSampleBindings(harness);
  harness.platform.phoneStatus.setInUse(true);
}

async function setUpRelaySession(harness: AppHarness): Promise<void> {
  await setUpBindings(harness, { mode: 'relay' });
  harness.services.bindingStore.settings.update({ isRelaySessionEnabled: true });
}

async function setUpWithoutPermissions(harness: AppHarness): Promise<void> {
  await setUpBindings(harness);
  harness.platform.permissions.setGranted('camera', false);
  harness.platform.permissions.setGranted('overlay', false);
}

const list = { route: '/button-actions', modelId: 'smart-band-7', setUp: setUpBindings } as const;
const editor = { ...list, route: '/button-actions/musicNext' };
const selfieEditor = { ...list, route: '/button-actions/triplePress' };

function createEditorScenario(name: string, action: ButtonAction): Scenario {
  return {
    ...editor,
    name: `action-editor-${name}`,
    setUp: async (harness) => {
      await setUpBindings(harness);
      addSampleProfiles(harness);
      bindAction(harness, 'musicNext', action);
    },
  };
}

function createTestScenario(name: string, response: number | 'error' | 'pending'): Scenario {
  return {
    ...editor,
    name: `action-editor-test-${name}`,
    getSteps: (t, harness) => [
      { run: () => stubHttpAdapter(harness, response) },
      { press: t('buttonActions.editor.test') },
    ],
  };
}

const listScenarios: Scenario[] = [
  {
    name: 'button-actions-filled',
    ...list,
    getSteps: (_, harness) => [{ run: () => pressBandKey(harness, 'next') }],
  },
  { name: 'button-actions-empty', ...list, setUp: (harness) => harness.pairBand() },
  { name: 'button-actions-unpaired', route: list.route },
  { name: 'button-actions-button', ...list, modelId: 'mi-band-2' },
  { name: 'button-actions-unsupported', ...list, modelId: 'mi-band-3' },
  { name: 'button-actions-permission', ...list, setUp: setUpWithoutPermissions },
  {
    name: 'button-actions-offline',
    ...list,
    getSteps: (_, { band }) => [{ run: () => band.setInRange(false) }],
  },
  {
    name: 'button-actions-error',
    ...list,
    setUp: async (harness) => {
      await setUpBindings(harness);
      const url = 'https://a-very-long-host-name.living-room.home.example/secret';
      bindAction(harness, 'musicPrevious', { ...WEBHOOK_ACTION, type: 'speakerRoutine', url });
      const disabledBinding = { action: WEBHOOK_ACTION, isEnabled: false };
      harness.services.bindingStore.saveBinding({ gesture: 'doublePress', ...disabledBinding });
      stubHttpAdapter(harness, 'error');
      await pressBandKey(harness, 'previous');
      stubHttpAdapter(harness, 'pending');
      await pressBandKey(harness, 'next');
    },
  },
  {
    name: 'button-actions-shared-link',
    ...list,
    modelId: 'mi-band-5',
    setUp: (harness) => setUpBindings(harness, { hasAuthKey: false }),
  },
  {
    name: 'button-actions-relay-off',
    ...list,
    setUp: (harness) => setUpBindings(harness, { mode: 'relay' }),
  },
  { name: 'button-actions-relay-on', ...list, setUp: setUpRelaySession },
];

const editorScenarios: Scenario[] = [
  { name: 'action-editor-empty', ...list, route: '/button-actions/musicPlay' },
  createEditorScenario(
    'http',
    buildHttpAction({ method: 'POST', headers: 'X-Api-Key: 7f3a91', body: '{"door": "open"}' }),
  ),
  createEditorScenario('webhook', WEBHOOK_ACTION),
  createEditorScenario('broadcast', {
    type: 'broadcast',
    name: 'Torch',
    intentAction: 'band.TORCH',
    packageId: 'com.arlosoft.macrodroid',
    extras: 'state=on',
  }),
  createEditorScenario('tasker', { type: 'taskerTask', taskName: 'Good night' }),
  createEditorScenario('profile', { type: 'switchProfile', profileId: null }),
  createEditorScenario('pause', { type: 'pauseAlerts', pauseMinutes: 60 }),
  createEditorScenario('countdown', { type: 'startCountdown', countdownMinutes: 25 }),
  { name: 'action-editor-selfie', ...selfieEditor },
  createTestScenario('ok', 200),
  createTestScenario('failed', 500),
  createTestScenario('loading', 'pending'),
  {
    name: 'action-editor-error',
    ...editor,
    getSteps: (t) => [
      { fill: t('buttonActions.editor.url'), text: 'garage.example/open' },
      { fill: t('buttonActions.editor.headers'), text: 'Bearer 7f3a91' },
      { press: t('common.save') },
    ],
  },
  {
    name: 'action-editor-change',
    ...editor,
    getSteps: (t) => [{ press: t('buttonActions.editor.change') }],
  },
  {
    name: 'action-editor-permission',
    ...selfieEditor,
    setUp: setUpWithoutPermissions,
    getSteps: (t) => [{ press: t('common.save') }],
  },
  {
    name: 'action-editor-relay',
    ...list,
    route: '/button-actions/musicPlay',
    setUp: setUpRelaySession,
  },
  { name: 'action-editor-unsupported', ...editor, modelId: 'mi-band-2' },
  { name: 'action-editor-not-found', route: '/button-actions/unknown' },
];

export const scenarios: Scenario[] = [...listScenarios, ...editorScenarios];
