import { createTestContext } from '../../test/create-test-context';
import { MINUTE_MS } from '../scheduler/durations';

const SUPERVISION_TIMEOUT_MS = 20_000;

describe.each([
  { modelId: 'mi-band-2', firmwareVersion: '1.0.0.39' },
  { modelId: 'mi-band-2', firmwareVersion: '1.0.1.69' },
  { modelId: 'mi-band-5', firmwareVersion: '1.0.1.32' },
  { modelId: 'smart-band-7', firmwareVersion: '2.0.0.2' },
  { modelId: 'smart-band-8', firmwareVersion: '2.3.14' },
  { modelId: 'smart-band-9', firmwareVersion: '1.3.2' },
  { modelId: 'smart-band-9', firmwareVersion: '2.3.97' },
])('$modelId $firmwareVersion, after the signal is lost', ({ modelId, firmwareVersion }) => {
  let context;

  async function sendAlert(kind) {
    context.services.alertQueue.enqueueAlert({ kind, title: 'Maya' });
    await context.advanceClock(SUPERVISION_TIMEOUT_MS);
  }

  async function sendAlertWithoutSignal(kind) {
    context.band.loseSignal(SUPERVISION_TIMEOUT_MS);
    await sendAlert(kind);
    context.band.setInRange(true);
    await context.advanceClock(MINUTE_MS);
  }

  function listReceivedKinds() {
    return context.band.state.receivedAlerts.map(({ kind }) => kind);
  }

  beforeEach(async () => {
    context = createTestContext({ modelId });
    context.band.firmwareVersion = firmwareVersion;
    await context.pairBand();
  });

  test('a message arrives on the next link', async () => {
    await sendAlert('message');

    await sendAlertWithoutSignal('message');

    expect(listReceivedKinds()).toEqual(['notification', 'notification']);
  });

  test('a call ending arrives on the next link', async () => {
    await sendAlert('call');

    await sendAlertWithoutSignal('callEnded');

    expect(listReceivedKinds()).toEqual(['call', 'callEnded']);
  });
});
