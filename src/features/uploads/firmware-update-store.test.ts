import {
  chooseFile,
  installChosenFile,
  installFile,
  uploadUntil,
} from '../../../dev/samples/sample-uploads';
import { createPairedContext } from '../../../test/create-test-context';
import { MINUTE_MS } from '../../scheduler/durations';

/** A Mi Band 5 that is going from 1.0.1.32 to 1.0.2.24. */
async function createRebootingContext() {
  const context = await createPairedContext({ modelId: 'mi-band-5' });
  await uploadUntil(context, 'firmware', 'rebooting');
  context.band.faults.operationDelayMs = 0;
  return context;
}

test('the commit clears the cached firmware version', async () => {
  const context = await createPairedContext();

  await uploadUntil(context, 'firmware', 'committed');

  expect(context.services.pairedBandStore.band.firmwareVersion).toBeNull();
});

test('a firmware job is done only when the band reports the new version', async () => {
  const context = await createRebootingContext();
  expect(context.services.uploadStore.job.state).toBe('uploading');

  await context.advanceClock(MINUTE_MS);

  expect(context.services.uploadStore.job.state).toBe('done');
  expect(context.services.pairedBandStore.band.firmwareVersion).toBe('1.0.2.24');
});

test('a band that returns with its old version fails the job', async () => {
  const context = await createRebootingContext();
  context.band.firmwareVersion = '1.0.1.32';

  await context.advanceClock(MINUTE_MS);

  expect(context.services.uploadStore.job.errorCode).toBe('version-unchanged');
});

test('a band that does not return fails the job after 15 minutes', async () => {
  const context = await createRebootingContext();
  context.band.setInRange(false);

  await context.advanceClock(15 * MINUTE_MS);

  expect(context.services.uploadStore.job.errorCode).toBe('version-unconfirmed');
});

test('a band that returns late with the new version completes the job', async () => {
  const context = await createRebootingContext();
  context.band.setInRange(false);
  await context.advanceClock(20 * MINUTE_MS);

  context.band.setInRange(true);
  await context.advanceClock(MINUTE_MS);

  expect(context.services.uploadStore.job).toMatchObject({ state: 'done', errorCode: null });
});

test('the version is still checked after process death during the reboot', async () => {
  const context = await createRebootingContext();

  await context.restartProcess();
  await context.advanceClock(MINUTE_MS);

  expect(context.services.uploadStore.job.state).toBe('done');
});

test('a link lost at the commit is resolved by the version check', async () => {
  const context = await createPairedContext();
  await uploadUntil(context, 'firmware', 'committed');

  context.band.dropLink();
  await context.advanceClock(MINUTE_MS);

  expect(context.services.uploadStore.job.errorCode).toBe('version-unchanged');
});

test('the version is read again from a band that keeps its link after the commit', async () => {
  const context = await createPairedContext();
  await chooseFile(context, 'firmware');
  context.band.reboot = () => undefined;

  await installChosenFile(context);

  expect(context.services.pairedBandStore.band.firmwareVersion).toBe('1.0.2.24');
});

describe('isDisconnectionExpected', () => {
  test('is false before the commit', async () => {
    const context = await createPairedContext();

    await uploadUntil(context, 'firmware', 'partly-sent');

    expect(context.services.uploadStore.isDisconnectionExpected).toBe(false);
  });

  test('is true during the reboot, also after process death', async () => {
    const context = await createRebootingContext();

    await context.restartProcess();

    expect(context.services.uploadStore.isDisconnectionExpected).toBe(true);
  });

  test.each([
    { isInRange: true, minuteCount: 1 },
    { isInRange: false, minuteCount: 15 },
  ])('is false after $minuteCount min with isInRange=$isInRange', async (row) => {
    const context = await createRebootingContext();
    context.band.setInRange(row.isInRange);

    await context.advanceClock(row.minuteCount * MINUTE_MS);

    expect(context.services.uploadStore.isDisconnectionExpected).toBe(false);
  });
});

test.each([
  { modelId: 'mi-band-2', expected: false },
  { modelId: 'mi-band-3', expected: true },
  { modelId: 'mi-band-6', expected: true },
  { modelId: 'smart-band-7', expected: false },
])('isResourcePending is $expected after firmware on $modelId', async ({ modelId, expected }) => {
  const context = await createPairedContext({ modelId });

  await installFile(context, 'firmware');

  expect(context.services.firmwareUpdateStore.isResourcePending).toBe(expected);
});

test('a resource upload completes the firmware update', async () => {
  const context = await createPairedContext();
  await installFile(context, 'firmware');

  await installFile(context, 'resource');

  expect(context.services.firmwareUpdateStore.isResourcePending).toBe(false);
});
