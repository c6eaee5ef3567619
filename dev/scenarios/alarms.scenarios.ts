import { ALARM_SLOT_INDEXES } from '../../src/features/alarms/alarm';
import { MINUTE_MS } from '../../src/scheduler/durations';
import type { AppHarness } from '../app-harness';
import { addSampleAlarms, fillAlarmSlots, setAlarmOnBand } from '../samples/sample-alarms';
import type { Scenario } from './scenario';

async function setUpAlarms(harness: AppHarness): Promise<void> {
  await harness.pairBand();
  addSampleAlarms(harness);
  harness.services.wakeUpStore.updateSettings({ isEnabled: true, rampMinutes: 6 });
  await harness.advanceClock();
}

function createFilledScenario(state: string, change?: Scenario['setUp']): Scenario {
  return {
    name: `alarms-${state}`,
    route: '/alarms',
    setUp: async (harness) => {
      await setUpAlarms(harness);
      await change?.(harness);
    },
  };
}

const unreadableSlotScenario: Scenario = {
  name: 'alarms-unreadable-slot',
  route: '/alarms',
  modelId: 'mi-band-3',
  setUp: async (harness) => {
    setAlarmOnBand(harness);
    await setUpAlarms(harness);
  },
};

async function startNap(harness: AppHarness, elapsedMinutes: number): Promise<void> {
  await harness.pairBand();
  harness.services.napStore.startNap();
  await harness.advanceClock(elapsedMinutes * MINUTE_MS);
}

export const scenarios: Scenario[] = [
  { name: 'alarms-empty', route: '/alarms', setUp: (harness) => harness.pairBand() },
  createFilledScenario('filled'),
  createFilledScenario('12-hour-clock', ({ platform, services }) => {
    platform.phoneInfo.localeSettings = {
      ...platform.phoneInfo.localeSettings,
      uses24HourClock: false,
    };
    services.localization.refreshLocaleSettings();
    services.alarmStore.updateAlarm(1, { time: '22:30' });
  }),
  { ...createFilledScenario('band-smart-wake'), modelId: 'smart-band-7' },
  { ...createFilledScenario('time-picker'), getSteps: (t) => [{ press: t('alarms.add') }] },
  {
    ...createFilledScenario('limit', fillAlarmSlots),
    getSteps: (t) => [{ press: t('alarms.add') }],
  },
  createFilledScenario('syncing', ({ band, services }) => {
    band.faults.operationDelayMs = 1_500;
    services.alarmStore.updateAlarm(1, { isEnabled: true });
  }),
  createFilledScenario('band-offline', ({ band, services }) => {
    band.setInRange(false);
    services.alarmStore.updateAlarm(1, { isEnabled: true });
  }),
  createFilledScenario('error', ({ band, services }) => {
    band.operations.subscribe(() => band.state.alarms.delete(2));
    services.alarmStore.addAlarm({ time: '09:15' });
  }),
  createFilledScenario('permission-needed', ({ platform }) =>
    platform.permissions.setGranted('exactAlarms', false),
  ),
  unreadableSlotScenario,
  {
    ...unreadableSlotScenario,
    name: 'alarms-overwrite-sheet',
    getSteps: (t) => [{ press: t('alarms.unreadable.title', { number: 1 }) }],
  },
  {
    ...unreadableSlotScenario,
    name: 'alarms-band-full',
    setUp: async (harness) => {
      harness.services.alarmStore.addAlarm({ time: '06:45' });
      for (const slotIndex of ALARM_SLOT_INDEXES) setAlarmOnBand(harness, { slotIndex });
      await harness.pairBand();
    },
  },
  {
    name: 'alarms-unsupported',
    route: '/alarms',
    setUp: (harness) => harness.pairBand({ mode: 'relay' }),
  },
  { name: 'alarms-nap-running', route: '/alarms', setUp: (harness) => startNap(harness, 2.3) },
  { name: 'alarms-ringing', route: '/alarms', setUp: (harness) => startNap(harness, 20) },
  { name: 'wake-up-off', route: '/wake-up', setUp: (harness) => harness.pairBand() },
  { name: 'wake-up-filled', route: '/wake-up', setUp: setUpAlarms },
  {
    name: 'wake-up-relay',
    route: '/wake-up',
    setUp: async (harness) => {
      await harness.pairBand({ mode: 'relay' });
      harness.services.wakeUpStore.updateSettings({ isEnabled: true });
    },
  },
];
