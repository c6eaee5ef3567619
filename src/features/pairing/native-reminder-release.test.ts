import { createReminderContext, listShownAlerts } from '../../../test/reminder-context';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../scheduler/durations';

let context;
let pairingStore;

beforeEach(async () => {
  context = await createReminderContext({}, { modelId: 'smart-band-7' });
  pairingStore = context.services.pairingStore;
});

test('a forgotten band fires no reminder', async () => {
  await context.awaitTask(pairingStore.forgetBand());
  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toEqual([]);
});

test('a band that does not answer is forgotten after 5 s', async () => {
  context.band.faults.isUnresponsive = true;

  void pairingStore.forgetBand();
  await context.advanceClock(5 * SECOND_MS);

  expect(context.services.bandConnection.band).toBeNull();
});

test('a reminder alerts once after a change to relay mode', async () => {
  pairingStore.selectPairedBand(context.services.bandConnection.band);

  await context.awaitTask(pairingStore.pairCandidate('relay'));
  context.band.setOfficialAppConnected(true);
  await context.advanceClock(HOUR_MS);

  expect(listShownAlerts(context)).toEqual(['2027-01-12T10:00Z Stand-up']);
});

test('the slots are filled again after pairing with another band fails', async () => {
  pairingStore.selectBand({
    macAddress: 'E1:52:9A:30:1F:5B',
    name: 'Other',
    model: context.band.model,
  });
  pairingStore.setAuthKeyText('f'.repeat(32));

  await context.awaitTask(pairingStore.pairCandidate('direct'));
  await context.advanceClock(MINUTE_MS);

  expect(context.band.state.reminders.size).toBe(1);
});
