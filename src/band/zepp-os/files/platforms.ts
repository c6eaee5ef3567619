import { z } from 'zod';

import type { BandModelId } from '../../band-models';
import type { RecognizedFile } from '../../upload/upload-types';
import { ZEPP_OS_PRODUCTS } from '../zepp-os-products';

/** The `platforms` field of a manifest: the hardware variants that a package was built for. */
export const platformsSchema = z
  .array(z.object({ deviceSource: z.coerce.number().optional() }))
  .default([]);

export function checkPlatforms(
  platforms: z.infer<typeof platformsSchema>,
  modelId: BandModelId,
): Pick<RecognizedFile, 'modelCheck' | 'targetModelId'> {
  const listedIds = platforms.flatMap(({ deviceSource }) => deviceSource ?? []);
  if (listedIds.length === 0) return { modelCheck: 'uncertain', targetModelId: null };
  const targetModelIds = ZEPP_OS_PRODUCTS.filter(({ editions }) =>
    editions.some(({ sourceId }) => listedIds.includes(sourceId)),
  ).map((product) => product.modelId);
  return targetModelIds.includes(modelId)
    ? { modelCheck: 'match', targetModelId: modelId }
    : { modelCheck: 'mismatch', targetModelId: targetModelIds[0] ?? null };
}
