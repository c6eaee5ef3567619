import { z } from 'zod';

import { DEFAULT_TEXT_TEMPLATE, textTemplateSchema } from '../alerts/format-alert';
import { type AlertIconId, alertIconIdSchema } from '../band/alert-icons';
import {
  repeatCountSchema,
  type VibrationPattern,
  vibrationPatternSchema,
} from '../band/vibration-pattern';

export const alertStyleSchema = z.object({
  iconId: alertIconIdSchema,
  textTemplate: textTemplateSchema,
  vibration: vibrationPatternSchema,
  repeatCount: repeatCountSchema,
});

export type AlertStyle = z.infer<typeof alertStyleSchema>;

export function createAlertStyle(iconId: AlertIconId, vibration: VibrationPattern): AlertStyle {
  return { iconId, textTemplate: DEFAULT_TEXT_TEMPLATE, vibration, repeatCount: 1 };
}
