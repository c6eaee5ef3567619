/**
 * An element of GF(2^163) with one coefficient per byte instead of per bit. Addition is `^`.
 *
 * A column of an integer product then sums at most 163 ones and cannot carry into the next byte, so
 * one native BigInt multiplication replaces a loop of shifts that is slow on Hermes.
 */
export type FieldElement = bigint;

export const FIELD_DEGREE = 163;

const ELEMENT_BIT_COUNT = BigInt(FIELD_DEGREE * 8);
const COEFFICIENT_MASK = BigInt(`0x${'01'.repeat(FIELD_DEGREE)}`);

/** t^163 = t^7 + t^6 + t^3 + 1 */
const REDUCTION_TERMS = toFieldElement(0b11001001n);

/** Bit `i` of `value` is the coefficient of t^i. */
export function toFieldElement(value: bigint): FieldElement {
  return BigInt(`0x${value.toString(2).replace(/[01]/g, (bit) => `0${bit}`)}`);
}

export function fromFieldElement(element: FieldElement): bigint {
  const hexDigits = element.toString(16).padStart(FIELD_DEGREE * 2, '0');
  return BigInt(`0b${hexDigits.replace(/0([01])/g, '$1')}`);
}

export function multiplyElements(left: FieldElement, right: FieldElement): FieldElement {
  // The first reduction leaves a degree of at most 168, and the second a degree below 163.
  return reduceHighTerms(reduceHighTerms(left * right)) & COEFFICIENT_MASK;
}

export function squareElement(element: FieldElement): FieldElement {
  return multiplyElements(element, element);
}

/** Computes element^(2^163 - 2), which is the inverse by Fermat's little theorem. */
export function invertElement(element: FieldElement): FieldElement {
  let result = 1n;
  for (let stepIndex = 1; stepIndex < FIELD_DEGREE; stepIndex += 1) {
    result = squareElement(multiplyElements(result, element));
  }
  return result;
}

function reduceHighTerms(product: bigint): bigint {
  const highTerms = (product >> ELEMENT_BIT_COUNT) & COEFFICIENT_MASK;
  return (product & COEFFICIENT_MASK) + highTerms * REDUCTION_TERMS;
}
