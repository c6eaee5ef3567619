import type { Translate } from '../../src/i18n/localization';
import type { AppHarness } from '../app-harness';
import type { FakePlatformOptions } from '../fake-platform/create-fake-platform';

/** A step names a control by its accessibility label or the start of its text. */
export type ScenarioStep =
  | { press: string }
  | { fill: string; text: string }
  | { scrollTo: string }
  | { advanceMs: number }
  | { run: () => void | Promise<void> };

/** A named state of the app, opened by `?scenario=NAME` and captured by `npm run screenshots`. */
export interface Scenario extends Pick<
  FakePlatformOptions,
  'modelId' | 'startTime' | 'timeZoneId'
> {
  name: string;
  /** A function receives the state that `setUp` produced, for a route that holds an id. */
  route: string | ((harness: AppHarness) => string);
  /** Runs before the first render, on a fresh install with every permission granted. */
  setUp?: (harness: AppHarness) => void | Promise<void>;
  /** Performed on the rendered screen, in order. */
  getSteps?: (t: Translate, harness: AppHarness) => ScenarioStep[];
}
