import { createPairedContext } from '../../../test/create-test-context';
import { MINUTE_MS } from '../../scheduler/durations';
import { buildTestRequest } from '../alert-style/alert-sample';
import { buildCallSample } from './call-sample';

async function startTestCall(modelId = 'smart-band-7') {
  const context = await createPairedContext({ modelId });
  const { alertQueue, callSettings, localization } = context.services;
  const sample = buildCallSample('incoming', localization.t);
  alertQueue.enqueueAlert(buildTestRequest(callSettings.get().incoming.style, sample));
  await context.advanceClock(1_000);
  return context;
}

describe.each(['mi-band-2', 'mi-band-5', 'smart-band-7', 'smart-band-10'])('%s', (modelId) => {
  test('a test call opens the call screen', async () => {
    const { band } = await startTestCall(modelId);

    expect(band.state.ringingCall).toMatchObject({ title: 'Maya' });
  });

  test('a test call ends after 5 s', async () => {
    const context = await startTestCall(modelId);

    await context.advanceClock(5_000);

    expect(context.band.state.ringingCall).toBeNull();
  });
});

test('a test call ends although the process restarted', async () => {
  const context = await startTestCall();

  await context.restartProcess();
  await context.advanceClock(10_000);

  expect(context.band.state.ringingCall).toBeNull();
});

test('a test call ends when the band returns after the ending has expired', async () => {
  const context = await startTestCall();
  context.band.setInRange(false);
  await context.advanceClock(15 * MINUTE_MS);

  context.band.setInRange(true);
  await context.advanceClock(15 * MINUTE_MS);

  expect(context.band.state.receivedAlerts.map(({ kind }) => kind)).toEqual(['call', 'callEnded']);
});

test('the timeout of a test call does not end a real call', async () => {
  const context = await startTestCall();

  context.platform.telephony.setCallState('ringing', '+12025550143');
  await context.advanceClock(10_000);

  expect(context.band.state.ringingCall).toMatchObject({ title: 'Mum' });
});
