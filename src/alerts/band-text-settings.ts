import { z } from 'zod';

import { BAND_MODEL_IDS, type BandModel } from '../band/band-models';
import type { CollectionDefinition } from '../storage/record-definition';
import { getDefaultScripts, TEXT_SCRIPTS } from './text-scripts';

export const MIN_LINE_LENGTH = 6;
export const MAX_LINE_LENGTH = 30;

const bandTextSettingsSchema = z.object({
  modelId: z.enum(BAND_MODEL_IDS),
  /** Every other script is transliterated to ASCII. */
  drawableScripts: z.array(z.enum(TEXT_SCRIPTS)),
  hasEmojiFont: z.boolean(),
  reordersRightToLeft: z.boolean(),
  rightToLeftLineLength: z.int().min(MIN_LINE_LENGTH).max(MAX_LINE_LENGTH),
});

export type BandTextSettings = z.infer<typeof bandTextSettingsSchema>;

/** One record per model, so that a new band does not inherit the font of the previous one. */
export const BAND_TEXT_SETTINGS: CollectionDefinition<BandTextSettings> = {
  name: 'band-text-settings',
  schema: bandTextSettingsSchema,
  getId: (settings) => settings.modelId,
};

export function createDefaultTextSettings(model: BandModel): BandTextSettings {
  return {
    modelId: model.id,
    drawableScripts: [...getDefaultScripts(model)],
    hasEmojiFont: false,
    reordersRightToLeft: false,
    rightToLeftLineLength: 10,
  };
}
