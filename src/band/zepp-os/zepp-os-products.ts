import type { BandModelId } from '../band-models';

interface ZeppOsProduct {
  modelId: BandModelId;
  /** The model's firmware image contains this name as a NUL-terminated string. */
  firmwareName: string;
  /** One per hardware variant. A watchface lists those that it was built for. */
  sourceIds: readonly number[];
}

export const ZEPP_OS_PRODUCTS: readonly ZeppOsProduct[] = [
  {
    modelId: 'smart-band-7',
    firmwareName: 'Xiaomi Smart Band 7',
    sourceIds: [260, 261, 262, 263, 264, 265, 266, 6_750_471],
  },
  {
    modelId: 'amazfit-band-7',
    firmwareName: 'Amazfit Band 7',
    sourceIds: [252, 253, 254],
  },
];
