import { reaction } from 'mobx';

import { postSampleMessage } from '../../../dev/samples/sample-notifications';
import { addProfile, SAMPLE_PROFILES } from '../../../dev/samples/sample-profiles';
import { listBandAlerts } from '../../../test/band-alerts';
import { createPairedContext, createTestContext } from '../../../test/create-test-context';
import { DAY_MS, HOUR_MS } from '../../scheduler/durations';

let context;

// The clock starts on a Tuesday at 10:24 in Berlin.
beforeEach(() => {
  context = createTestContext();
  addProfile(context, SAMPLE_PROFILES.work);
  addProfile(context, SAMPLE_PROFILES.sleep);
});

function getActiveName() {
  return context.services.profileStore.activeProfile?.name ?? 'Default';
}

function collectActivations() {
  const { formatters } = context.services.localization;
  const activations = [];
  reaction(getActiveName, (name) =>
    activations.push(`${formatters.formatTime(context.nowMs)} ${name}`),
  );
  return activations;
}

test('a draft has an icon that no profile uses', () => {
  expect(context.services.profileStore.createDraft().iconId).toBe('sport');
});

test('observers see each change at its boundary', async () => {
  const activations = collectActivations();

  await context.advanceClock(DAY_MS);

  expect(activations).toEqual(['17:00 Default', '22:30 Sleep', '06:45 Default', '09:00 Work']);
});

test('a new profile outranks the existing ones', () => {
  addProfile(context, { name: 'Holiday' });

  expect(getActiveName()).toBe('Holiday');
});

test('moveProfile changes which matching profile wins', () => {
  addProfile(context, { name: 'Holiday' });

  context.services.profileStore.moveProfile(2, 0);

  expect(getActiveName()).toBe('Work');
});

test.each([-1, 2])('moveProfile ignores toIndex %i', (toIndex) => {
  const { profileStore } = context.services;

  profileStore.moveProfile(0, toIndex);

  expect(profileStore.profiles.map(({ name }) => name)).toEqual(['Sleep', 'Work']);
});

test('a disabled profile does not match', () => {
  addProfile(context, { name: 'Holiday', isEnabled: false });

  expect(getActiveName()).toBe('Work');
});

test('findProfileByName ignores letter case and spaces', () => {
  expect(context.services.profileStore.findProfileByName(' wORK\n').id).toBe('work');
});

test.each([
  { weekdayMask: 0 },
  { timeRange: { startTime: '09:00', endTime: '09:00' } },
  { geofence: { latitude: 0, longitude: 0, radiusMeters: 99 } },
  { geofence: { latitude: 0, longitude: 0, radiusMeters: 5_001 } },
  { name: '  ' },
])('saveProfile rejects %j', (fields) => {
  expect(() => addProfile(context, { name: 'Invalid', ...fields })).toThrow(Object.keys(fields)[0]);
});

test("the active profile's mute applies to a notification", async () => {
  context = await createPairedContext();
  addProfile(context, { name: 'Quiet', overrides: { muteMode: 'vipOnly' } });

  postSampleMessage(context);
  await context.advanceClock(10_000);

  expect(listBandAlerts(context)).toEqual([]);
});

describe('activeProfile is correct immediately', () => {
  test('after a zone change', () => {
    context.platform.clock.setTimeZone('America/New_York');

    expect(getActiveName()).toBe('Sleep');
  });

  test('after the clock is set back', () => {
    context.platform.clock.setSystemTime(context.nowMs - 5 * HOUR_MS);

    expect(getActiveName()).toBe('Sleep');
  });

  test('after a boundary whose wake alarm is delayed', async () => {
    context.platform.clock.wakeAlarmAtMs = null;

    await context.advanceClock(13 * HOUR_MS);

    expect(getActiveName()).toBe('Sleep');
  });

  test('after a start-up past a boundary', async () => {
    await context.restartProcess(13 * HOUR_MS);

    expect(getActiveName()).toBe('Sleep');
  });

  test('after a zone change while the process was dead', async () => {
    await context.platform.process.terminate();
    context.platform.clock.setTimeZone('America/New_York');

    await context.restartProcess();

    expect(getActiveName()).toBe('Sleep');
  });

  test.each([0, 1, 2, 3])('after a kill that follows %i writes of a save', async (writeCount) => {
    context.platform.keyValueStorage.remainingWritesBeforeKill = writeCount;
    addProfile(context, { id: 'holiday', name: 'Holiday' });
    context.platform.keyValueStorage.remainingWritesBeforeKill = null;

    await context.restartProcess();

    const expected = context.services.profileStore.getProfile('holiday')?.name ?? 'Work';
    expect(getActiveName()).toBe(expected);
  });

  test("after the active profile's record is damaged", async () => {
    addProfile(context, { id: 'holiday', name: 'Holiday' });
    context.platform.keyValueStorage.stores.get('profiles').set('holiday', '{');

    await context.restartProcess();

    expect(getActiveName()).toBe('Work');
  });
});

test('the storage reads of a start-up do not grow with the number of profiles', async () => {
  const { keyValueStorage } = context.platform;
  const countStartUpReads = async () => {
    keyValueStorage.readCount = 0;
    await context.restartProcess();
    return keyValueStorage.readCount;
  };
  const expected = await countStartUpReads();
  for (let index = 0; index < 20; index += 1) {
    addProfile(context, { ...SAMPLE_PROFILES.work, id: `work-${index}` });
  }

  expect(await countStartUpReads()).toBe(expected);
});

describe('a manual override', () => {
  test('outlasts boundaries and process death', async () => {
    context.services.profileStore.setManualOverride('sleep');

    await context.restartProcess(DAY_MS);

    expect(getActiveName()).toBe('Sleep');
  });

  test('can select the default profile', () => {
    context.services.profileStore.setManualOverride(null);

    expect(getActiveName()).toBe('Default');
  });

  test('ends at endsAtMs', async () => {
    const activations = collectActivations();

    context.services.profileStore.setManualOverride('sleep', context.nowMs + 0.75 * HOUR_MS);
    await context.advanceClock(2 * HOUR_MS);

    expect(activations).toEqual(['10:24 Sleep', '11:09 Work']);
  });

  test('ends when its profile is deleted', () => {
    context.services.profileStore.setManualOverride('sleep');

    context.services.profileStore.deleteProfile('sleep');

    expect(getActiveName()).toBe('Work');
  });

  test('is refused for an unknown profile', () => {
    expect(() => context.services.profileStore.setManualOverride('unknown')).toThrow(RangeError);
  });
});
