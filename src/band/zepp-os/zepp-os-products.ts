import type { BandModelId } from '../band-models';

interface ZeppOsProduct {
  modelId: BandModelId;
  productId: number;
  /** The model's firmware image contains this name as a NUL-terminated string. */
  firmwareName: string;
  /** A band reports its edition as `productVersion`, and a file lists editions by `sourceId`. */
  editions: readonly { sourceId: number; productVersion: number | null }[];
}

export const ZEPP_OS_PRODUCTS: readonly ZeppOsProduct[] = [
  {
    modelId: 'smart-band-7',
    productId: 103,
    firmwareName: 'Xiaomi Smart Band 7',
    editions: [
      { sourceId: 260, productVersion: 256 },
      { sourceId: 261, productVersion: 257 },
      { sourceId: 262, productVersion: 258 },
      { sourceId: 263, productVersion: 259 },
      { sourceId: 264, productVersion: 260 },
      { sourceId: 265, productVersion: 261 },
      { sourceId: 266, productVersion: 262 },
      { sourceId: 6_750_471, productVersion: 263 },
    ],
  },
  {
    modelId: 'amazfit-band-7',
    productId: 117,
    firmwareName: 'Amazfit Band 7',
    editions: [
      { sourceId: 252, productVersion: null },
      { sourceId: 253, productVersion: null },
      { sourceId: 254, productVersion: 259 },
    ],
  },
];

/** Returns null for an edition that the table lacks. */
export function findSourceId(productId: number, productVersion: number): number | null {
  const product = ZEPP_OS_PRODUCTS.find((candidate) => candidate.productId === productId);
  const edition = product?.editions.find(
    (candidate) => candidate.productVersion === productVersion,
  );
  return edition?.sourceId ?? null;
}
