import type { BandModelId } from '../band-models';

interface ZeppOsProduct {
  modelId: BandModelId;
  /** The model's firmware image contains this name as a NUL-terminated string. */
  firmwareName: string;
  productId: number;
  /** One per hardware variant. A watchface lists those that it was built for. */
  sourceIds: readonly number[];
  sourceIdsByProductVersion: Readonly<Record<number, number>>;
}

const SMART_BAND_7_SOURCE_IDS = {
  256: 260,
  257: 261,
  258: 262,
  259: 263,
  260: 264,
  261: 265,
  262: 266,
  263: 6_750_471,
};

export const ZEPP_OS_PRODUCTS: readonly ZeppOsProduct[] = [
  {
    modelId: 'smart-band-7',
    firmwareName: 'Xiaomi Smart Band 7',
    productId: 103,
    sourceIds: Object.values(SMART_BAND_7_SOURCE_IDS),
    sourceIdsByProductVersion: SMART_BAND_7_SOURCE_IDS,
  },
  {
    modelId: 'amazfit-band-7',
    firmwareName: 'Amazfit Band 7',
    productId: 117,
    sourceIds: [252, 253, 254],
    sourceIdsByProductVersion: { 259: 254 },
  },
];
