import { readFileSync } from 'node:fs';
import path from 'node:path';

const DEFAULT_DIRECTORY = path.join(__dirname, '../fixtures/vectors');

/** The shape depends on the vector's operation. */
type VectorValues = ReturnType<typeof JSON.parse>;

export interface Vector {
  name: string;
  operation: string;
  model: string;
  input: VectorValues;
  expected: VectorValues;
}

export type VectorOperations = Record<string, (vector: Vector) => void | Promise<void>>;

interface VectorSuite {
  /** By operation name. Each function asserts that the app produces `vector.expected`. */
  operations: VectorOperations;
  /** Operations that the app does not use. */
  skippedOperations?: readonly string[];
  /** Selects the vectors that exercise only unused features of an operation that the app uses. */
  shouldSkipVector?: (vector: Omit<Vector, 'name'>) => boolean;
}

function loadVectors(family: string): Vector[] {
  const directory = process.env.VECTORS_DIRECTORY || DEFAULT_DIRECTORY;
  return JSON.parse(readFileSync(path.join(directory, `${family}.json`), 'utf8'));
}

/** Defines one test per vector of `<family>.json`, titled with the vector's name. */
export function defineVectorTests(family: string, suite: VectorSuite): void {
  const { operations, skippedOperations = [], shouldSkipVector } = suite;
  for (const vector of loadVectors(family)) {
    const isSkipped = skippedOperations.includes(vector.operation) || shouldSkipVector?.(vector);
    const defineTest = isSkipped ? test.skip : test;
    defineTest(vector.name, async () => {
      if (!Object.hasOwn(operations, vector.operation)) {
        throw new Error(`Unknown operation: family=${family}, operation=${vector.operation}`);
      }
      expect.hasAssertions();
      await operations[vector.operation](vector);
    });
  }
}
