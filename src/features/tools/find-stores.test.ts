import { createPairedContext } from '../../../test/create-test-context';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';
import { createServices } from '../../services/create-services';

let context;

async function setFindPhone(isActive) {
  context.band.performInput({ type: 'setFindPhone', isActive });
  await context.advanceClock(2 * SECOND_MS);
}

describe.each(['mi-band-5', 'smart-band-7', 'smart-band-9'])('on %s', (modelId) => {
  beforeEach(async () => {
    context = await createPairedContext({ modelId });
    await context.advanceClock(MINUTE_MS);
  });

  describe('find band', () => {
    beforeEach(async () => {
      context.services.findBandStore.startFindBand();
      await context.advanceClock(SECOND_MS);
    });

    test('makes the band signal', () => {
      expect(context.band.state.isFindBandActive).toBe(true);
    });

    test('ends after 30 s', async () => {
      await context.advanceClock(30 * SECOND_MS);

      expect(context.band.state.isFindBandActive).toBe(false);
    });

    test('is ended by the next process after a kill', async () => {
      await context.restartProcess();
      await context.advanceClock(10 * SECOND_MS);

      expect(context.band.state.isFindBandActive).toBe(false);
    });

    test('becomes inactive when the link is lost', () => {
      context.band.setInRange(false);

      expect(context.services.findBandStore.isActive).toBe(false);
    });
  });

  describe('find phone', () => {
    beforeEach(() => setFindPhone(true));

    test('rings at maximum volume', () => {
      expect(context.services.phoneRingStore.activeRing).toMatchObject({
        reason: 'findPhone',
        volume: 'maximum',
      });
    });

    test('stops when the band ends the search', async () => {
      await setFindPhone(false);

      expect(context.platform.ringer.isRinging).toBe(false);
    });

    test("ends the band's search when the ring is dismissed", async () => {
      context.services.phoneRingStore.dismissRing('findPhone');
      await context.advanceClock(SECOND_MS);

      expect(context.band.state.isFindPhoneActive).toBe(false);
    });
  });
});

test('find band becomes inactive when it is stopped on the band', async () => {
  context = await createPairedContext({ modelId: 'smart-band-7' });
  context.services.findBandStore.startFindBand();
  await context.advanceClock(SECOND_MS);

  context.band.performInput({ type: 'stopFindBand' });
  await context.advanceClock(SECOND_MS);

  expect(context.services.findBandStore.isActive).toBe(false);
});

describe('find band in a process that is still connecting', () => {
  async function startFindBandInNewProcess(isInRange) {
    context = await createPairedContext();
    await context.platform.process.terminate();
    context.band.setInRange(isInRange);
    context.services = createServices(context.platform);
    context.services.findBandStore.startFindBand();
  }

  test('makes the band signal once it is connected', async () => {
    await startFindBandInNewProcess(true);
    await context.advanceClock(5 * SECOND_MS);

    expect(context.band.state.isFindBandActive).toBe(true);
  });

  test('fails if the band does not connect within 30 s', async () => {
    await startFindBandInNewProcess(false);
    await context.advanceClock(30 * SECOND_MS);

    expect(context.services.findBandStore.state).toBe('failed');
  });
});

test('startFindBand returns false in relay mode', async () => {
  context = await createPairedContext({ mode: 'relay' });

  expect(context.services.findBandStore.startFindBand()).toBe(false);
});

test('the find phone request that stops a wake-up does not ring the phone', async () => {
  context = await createPairedContext({ modelId: 'mi-band-3' });
  context.services.napStore.startNap();
  await context.advanceClock(21 * MINUTE_MS);

  await setFindPhone(true);

  expect(context.platform.ringer.startCount).toBe(0);
});
