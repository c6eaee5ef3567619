import { createTestContext } from '../../../test/create-test-context';
import { HOUR_MS } from '../../scheduler/durations';
import { describeActivation } from './describe-profile';

// The clock starts on a Tuesday at 10:24.
test.each([
  { hourCount: 23, expected: 'Chosen by you until 09:24' },
  { hourCount: 24, expected: 'Chosen by you until Wed 10:24' },
])('an override of $hourCount hours reads "$expected"', ({ hourCount, expected }) => {
  const context = createTestContext();
  const { profileStore, localization } = context.services;

  profileStore.setManualOverride(null, context.nowMs + hourCount * HOUR_MS);

  expect(describeActivation(profileStore, localization.formatters, localization.t)).toBe(expected);
});
