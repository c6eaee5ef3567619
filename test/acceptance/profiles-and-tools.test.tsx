import { act, fireEvent, screen } from 'expo-router/testing-library';

import { getSampleApp } from '../../dev/samples/sample-apps';
import { addSampleAppRules } from '../../dev/samples/sample-history';
import { addSampleProfiles } from '../../dev/samples/sample-profiles';
import { MINUTE_MS, SECOND_MS } from '../../src/scheduler/durations';
import { listBandAlerts } from '../band-alerts';
import { createPairedContext } from '../create-test-context';
import { listStatusNotifications } from '../phone-alerts';
import { advanceApp, renderApp } from '../render-app';

let context;

// A Tuesday.
beforeEach(async () => {
  context = await createPairedContext({ startTime: '2027-01-12T08:00+01:00' });
});

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceApp(context);
}

async function openNewProfile(name) {
  await renderApp(context, '/profiles/new');
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

function getSavedProfile() {
  return context.services.profileStore.profiles[0];
}

test('acceptance 9: Home shows Work as the active profile on Tuesday at 10:00', async () => {
  await openNewProfile('Work');
  await pressControl('checkbox', 'Saturday');
  await pressControl('checkbox', 'Sunday');
  await pressControl('switch', 'Only at certain hours');
  await pressControl('button', 'Save');

  await advanceApp(context, Date.parse('2027-01-12T10:00+01:00') - context.nowMs);

  expect(screen).toHavePathname('/');
  expect(screen.getByText('Work')).toBeOnTheScreen();
  expect(screen.getByText('Active profile until 17:00')).toBeOnTheScreen();
});

test('acceptance 10: a drop to 19% with a threshold of 20% fires exactly one alert', async () => {
  await renderApp(context, '/tools');
  expect(screen.getByRole('slider', { name: 'Low level' })).toHaveAccessibilityValue({ now: 20 });

  for (const percent of [21, 19, 19, 18]) {
    act(() => context.platform.phoneStatus.setBattery(percent));
    await advanceApp(context, MINUTE_MS);
  }

  const alerts = [...listBandAlerts(context), ...listStatusNotifications(context)];
  expect(alerts).toEqual(['Phone battery low: 19% left']);
});

test('acceptance 12: the phone rings 30 s after the band is switched off', async () => {
  await renderApp(context, '/tools');
  await pressControl('switch', /Anti-loss/);

  act(() => context.band.setInRange(false));
  await advanceApp(context, 29 * SECOND_MS);
  expect(context.platform.ringer.isRinging).toBe(false);
  await advanceApp(context, SECOND_MS);

  expect(context.platform.ringer.isRinging).toBe(true);
});

test("Stop on Home's banner silences the phone", async () => {
  context.services.findPhoneStore.startFindPhone();
  await renderApp(context);

  await pressControl('button', 'Stop');

  expect(context.platform.ringer.isRinging).toBe(false);
});

test('a countdown started from its tile appears on Home', async () => {
  await renderApp(context);

  await pressControl('button', 'Countdown');
  await pressControl('button', 'Increase: Length');
  await pressControl('button', 'Start');

  expect(screen.getByText('Countdown ends at 08:06')).toBeOnTheScreen();
});

test('a profile chosen on Home stays active for the chosen time', async () => {
  addSampleProfiles(context);
  await renderApp(context);

  await pressControl('button', /Active profile/);
  await pressControl('radio', /Gym/);
  await pressControl('radio', '3 h');
  await pressControl('button', 'Done');

  expect(screen.getByText('Chosen by you until 11:00')).toBeOnTheScreen();
});

describe('location permissions', () => {
  beforeEach(() => {
    context.platform.permissions.setGranted('location', false);
    context.platform.permissions.setGranted('backgroundLocation', false);
  });

  test('are not requested for a profile without a geofence', async () => {
    await openNewProfile('Work');

    await pressControl('button', 'Save');

    expect(context.platform.permissions.requestedNames).toEqual([]);
  });

  test('are requested in order when a geofence is added', async () => {
    await openNewProfile('Gym');

    await pressControl('switch', 'Only at a place');

    expect(context.platform.permissions.requestedNames).toEqual(['location', 'backgroundLocation']);
  });
});

test('a new geofence is centred on the current position', async () => {
  await openNewProfile('Gym');

  await pressControl('switch', 'Only at a place');
  await pressControl('button', 'Save');

  expect(getSavedProfile().geofence).toMatchObject({ latitude: 52.52, longitude: 13.405 });
});

test('a position that arrives late does not replace pasted coordinates', async () => {
  const { geolocation, clipboard, clock } = context.platform;
  geolocation.getCurrentPosition = () =>
    new Promise((resolve) => clock.startExternalTimer(5_000, () => resolve(geolocation.position)));
  clipboard.text = '48,8584; 2,2945\n';
  await openNewProfile('Gym');
  await pressControl('switch', 'Only at a place');

  await pressControl('button', 'Paste');
  await advanceApp(context, 5_000);
  await pressControl('button', 'Save');

  expect(getSavedProfile().geofence).toMatchObject({ latitude: 48.8584, longitude: 2.2945 });
});

test('unreadable coordinates are refused beside their field', async () => {
  await openNewProfile('Gym');
  await pressControl('switch', 'Only at a place');

  fireEvent.changeText(screen.getByLabelText('Coordinates'), 'Main Street 5');
  await pressControl('button', 'Save');

  expect(screen.getByText(/Write the latitude, then the longitude/)).toBeOnTheScreen();
});

test('a name that differs from another only in case is refused', async () => {
  addSampleProfiles(context);
  await openNewProfile('work ');

  await pressControl('button', 'Save');

  expect(screen.getByText('You already have a profile with this name.')).toBeOnTheScreen();
});

test('choosing an app that is usually on switches it off in the profile', async () => {
  addSampleAppRules(context);
  await openNewProfile('Weekend');

  await pressControl('button', /Switch an app on or off/);
  await pressControl('button', /Mail/);
  await pressControl('button', 'Save');

  expect(getSavedProfile().overrides.appStates).toEqual({
    [getSampleApp('mail').packageId]: false,
  });
});

test('Undo restores a deleted profile at its priority', async () => {
  addSampleProfiles(context);
  const expected = context.services.profileStore.profiles;
  await renderApp(context, '/profiles/gym');

  await pressControl('button', 'Delete');
  await pressControl('button', 'Undo');

  expect(context.services.profileStore.profiles).toEqual(expected);
});
