import { createPairedContext, createTestContext } from '../../../test/create-test-context';
import { listStatusNotifications } from '../../../test/phone-alerts';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';
import { createServices } from '../../services/create-services';

let context;
let widgets;

beforeEach(async () => {
  context = await createPairedContext({ modelId: 'smart-band-9' });
  widgets = context.platform.widgets;
});

async function pressShortcut(shortcutId) {
  widgets.shortcutPresses.emit(shortcutId);
  await context.advanceClock();
}

function getShortcut(shortcutId) {
  return widgets.content.shortcuts.find(({ id }) => id === shortcutId);
}

test('createServices supplies content before it returns', () => {
  expect(createTestContext().platform.widgets.content.statusText).toBe('Not paired');
});

test("the content follows the band's battery", async () => {
  context.band.setBattery(41);
  await context.advanceClock();

  expect(widgets.content.batteryPercent).toBe(41);
});

test('the content follows the connection', () => {
  context.band.setInRange(false);

  expect(widgets.content).toMatchObject({ isConnected: false, statusText: 'Out of range' });
});

test('a time in a label follows a zone change', async () => {
  await pressShortcut('timer');

  context.platform.clock.setTimeZone('America/New_York');

  expect(getShortcut('timer').label).toBe('Since 04:24');
});

test.each([true, false])('hours with isInRange %p cause no redraw', async (isInRange) => {
  context.band.setInRange(isInRange);
  const expected = widgets.updateCount;

  await context.advanceClock(3 * HOUR_MS);

  expect(widgets.updateCount).toBe(expected);
});

test('a failed redraw is repeated at the next reconciliation', async () => {
  jest.spyOn(widgets, 'updateWidgets').mockRejectedValueOnce(new Error('Launcher is unavailable'));
  await pressShortcut('timer');

  context.services.reconciler.reconcileState();

  expect(getShortcut('timer').isActive).toBe(true);
});

describe.each([
  { shortcutId: 'findBand', expected: 'Stop' },
  { shortcutId: 'timer', expected: 'Since 10:24' },
  { shortcutId: 'nap', expected: 'Until 10:44' },
])('the $shortcutId shortcut', ({ shortcutId, expected }) => {
  test('starts its tool', async () => {
    await pressShortcut(shortcutId);

    expect(getShortcut(shortcutId)).toMatchObject({ isActive: true, label: expected });
  });

  test('stops its tool on the second press', async () => {
    await pressShortcut(shortcutId);

    await pressShortcut(shortcutId);

    expect(getShortcut(shortcutId).isActive).toBe(false);
  });

  test('works when its press starts the process', async () => {
    await context.platform.process.terminate();
    context.services = createServices(context.platform);

    await pressShortcut(shortcutId);

    expect(getShortcut(shortcutId).isActive).toBe(true);
  });
});

test('the nap shortcut silences a nap that has ended', async () => {
  await pressShortcut('nap');
  await context.advanceClock(21 * MINUTE_MS);

  await pressShortcut('nap');

  expect(context.services.wakeSessionStore.session).toBeNull();
});

test('the findBand shortcut explains that the band is out of reach', async () => {
  context.band.setInRange(false);

  await pressShortcut('findBand');
  await context.advanceClock(MINUTE_MS);

  expect(listStatusNotifications(context)).toEqual(['Find band']);
});
