import { INITIAL_POSITION } from '../../../dev/fake-platform/fake-geolocation';
import { addProfile, GYM_POSITION, SAMPLE_PROFILES } from '../../../dev/samples/sample-profiles';
import { createTestContext } from '../../../test/create-test-context';
import { HOUR_MS, MINUTE_MS } from '../../scheduler/durations';
import { createServices } from '../../services/create-services';

let context;
let geolocation;

beforeEach(async () => {
  context = createTestContext();
  geolocation = context.platform.geolocation;
  geolocation.setPosition(GYM_POSITION);
  addProfile(context, SAMPLE_PROFILES.gym);
  await context.advanceClock();
});

function isGymActive() {
  return context.services.profileStore.activeProfile?.id === 'gym';
}

describe('a profile with a geofence', () => {
  test('matches inside it', () => {
    expect(isGymActive()).toBe(true);
  });

  test('stops matching on exit', () => {
    geolocation.setPosition(INITIAL_POSITION);

    expect(isGymActive()).toBe(false);
  });

  test('also needs its time range to match', async () => {
    addProfile(context, { ...SAMPLE_PROFILES.gym, timeRange: SAMPLE_PROFILES.sleep.timeRange });
    await context.advanceClock();

    expect(isGymActive()).toBe(false);
  });

  test('keeps matching during a long stay', async () => {
    await context.advanceClock(9 * HOUR_MS);

    expect(isGymActive()).toBe(true);
  });

  test('matches in a new process before the first position report', async () => {
    await context.platform.process.terminate();

    context.services = createServices(context.platform);

    expect(isGymActive()).toBe(true);
  });

  test('does not match an edited circle until the position is reported', () => {
    const geofence = { ...INITIAL_POSITION, radiusMeters: 200 };

    addProfile(context, { ...SAMPLE_PROFILES.gym, geofence });

    expect(isGymActive()).toBe(false);
  });

  test('stops matching after the position has been unknown for 90 minutes', async () => {
    geolocation.setPosition(null);

    await context.advanceClock(90 * MINUTE_MS);

    expect(isGymActive()).toBe(false);
  });

  test('matches again within 30 minutes after Location is switched back on', async () => {
    geolocation.setPosition(null);
    await context.advanceClock(2 * HOUR_MS);

    geolocation.setPosition(GYM_POSITION);
    await context.advanceClock(30 * MINUTE_MS);

    expect(isGymActive()).toBe(true);
  });

  test.each(['location', 'backgroundLocation'])('stops matching without %s', (name) => {
    context.platform.permissions.setGranted(name, false);

    expect(isGymActive()).toBe(false);
  });

  test('matches again when the permission returns', async () => {
    context.platform.permissions.setGranted('location', false);

    context.platform.permissions.setGranted('location', true);
    await context.advanceClock();

    expect(isGymActive()).toBe(true);
  });

  test('is registered again after the stored geofence list is damaged', async () => {
    geolocation.setPosition(INITIAL_POSITION);
    context.platform.keyValueStorage.stores.get('geofences').set('value', '{');

    await context.restartProcess();

    expect(geolocation.geofences).toMatchObject([GYM_POSITION]);
  });

  test('requires both location permissions', () => {
    const { requiredPermissions } = context.services.profileStore;

    expect(requiredPermissions).toEqual(['location', 'backgroundLocation']);
  });
});

describe('a disabled profile', () => {
  beforeEach(() => {
    addProfile(context, { ...SAMPLE_PROFILES.gym, isEnabled: false });
  });

  test('has no registered geofence', () => {
    expect(geolocation.geofences).toEqual([]);
  });

  test('requires no permission', () => {
    expect(context.services.profileStore.requiredPermissions).toEqual([]);
  });
});
