import { inspect } from 'node:util';

const COLUMN_WIDTH = 12;
const MAX_EXAMPLE_COUNT = 2;

/** One row per figure and one column per target. */
export function printFigures(reportsByTarget) {
  const reports = [...reportsByTarget.values()];
  const names = [...new Set(reports.flatMap((report) => [...report.figures.keys()]))].sort();
  const nameWidth = Math.max(...names.map((name) => name.length));
  const printRow = (name, cells) =>
    console.log(name.padEnd(nameWidth) + cells.map((cell) => cell.padStart(COLUMN_WIDTH)).join(''));

  printRow('', [...reportsByTarget.keys()]);
  for (const name of names) {
    const cells = reports.map((report) => report.getFigure(name).toLocaleString('en'));
    printRow(name, cells);
  }
}

export function printViolations(targetName, { violations }) {
  console.log(`${targetName}: ${violations.length} violations`);
  for (const invariant of new Set(violations.map((violation) => violation.invariant))) {
    const matches = violations.filter((violation) => violation.invariant === invariant);
    console.log(`  ${matches.length} x ${invariant}`);
    for (const { elapsedMs, details } of matches.slice(0, MAX_EXAMPLE_COUNT)) {
      const text = inspect(details, { breakLength: Infinity, compact: true });
      console.log(`    elapsedMs=${elapsedMs} ${text}`);
    }
  }
}
