import type { Scenario } from './scenario';

const scenarioModules = require.context('.', false, /\.scenarios\.ts$/);

/** Each `*.scenarios.ts` file in this directory exports `scenarios`. */
export const ALL_SCENARIOS = scenarioModules
  .keys()
  .flatMap((key) => scenarioModules<{ scenarios: Scenario[] }>(key).scenarios);
