import { bindAction, pressBandKey } from '../../../dev/samples/sample-bindings';
import { createPairedContext } from '../../../test/create-test-context';
import { MINUTE_MS, SECOND_MS } from '../../scheduler/durations';

const TASKER_ACTION = { type: 'taskerTask', taskName: 'Open the garage' };

async function runNapUntilItRings(context) {
  context.services.napStore.startNap();
  await context.advanceClock(21 * MINUTE_MS);
}

describe.each([
  { modelId: 'mi-band-2', key: 'button' },
  { modelId: 'smart-band-7', key: 'play' },
])('on $modelId', ({ modelId, key }) => {
  let context;

  beforeEach(async () => {
    context = await createPairedContext({ modelId });
    bindAction(context, 'singlePress', TASKER_ACTION);
    await runNapUntilItRings(context);
  });

  test.each([1, 3])('%i presses that stop a session run no action', async (pressCount) => {
    await pressBandKey(context, key, pressCount);

    expect(context.platform.broadcasts.sentBroadcasts).toEqual([]);
  });

  test('a press 3 s after the stop runs its action', async () => {
    await pressBandKey(context, key);
    await context.advanceClock(3 * SECOND_MS);

    await pressBandKey(context, key);

    expect(context.platform.broadcasts.sentBroadcasts).toHaveLength(1);
  });
});

test('an unbound key that stops a session does not start the player', async () => {
  const context = await createPairedContext({ modelId: 'smart-band-7' });
  await runNapUntilItRings(context);

  await pressBandKey(context, 'play');

  expect(context.platform.mediaControl.sentKeys).toEqual([]);
});

test('a session keeps a Stop notification after the band takes over from the ringer', async () => {
  const context = await createPairedContext();
  context.band.setInRange(false);
  await runNapUntilItRings(context);

  context.band.setInRange(true);
  await context.advanceClock(15 * MINUTE_MS);

  expect([...context.platform.phoneNotifications.visibleNotifications.values()]).toMatchObject([
    { title: 'Your nap is over', actions: [{ label: 'Stop' }] },
  ]);
});
