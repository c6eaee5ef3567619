import { createAppRule } from '../../rules/app-rule';
import { buildAppListRows } from './app-list-rows';

const RULES = [
  createAppRule({ packageId: 'news', label: 'News', isMessagingApp: false }),
  createAppRule({ packageId: 'school', label: 'École', isMessagingApp: false }),
  createAppRule({ packageId: 'sms', label: 'SMS', isMessagingApp: true }),
  createAppRule({ packageId: 'bank', label: 'bank', isMessagingApp: false }),
];

test('enabled apps come first, and each section is in alphabetical order', () => {
  const keys = buildAppListRows(RULES, '').map((row) => row.key);

  expect(keys).toEqual(['enabledSection', 'sms', 'disabledSection', 'bank', 'school', 'news']);
});

test('a query ignores letter case, accents and surrounding spaces', () => {
  const keys = buildAppListRows(RULES, ' ECO ').map((row) => row.key);

  expect(keys).toEqual(['disabledSection', 'school']);
});
