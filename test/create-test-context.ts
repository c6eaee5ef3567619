import { setImmediate } from 'node:timers/promises';

import { AppHarness, type PairBandOptions } from '../dev/app-harness';
import {
  createFakePlatform,
  type FakePlatformOptions,
} from '../dev/fake-platform/create-fake-platform';

type TestOptions = Partial<FakePlatformOptions>;

// Captured at import, because route tests replace Node's timers with Jest's fake ones.
const flushTasks = setImmediate;

export function createTestPlatform(options: TestOptions = {}) {
  return createFakePlatform({ flushTasks: () => flushTasks(), httpAdapter: 'http', ...options });
}

/** A fresh install: the real services, with a simulated band in range but not paired. */
export function createTestContext(options: TestOptions = {}) {
  return new AppHarness(createTestPlatform(options));
}

export async function createPairedContext(options: TestOptions & PairBandOptions = {}) {
  const context = createTestContext(options);
  await context.pairBand(options);
  return context;
}
