import { z } from 'zod';

import { createRangeSchema } from '../../storage/range-schema';
import type { ValueDefinition } from '../../storage/record-definition';

export const LOW_BATTERY_PERCENT_RANGE = { min: 5, max: 50 };
export const HIGH_BATTERY_PERCENT_RANGE = { min: 50, max: 100 };
export const ANTI_LOSS_SECONDS_RANGE = { min: 10, max: 300 };
export const COUNTDOWN_SECONDS_RANGE = { min: 1, max: 86_400 };
const TIMER_INTERVAL_MINUTES_RANGE = { min: 1, max: 60 };

export const countdownSecondsSchema = createRangeSchema(COUNTDOWN_SECONDS_RANGE);

const toolSettingsSchema = z
  .object({
    isLowBatteryAlertEnabled: z.boolean(),
    lowBatteryPercent: createRangeSchema(LOW_BATTERY_PERCENT_RANGE),
    isHighBatteryAlertEnabled: z.boolean(),
    highBatteryPercent: createRangeSchema(HIGH_BATTERY_PERCENT_RANGE),
    isBandBatteryAlertEnabled: z.boolean(),
    lowBandBatteryPercent: createRangeSchema(LOW_BATTERY_PERCENT_RANGE),
    isAntiLossEnabled: z.boolean(),
    antiLossSeconds: createRangeSchema(ANTI_LOSS_SECONDS_RANGE),
    /** Null lets the timer run without vibrating. */
    timerIntervalMinutes: createRangeSchema(TIMER_INTERVAL_MINUTES_RANGE).nullable(),
    countdownSeconds: countdownSecondsSchema,
  })
  .refine(
    (settings) => settings.lowBatteryPercent < settings.highBatteryPercent,
    'lowBatteryPercent must be less than highBatteryPercent',
  );

export type ToolSettings = z.infer<typeof toolSettingsSchema>;

export const TOOL_SETTINGS: ValueDefinition<ToolSettings> = {
  name: 'tool-settings',
  schema: toolSettingsSchema,
  defaultValue: {
    isLowBatteryAlertEnabled: true,
    lowBatteryPercent: 20,
    isHighBatteryAlertEnabled: false,
    highBatteryPercent: 80,
    isBandBatteryAlertEnabled: true,
    lowBandBatteryPercent: 15,
    isAntiLossEnabled: false,
    antiLossSeconds: 30,
    timerIntervalMinutes: null,
    countdownSeconds: 300,
  },
};
