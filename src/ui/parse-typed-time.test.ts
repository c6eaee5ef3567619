import { parseTypedTime, toTypedTime } from './parse-typed-time';

test.each([
  { hourText: '07', period: null, expectedHour: 7 },
  { hourText: ' 7', period: null, expectedHour: 7 },
  { hourText: '12', period: 'am', expectedHour: 0 },
  { hourText: '12', period: 'pm', expectedHour: 12 },
  { hourText: '7', period: 'pm', expectedHour: 19 },
])(
  'hour "$hourText" with period $period is $expectedHour',
  ({ hourText, period, expectedHour }) => {
    const time = parseTypedTime({ hourText, minuteText: '30', period });

    expect(time).toEqual({ hour: expectedHour, minute: 30 });
  },
);

test.each([
  { hourText: '24', minuteText: '00', period: null },
  { hourText: '', minuteText: '00', period: null },
  { hourText: '7.', minuteText: '00', period: null },
  { hourText: '7', minuteText: '60', period: null },
  { hourText: '0', minuteText: '00', period: 'am' },
  { hourText: '13', minuteText: '00', period: 'pm' },
])('parseTypedTime rejects %j', (typedTime) => {
  expect(parseTypedTime(typedTime)).toBeNull();
});

test.each([0, 11, 12, 23])('hour %i is unchanged by the 12-hour fields', (hour) => {
  const time = { hour, minute: 5 };

  expect(parseTypedTime(toTypedTime(time, false))).toEqual(time);
});
