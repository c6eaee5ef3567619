import { TOOL_SETTINGS } from './tool-settings';

function areSettingsValid(changes) {
  return TOOL_SETTINGS.schema.safeParse({ ...TOOL_SETTINGS.defaultValue, ...changes }).success;
}

test.each([
  { name: 'lowBatteryPercent', min: 5, max: 50 },
  { name: 'highBatteryPercent', min: 50, max: 100 },
  { name: 'lowBandBatteryPercent', min: 5, max: 50 },
  { name: 'antiLossSeconds', min: 10, max: 300 },
  { name: 'timerIntervalMinutes', min: 1, max: 60 },
  { name: 'countdownSeconds', min: 1, max: 86_400 },
])('$name is limited to $min through $max', ({ name, min, max }) => {
  const acceptedValues = [min - 1, min, max, max + 1].filter((value) =>
    areSettingsValid({ [name]: value }),
  );

  expect(acceptedValues).toEqual([min, max]);
});

test('lowBatteryPercent must be less than highBatteryPercent', () => {
  expect(areSettingsValid({ lowBatteryPercent: 50, highBatteryPercent: 50 })).toBe(false);
});
