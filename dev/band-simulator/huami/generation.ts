import type { BandModelId } from '../../../src/band/band-models';

const GENERATIONS: Partial<Record<BandModelId, number>> = {
  'mi-band-2': 2,
  'mi-band-hrx': 2,
  'mi-band-3': 3,
  'mi-band-4': 4,
  'mi-band-5': 5,
  'mi-band-6': 6,
};

/** The number in the model's name, from 2 to 6. */
export function getGeneration(modelId: BandModelId): number {
  const generation = GENERATIONS[modelId];
  if (!generation) throw new RangeError(`Model is not a classic Huami band: modelId=${modelId}`);
  return generation;
}
