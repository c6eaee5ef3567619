import { equalBytes } from '@noble/ciphers/utils.js';

import {
  buildZeppOsFirmware,
  buildZeppOsWatchfaceBundle,
} from '../../../dev/band-simulator/zepp-os/sample-files';
import { createMemoryFile } from '../../../dev/fake-platform/fake-files';
import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import {
  buildSampleBytes,
  buildSampleFile,
  buildZeroFile,
} from '../../../dev/samples/sample-upload-files';
import {
  chooseFile,
  installChosenFile,
  installFile,
  uploadUntil,
} from '../../../dev/samples/sample-uploads';
import { createPairedContext } from '../../../test/create-test-context';
import { BAND_MODEL_IDS } from '../../band/band-models';
import { MINUTE_MS } from '../../scheduler/durations';
import { listUploadKinds } from './upload-checks';
import { UploadJobStore } from './upload-job-store';

const ALL_UPLOADS = BAND_MODEL_IDS.flatMap((modelId) =>
  listUploadKinds(modelId).map((kind) => ({ modelId, kind })),
);

const PROCEDURES = [
  { procedure: 'CRC-16 stream', modelId: 'mi-band-3', kind: 'firmware' },
  { procedure: 'CRC-32 stream', modelId: 'mi-band-5', kind: 'watchface' },
  { procedure: 'Mi Band 6 blocks', modelId: 'mi-band-6', kind: 'firmware' },
  { procedure: 'Zepp OS blocks', modelId: 'smart-band-7', kind: 'watchface' },
  { procedure: 'Xiaomi parts on GATT', modelId: 'smart-band-8', kind: 'watchface' },
  { procedure: 'Xiaomi parts on RFCOMM', modelId: 'smart-band-10', kind: 'firmware' },
];

async function finishUpload(context) {
  context.band.faults.operationDelayMs = 0;
  await context.advanceClock(2 * MINUTE_MS);
}

test.each(ALL_UPLOADS)('$modelId ends with exactly the bytes of a $kind', async (row) => {
  const context = await createPairedContext({ modelId: row.modelId });
  const bytes = buildSampleBytes(row.modelId, row.kind);

  await installFile(context, createMemoryFile('no-extension', bytes));

  const { installedFiles, protocolViolations } = context.band.state;
  expect(installedFiles.map((file) => equalBytes(file.bytes, bytes))).toEqual([true]);
  expect(protocolViolations).toEqual([]);
  expect(context.services.uploadStore.job).toMatchObject({ kind: row.kind, state: 'done' });
});

describe.each(PROCEDURES)('during an upload by $procedure', ({ modelId, kind }) => {
  async function createUploadingContext() {
    const context = await createPairedContext({ modelId });
    await uploadUntil(context, kind, 'partly-sent');
    return context;
  }

  test('an alert waits, and goes out afterwards', async () => {
    const context = await createUploadingContext();

    postSampleMessage(context);
    await context.advanceClock(500);
    expect(context.band.state.receivedAlerts).toHaveLength(0);

    await finishUpload(context);
    expect(context.band.state.receivedAlerts).toHaveLength(1);
  });

  test('a cancellation installs nothing and causes no reboot', async () => {
    const context = await createUploadingContext();

    context.services.uploadStore.cancelUpload();
    await finishUpload(context);

    expect(context.services.uploadStore.job.state).toBe('cancelled');
    expect(context.band.state).toMatchObject({ installedFiles: [], rebootCount: 0 });
  });

  test('a disconnection fails the job, which does not restart by itself', async () => {
    const context = await createUploadingContext();

    context.band.dropLink();
    await finishUpload(context);

    expect(context.services.uploadStore.job.errorCode).toBe('disconnected');
    expect(context.band.state).toMatchObject({ installedFiles: [], rebootCount: 0 });
  });

  test('a retry after a disconnection reconnects and completes', async () => {
    const context = await createUploadingContext();
    context.services.bandConnection.disconnect();
    await finishUpload(context);

    await context.awaitTask(context.services.uploadStore.startUpload({ shouldReconnect: true }));
    await finishUpload(context);

    expect(context.services.uploadStore.job.state).toBe('done');
  });

  test('a wake lock is held until the end', async () => {
    const context = await createUploadingContext();
    const { heldWakeLocks } = context.platform.backgroundRuntime;
    expect([...heldWakeLocks]).toContainEqual({ tag: 'upload' });

    await finishUpload(context);

    expect(heldWakeLocks.size + context.platform.clock.appTimerCount).toBe(0);
  });
});

test('a cancellation after the commit has no effect', async () => {
  const context = await createPairedContext();
  await uploadUntil(context, 'watchface', 'committed');

  context.services.uploadStore.cancelUpload();
  await finishUpload(context);

  expect(context.services.uploadStore.job.state).toBe('done');
});

test('the disconnection that cancels a Zepp OS upload is expected', async () => {
  const context = await createPairedContext({ modelId: 'smart-band-7' });
  const { uploadStore, bandConnection } = context.services;
  const expectations = [];
  bandConnection.disconnections.subscribe(() =>
    expectations.push(uploadStore.isDisconnectionExpected),
  );
  await uploadUntil(context, 'watchface', 'partly-sent');

  uploadStore.cancelUpload();
  await finishUpload(context);

  expect(expectations).toEqual([true]);
});

test('no disconnection is expected after a cancellation that keeps the link', async () => {
  const context = await createPairedContext({ modelId: 'mi-band-5' });
  await uploadUntil(context, 'watchface', 'partly-sent');

  context.services.uploadStore.cancelUpload();
  await context.advanceClock(2_000);

  expect(context.services.uploadStore.isDisconnectionExpected).toBe(false);
});

test('starting twice uploads once', async () => {
  const context = await createPairedContext();
  const { uploadStore } = context.services;
  await chooseFile(context, 'watchface');

  await context.awaitTask(Promise.all([uploadStore.startUpload(), uploadStore.startUpload()]));

  expect(context.band.state.installedFiles).toHaveLength(1);
  expect(uploadStore.job.state).toBe('done');
});

test('choosing a file during an upload does not replace the job', async () => {
  const context = await createPairedContext();
  await uploadUntil(context, 'watchface', 'partly-sent');

  await chooseFile(context, 'font');

  expect(context.services.uploadStore.job).toMatchObject({ kind: 'watchface', state: 'uploading' });
});

test('a job interrupted by process death is failed after the restart', async () => {
  const context = await createPairedContext();
  await uploadUntil(context, 'firmware', 'partly-sent');

  await context.restartProcess();
  await finishUpload(context);

  expect(context.services.uploadStore.job).toMatchObject({
    state: 'failed',
    errorCode: 'interrupted',
  });
  expect(context.band.state.installedFiles).toEqual([]);
});

test('the job is stored at its start, commit and end, and not at each progress step', async () => {
  const context = await createPairedContext();
  await chooseFile(context, 'watchface');
  context.band.faults.operationDelayMs = 400;
  const updateJob = jest.spyOn(UploadJobStore.prototype, 'updateJob');

  await installChosenFile(context);

  expect(updateJob).toHaveBeenCalledTimes(3);
  updateJob.mockRestore();
});

test('the foreground notification shows the progress only during the upload', async () => {
  const context = await createPairedContext();
  const { foregroundService } = context.platform;

  await uploadUntil(context, 'watchface', 'partly-sent');
  expect(foregroundService.notice).toMatchObject({
    title: 'Installing a watchface',
    body: 'About 19 s left',
    progressPercent: 40,
  });

  await finishUpload(context);
  expect(foregroundService.notice).toMatchObject({ body: 'Connected', progressPercent: null });
});

test('a failure is reported with the model and firmware only', async () => {
  const context = await createPairedContext();
  await uploadUntil(context, 'watchface', 'partly-sent');
  context.platform.diagnostics.setEnabled(true);

  context.band.dropLink();
  await context.advanceClock();

  expect(context.platform.diagnostics.sentReports).toEqual([
    {
      category: 'upload',
      errorCode: 'disconnected',
      model: 'mi-band-5',
      firmwareVersion: '1.0.1.32',
    },
  ]);
});

test('a file that cannot be read fails as unreadable', async () => {
  const context = await createPairedContext();
  const readBytes = () => Promise.reject(new Error('Storage failure'));

  await chooseFile(context, { ...buildZeroFile('a.bin', 100), readBytes });

  expect(context.services.uploadStore.job.errorCode).toBe('unreadable');
});

test('no read of a 1 MB file exceeds 128 KB', async () => {
  const context = await createPairedContext({ modelId: 'smart-band-7' });
  const bytes = buildZeppOsFirmware('smart-band-7', { fillerByteCount: 1_000_000 });
  const file = createMemoryFile('firmware.zip', bytes);
  const readBytes = jest.spyOn(file, 'readBytes');

  await installFile(context, file);

  expect(context.services.uploadStore.job.state).toBe('done');
  const lengths = readBytes.mock.calls.map(([, length]) => length);
  expect(Math.max(...lengths)).toBeLessThanOrEqual(128 * 1024);
});

describe('temporary files are deleted', () => {
  const bundle = createMemoryFile('a.zab', buildZeppOsWatchfaceBundle(['smart-band-7']));

  test.each([
    { event: 'an upload', finishJob: installChosenFile },
    { event: 'a dismissal', finishJob: ({ services }) => services.uploadStore.dismissJob() },
    { event: 'unpairing', finishJob: ({ services }) => services.bandConnection.forgetBand() },
  ])('after $event', async ({ finishJob }) => {
    const context = await createPairedContext({ modelId: 'smart-band-7' });
    await chooseFile(context, bundle);

    await finishJob(context);

    expect(context.platform.files.temporaryUris.size).toBe(0);
  });

  test('as soon as a file is refused', async () => {
    const context = await createPairedContext({ modelId: 'amazfit-band-7' });

    await chooseFile(context, bundle);

    expect(context.platform.files.temporaryUris.size).toBe(0);
  });

  test('after a dismissal during the inspection', async () => {
    const context = await createPairedContext({ modelId: 'smart-band-7' });
    const file = buildSampleFile('smart-band-7', 'firmware');
    const readBytes = (offset, length) => {
      context.services.uploadStore.dismissJob();
      return file.readBytes(offset, length);
    };

    await chooseFile(context, { ...file, readBytes });

    expect(context.platform.files.temporaryUris.size).toBe(0);
    expect(context.services.uploadStore.job).toBeNull();
  });
});
