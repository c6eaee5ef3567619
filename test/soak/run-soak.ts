import { parseArgs } from 'node:util';

import { printFigures, printViolations } from './print-reports';
import { ALL_TARGETS, FULL_PLAN, SHORT_PLAN } from './soak-plans';
import { soakTarget } from './soak-target';

function parseSeed(text) {
  const seed = Number(text);
  if (Number.isInteger(seed) && seed >= 1 && seed < 2 ** 32) return seed;
  throw new RangeError(`SOAK_SEED must be an integer from 1 to 2^32 - 1, received "${text}"`);
}

function findTarget(name) {
  const target = ALL_TARGETS.find((candidate) => candidate.name === name);
  if (target) return target;
  const names = ALL_TARGETS.map((candidate) => candidate.name).join(', ');
  throw new RangeError(`--target must be one of ${names}, received "${name}"`);
}

async function runSoak() {
  const { values } = parseArgs({
    options: { short: { type: 'boolean' }, target: { type: 'string', multiple: true } },
  });
  const seed = parseSeed(process.env.SOAK_SEED ?? '1');
  const plan = values.short ? SHORT_PLAN : FULL_PLAN;
  const reportsByTarget = new Map();

  console.log(`SOAK_SEED=${seed}, dayCount=${plan.dayCount}`);
  for (const target of values.target?.map(findTarget) ?? plan.selectTargets(seed)) {
    const report = await soakTarget(target, plan, seed);
    reportsByTarget.set(target.name, report);
    printViolations(target.name, report);
    if (report.violations.length > 0) process.exitCode = 1;
  }
  printFigures(reportsByTarget);
}

runSoak();
