import {
  type FieldElement,
  invertElement,
  multiplyElements,
  squareElement,
  toFieldElement,
} from './binary-field';

// NIST B-163 (sect163r2): y^2 + xy = x^3 + x^2 + b. No maintained JavaScript library has it.

export interface CurvePoint {
  x: FieldElement;
  y: FieldElement;
}

/** Represents the affine coordinate `x / z`, or the point at infinity if `z` is 0. */
interface ProjectiveX {
  x: FieldElement;
  z: FieldElement;
}

/** The group order is just above 2^162, so no multiple below that is the point at infinity. */
export const SCALAR_BIT_COUNT = 162;

const COEFFICIENT_B = toFieldElement(0x020a601907b8c953ca1481eb10512f78744a3205fdn);

export const GENERATOR: CurvePoint = {
  x: toFieldElement(0x03f0eba16286a2d57ea0991168d4994637e8343e36n),
  y: toFieldElement(0x00d51fbc6c71a0094fa2cdd545b11c5c0c797324f1n),
};

export function isOnCurve({ x, y }: CurvePoint): boolean {
  const rightSide = multiplyElements(squareElement(x), x ^ 1n) ^ COEFFICIENT_B;
  return multiplyElements(y, y ^ x) === rightSide;
}

/**
 * The Montgomery ladder of López and Dahab (CHES 1999), which needs one inversion in total.
 * `scalar` is from 1 to 2^162 - 1, and `point.x` is not 0.
 */
export function multiplyPoint(point: CurvePoint, scalar: bigint): CurvePoint {
  // Invariant: next = current + point.
  let current: ProjectiveX = { x: 1n, z: 0n };
  let next: ProjectiveX = { x: point.x, z: 1n };
  for (const bit of scalar.toString(2).padStart(SCALAR_BIT_COUNT, '0')) {
    const sum = addPoints(current, next, point.x);
    if (bit === '1') {
      current = sum;
      next = doublePoint(next);
    } else {
      current = doublePoint(current);
      next = sum;
    }
  }
  return recoverAffinePoint(point, current, next);
}

function addPoints(left: ProjectiveX, right: ProjectiveX, differenceX: FieldElement): ProjectiveX {
  const leftProduct = multiplyElements(left.x, right.z);
  const rightProduct = multiplyElements(right.x, left.z);
  const z = squareElement(leftProduct ^ rightProduct);
  return { x: multiplyElements(differenceX, z) ^ multiplyElements(leftProduct, rightProduct), z };
}

function doublePoint({ x, z }: ProjectiveX): ProjectiveX {
  const xSquared = squareElement(x);
  const zSquared = squareElement(z);
  return {
    x: squareElement(xSquared) ^ multiplyElements(COEFFICIENT_B, squareElement(zSquared)),
    z: multiplyElements(xSquared, zSquared),
  };
}

/** Returns both coordinates of `current`, given that `next = current + base`. */
function recoverAffinePoint(base: CurvePoint, current: ProjectiveX, next: ProjectiveX): CurvePoint {
  const zProduct = multiplyElements(current.z, next.z);
  const inverse = invertElement(multiplyElements(base.x, zProduct));
  const scaledCurrentZ = multiplyElements(base.x, current.z);
  const scaledNextZ = multiplyElements(base.x, next.z);
  const x = multiplyElements(multiplyElements(current.x, scaledNextZ), inverse);
  const numerator =
    multiplyElements(current.x ^ scaledCurrentZ, next.x ^ scaledNextZ) ^
    multiplyElements(squareElement(base.x) ^ base.y, zProduct);
  return { x, y: multiplyElements(multiplyElements(base.x ^ x, numerator), inverse) ^ base.y };
}
