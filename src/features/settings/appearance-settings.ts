import { z } from 'zod';

import type { ValueDefinition } from '../../storage/record-definition';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const appearanceSettingsSchema = z.object({ theme: z.enum(THEME_PREFERENCES) });

export type AppearanceSettings = z.infer<typeof appearanceSettingsSchema>;

export const APPEARANCE_SETTINGS: ValueDefinition<AppearanceSettings> = {
  name: 'appearance-settings',
  schema: appearanceSettingsSchema,
  defaultValue: { theme: 'system' },
};
