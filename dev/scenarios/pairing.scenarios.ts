import { strToU8 } from 'fflate';

import { BluetoothError } from '../../src/platform/bluetooth';
import { SIMULATED_AUTH_KEY_HEX } from '../band-simulator/simulated-models';
import { createMemoryFile } from '../fake-platform/fake-files';
import { buildMiFitnessLog, SAMPLE_NEARBY_DEVICES } from '../samples/sample-pairing';
import type { Scenario } from './scenario';

type StepFactory = NonNullable<Scenario['getSteps']>;
type SetUp = NonNullable<Scenario['setUp']>;

const awaitScanResults: StepFactory = () => [{ advanceMs: 1_000 }];
const awaitScanEnd: StepFactory = () => [{ advanceMs: 20_000 }];
const selectBand: StepFactory = (_, { band }) => [{ advanceMs: 1_000 }, { press: band.name }];

const openKeyEntry: StepFactory = (t, harness) => [
  ...selectBand(t, harness),
  { press: t('pairing.mode.direct.summary') },
  { press: t('onboarding.continue') },
];

const connectWithKey: StepFactory = (t, harness) => [
  ...openKeyEntry(t, harness),
  { press: t('pairing.key.paste') },
  { press: t('pairing.connect') },
  { advanceMs: 1_000 },
];

const openKeyGuide: StepFactory = (t, harness) => [
  ...openKeyEntry(t, harness),
  { press: t('pairing.guide.title') },
];

const importLog: StepFactory = (t, harness) => [
  ...openKeyGuide(t, harness),
  { press: t('pairing.guide.pickLog') },
];

const SAMPLE_LOG = createMemoryFile(
  'XiaomiFit.main.log',
  strToU8(buildMiFitnessLog(SIMULATED_AUTH_KEY_HEX)),
);

function offerFile(file: typeof SAMPLE_LOG): SetUp {
  return ({ platform }) => {
    platform.files.nextPickedFile = file;
  };
}

const connectOfficialApp: SetUp = ({ band }) => band.setOfficialAppConnected(true);

const addNearbyDevices: SetUp = ({ band, platform }) => {
  band.setOfficialAppConnected(true);
  platform.bluetooth.otherDevices = SAMPLE_NEARBY_DEVICES;
};

const pairScenarios: Omit<Scenario, 'route'>[] = [
  { name: 'pair-scan-loading' },
  { name: 'pair-scan-filled', setUp: addNearbyDevices, getSteps: awaitScanResults },
  { name: 'pair-scan-finished', getSteps: awaitScanEnd },
  {
    name: 'pair-scan-unsupported',
    setUp: addNearbyDevices,
    getSteps: (t) => [{ advanceMs: 1_000 }, { press: t('pairing.scan.unsupported') }],
  },
  { name: 'pair-scan-empty', setUp: ({ band }) => band.setInRange(false), getSteps: awaitScanEnd },
  {
    name: 'pair-scan-bluetooth-off',
    setUp: ({ platform }) => platform.bluetooth.setEnabled(false),
  },
  {
    name: 'pair-scan-permission-needed',
    setUp: ({ platform }) => platform.permissions.setGranted('bluetooth', false),
  },
  {
    name: 'pair-scan-location-off',
    setUp: ({ platform }) => {
      platform.bluetooth.scanError = new BluetoothError('location-off', 'Location is disabled');
    },
    getSteps: awaitScanResults,
  },
  {
    name: 'pair-mode-shared',
    modelId: 'mi-band-6',
    setUp: connectOfficialApp,
    getSteps: selectBand,
  },
  {
    name: 'pair-mode-relay',
    modelId: 'smart-band-9',
    setUp: connectOfficialApp,
    getSteps: selectBand,
  },
  { name: 'pair-key-empty', modelId: 'smart-band-9', getSteps: openKeyEntry },
  {
    name: 'pair-key-invalid',
    getSteps: (t, harness) => [
      ...openKeyEntry(t, harness),
      { fill: t('pairing.key.label'), text: '0x0123456789abcdefO123456789abcdef' },
    ],
  },
  { name: 'pair-guide-account', getSteps: openKeyGuide },
  {
    name: 'pair-guide-log',
    modelId: 'smart-band-9',
    setUp: offerFile(SAMPLE_LOG),
    getSteps: openKeyGuide,
  },
  {
    name: 'pair-guide-loading',
    modelId: 'smart-band-9',
    setUp: offerFile({ ...SAMPLE_LOG, readBytes: () => new Promise(() => undefined) }),
    getSteps: importLog,
  },
  {
    name: 'pair-guide-error',
    modelId: 'smart-band-9',
    setUp: offerFile(createMemoryFile('empty.log', new Uint8Array())),
    getSteps: importLog,
  },
  {
    name: 'pair-connect-confirmation',
    modelId: 'smart-band-8',
    setUp: ({ band }) => {
      band.faults.operationDelayMs = 1_000;
    },
    getSteps: (t, harness) => [
      ...connectWithKey(t, harness),
      { run: () => harness.services.bandConnection.events.emit({ type: 'confirmationRequested' }) },
    ],
  },
  {
    name: 'pair-connect-loading',
    setUp: ({ band }) => {
      band.faults.operationDelayMs = 2_000;
    },
    getSteps: connectWithKey,
  },
  {
    name: 'pair-connect-wrong-key',
    setUp: ({ band }) => {
      band.authKey = new Uint8Array(16);
    },
    getSteps: connectWithKey,
  },
  {
    name: 'pair-connect-conflict',
    modelId: 'smart-band-9',
    setUp: connectOfficialApp,
    getSteps: connectWithKey,
  },
];

const relayScenario: Omit<Scenario, 'name'> = {
  route: '/pair/relay',
  modelId: 'smart-band-9',
  setUp: (harness) => harness.pairBand({ mode: 'relay' }),
};

export const scenarios: Scenario[] = [
  ...pairScenarios.map((scenario) => ({ ...scenario, route: '/pair' })),
  { name: 'pair-unlisted', route: '/pair/unlisted', getSteps: () => [{ press: 'Smart Band 9' }] },
  {
    name: 'pair-shared-link',
    route: '/pair/shared-link',
    setUp: (harness) => harness.pairBand({ hasAuthKey: false }),
  },
  { ...relayScenario, name: 'pair-relay-instructions' },
  {
    ...relayScenario,
    name: 'pair-relay-confirmation',
    getSteps: (t) => [{ press: t('pairing.relay.test') }],
  },
  {
    ...relayScenario,
    name: 'pair-relay-help',
    getSteps: (t) => [{ press: t('pairing.relay.test') }, { press: t('pairing.relay.deny') }],
  },
];
