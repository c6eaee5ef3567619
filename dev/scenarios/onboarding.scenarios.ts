import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  { name: 'onboarding-welcome', route: '/onboarding' },
  { name: 'onboarding-bands', route: '/onboarding/bands' },
  {
    name: 'onboarding-permissions',
    route: '/onboarding/permissions',
    setUp: ({ platform }) => {
      platform.permissions.grantedNames.clear();
      platform.permissions.setGranted('batteryExemption', true);
    },
  },
  { name: 'onboarding-permissions-granted', route: '/onboarding/permissions' },
  {
    name: 'onboarding-restricted-settings',
    route: '/onboarding/permissions',
    setUp: ({ platform }) => {
      platform.permissions.refusedNames.add('notificationAccess');
      platform.permissions.setGranted('notificationAccess', false);
    },
    getSteps: (t) => [{ press: t('permissions.names.notificationAccess') }],
  },
  { name: 'onboarding-power', route: '/onboarding/power' },
];
