import { AppHarness } from '../../../dev/app-harness';
import {
  createPairedContext,
  createTestContext,
  createTestPlatform,
} from '../../../test/create-test-context';

test('onboarding is incomplete on a fresh install', () => {
  expect(createTestContext().services.onboardingStore.isComplete).toBe(false);
});

test('completion survives a restart', async () => {
  const context = createTestContext();
  context.services.onboardingStore.completeOnboarding();

  await context.restartProcess();

  expect(context.services.onboardingStore.isComplete).toBe(true);
});

test('forgetting a band does not restart onboarding', async () => {
  const { services } = await createPairedContext({ mode: 'relay' });

  await services.bandConnection.forgetBand();

  expect(services.onboardingStore.isComplete).toBe(true);
});

test.each([
  { hasPowerManager: true, expected: 'power' },
  { hasPowerManager: false, expected: 'permissions' },
])(
  'the last step is $expected when hasPowerManager is $hasPowerManager',
  async ({ hasPowerManager, expected }) => {
    const platform = createTestPlatform();
    platform.permissions.isVendorPowerManagerInstalled = hasPowerManager;
    const context = new AppHarness(platform);

    await context.advanceClock();

    expect(context.services.onboardingStore.steps.at(-1)).toBe(expected);
  },
);
