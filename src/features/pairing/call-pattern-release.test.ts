import { createTestContext } from '../../../test/create-test-context';
import { SECOND_MS } from '../../scheduler/durations';

const BUILT_IN_PATTERN_ID = 252;

let context;
let pairingStore;

beforeEach(async () => {
  context = createTestContext({ modelId: 'smart-band-10' });
  pairingStore = context.services.pairingStore;
  context.band.state.callPatternId = BUILT_IN_PATTERN_ID;
  await context.pairBand();
  context.services.alertQueue.enqueueAlert({ kind: 'call' });
  await context.advanceClock(SECOND_MS);
});

test("a call replaces the band's call vibration", () => {
  expect(context.band.state.callPatternId).not.toBe(BUILT_IN_PATTERN_ID);
});

test('a forgotten band has its previous call vibration', async () => {
  await context.awaitTask(pairingStore.forgetBand());

  expect(context.band.state.callPatternId).toBe(BUILT_IN_PATTERN_ID);
});

test('a band has its previous call vibration after a change to relay mode', async () => {
  pairingStore.selectPairedBand(context.services.bandConnection.band);

  await context.awaitTask(pairingStore.pairCandidate('relay'));

  expect(context.band.state.callPatternId).toBe(BUILT_IN_PATTERN_ID);
});

test('a band that does not answer is forgotten after 5 s', async () => {
  context.band.faults.transformFrame = () => [];

  void pairingStore.forgetBand();
  await context.advanceClock(5 * SECOND_MS);

  expect(context.services.bandConnection.band).toBeNull();
});
