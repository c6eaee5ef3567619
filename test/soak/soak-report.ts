/** The figures and the violated invariants of one run. */
export class SoakReport {
  figures = new Map();
  violations = [];

  constructor(getElapsedMs) {
    this.getElapsedMs = getElapsedMs;
  }

  getFigure(name) {
    return this.figures.get(name) ?? 0;
  }

  addCount(name, count = 1) {
    this.figures.set(name, this.getFigure(name) + count);
  }

  /** Keeps the maximum of `value`, and records a violation when it first exceeds `limit`. */
  checkLimit(name, value, limit) {
    const previousMax = this.getFigure(name);
    this.figures.set(name, Math.max(previousMax, value));
    if (value > limit && previousMax <= limit) {
      this.addViolation(`Limit exceeded: ${name}`, { value, limit });
    }
  }

  addViolation(invariant, details = {}) {
    this.violations.push({ invariant, elapsedMs: this.getElapsedMs(), details: { ...details } });
  }
}
