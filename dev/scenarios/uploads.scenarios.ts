import type { BandModelId } from '../../src/band/band-models';
import { MINUTE_MS } from '../../src/scheduler/durations';
import type { AppHarness } from '../app-harness';
import { buildXiaomiFirmwareImage } from '../band-simulator/xiaomi/sample-files';
import { createMemoryFile } from '../fake-platform/fake-files';
import { buildDamagedFile, buildSampleFile, buildZeroFile } from '../samples/sample-upload-files';
import { chooseFile, installFile, uploadUntil } from '../samples/sample-uploads';
import type { Scenario } from './scenario';

const route = '/uploads';

/** A scenario whose `setUp` starts with a paired band. */
function createScenario(name: string, modelId: BandModelId, setUp?: Scenario['setUp']): Scenario {
  return {
    name: `uploads-${name}`,
    route,
    modelId,
    setUp: async (harness) => {
      await harness.pairBand();
      await setUp?.(harness);
    },
  };
}

function choosePendingFile({ platform, services }: AppHarness): void {
  const readBytes = () => new Promise<never>(() => undefined);
  platform.files.nextPickedFile = { ...buildZeroFile('update.zip', 46_000_000), readBytes };
  void services.uploadStore.chooseFile();
  platform.files.nextPickedFile = undefined;
}

const pressInstall: Scenario['getSteps'] = (t) => [{ press: t('uploads.action.install') }];

const overviewScenarios: Scenario[] = [
  { name: 'uploads-unpaired', route },
  createScenario('empty', 'mi-band-5'),
  createScenario('unsupported', 'mi-band-hrx'),
  createScenario('offline', 'smart-band-9', ({ band }) => band.setInRange(false)),
  {
    name: 'uploads-relay',
    route,
    modelId: 'smart-band-8',
    setUp: (harness) => harness.pairBand({ mode: 'relay' }),
  },
  {
    name: 'uploads-key-required',
    route,
    modelId: 'mi-band-6',
    setUp: (harness) => harness.pairBand({ hasAuthKey: false }),
  },
  createScenario('resource-pending', 'mi-band-6', async (harness) => {
    await installFile(harness, 'firmware');
    harness.services.uploadStore.dismissJob();
  }),
];

const inspectionScenarios: Scenario[] = [
  createScenario('validating', 'smart-band-9', choosePendingFile),
  createScenario('ready-watchface', 'smart-band-7', (harness) => chooseFile(harness, 'watchface')),
  createScenario('ready-firmware', 'mi-band-5', (harness) => chooseFile(harness, 'firmware')),
  createScenario('ready-long-name', 'smart-band-8', (harness) => {
    const name = `${'aurora_borealis_animated_always_on_'.repeat(3)}final (2).bin`;
    return chooseFile(harness, { ...buildSampleFile('smart-band-8', 'watchface'), name });
  }),
  {
    ...createScenario('confirm-firmware', 'mi-band-5', (harness) =>
      chooseFile(harness, 'firmware'),
    ),
    getSteps: pressInstall,
  },
  {
    ...createScenario('confirm-watchface', 'smart-band-9', (harness) =>
      chooseFile(harness, 'watchface'),
    ),
    getSteps: pressInstall,
  },
];

const refusalScenarios: Scenario[] = [
  createScenario('refused-other-model', 'mi-band-5', (harness) =>
    chooseFile(harness, buildSampleFile('mi-band-4', 'firmware')),
  ),
  createScenario('refused-unverified', 'smart-band-9', (harness) =>
    chooseFile(harness, createMemoryFile('update.bin', buildXiaomiFirmwareImage('smart-band-9'))),
  ),
  createScenario('refused-damaged', 'amazfit-band-7', (harness) =>
    chooseFile(harness, buildDamagedFile('amazfit-band-7', 'firmware')),
  ),
  createScenario('refused-low-battery', 'mi-band-3', (harness) => {
    harness.band.setBattery(25);
    return chooseFile(harness, 'firmware');
  }),
  createScenario('refused-offline', 'smart-band-7', (harness) => {
    harness.services.bandConnection.disconnect();
    return chooseFile(harness, 'watchface');
  }),
];

const transferScenarios: Scenario[] = [
  createScenario('sending', 'smart-band-7', (harness) =>
    uploadUntil(harness, 'watchface', 'partly-sent'),
  ),
  createScenario('committing', 'mi-band-5', (harness) =>
    uploadUntil(harness, 'firmware', 'committed'),
  ),
  createScenario('restarting', 'mi-band-5', (harness) =>
    uploadUntil(harness, 'firmware', 'rebooting'),
  ),
  createScenario('done-watchface', 'smart-band-7', (harness) => installFile(harness, 'watchface')),
  createScenario('done-firmware', 'mi-band-5', (harness) => installFile(harness, 'firmware')),
  createScenario('done-font', 'mi-band-4', (harness) => installFile(harness, 'font')),
  createScenario('cancelled', 'mi-band-5', async (harness) => {
    await uploadUntil(harness, 'resource', 'partly-sent');
    harness.services.uploadStore.cancelUpload();
    await harness.advanceClock(MINUTE_MS);
  }),
  createScenario('failed-disconnected', 'smart-band-7', async (harness) => {
    await uploadUntil(harness, 'watchface', 'partly-sent');
    harness.band.setInRange(false);
  }),
  createScenario('failed-interrupted', 'smart-band-7', async (harness) => {
    await uploadUntil(harness, 'watchface', 'partly-sent');
    await harness.restartProcess();
  }),
  createScenario('failed-unconfirmed', 'smart-band-7', async (harness) => {
    await uploadUntil(harness, 'firmware', 'rebooting');
    harness.band.setInRange(false);
    await harness.advanceClock(16 * MINUTE_MS);
  }),
];

export const scenarios = [
  ...overviewScenarios,
  ...inspectionScenarios,
  ...refusalScenarios,
  ...transferScenarios,
];
