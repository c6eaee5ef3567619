import { z } from 'zod';

import { ALERT_ICON_IDS } from '../../band/alert-icons';
import { MAX_REPEAT_COUNT, VIBRATION_PRESETS } from '../../band/vibration-pattern';
import { COUNTDOWN_SECONDS_RANGE } from '../tools/tool-settings';

export const COMMAND_NAMES = [
  'alert',
  'profile',
  'pause',
  'resume',
  'countdown',
  'findBand',
] as const;

export type CommandName = (typeof COMMAND_NAMES)[number];

const MAX_DURATION_MINUTES = 7 * 24 * 60;
const VIBRATION_NAMES = Object.keys(VIBRATION_PRESETS) as (keyof typeof VIBRATION_PRESETS)[];

function normalizeKeyword(text: string): string {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

/** Accepts `findBand` also as `find_band` or `Find band`. */
function createKeywordSchema<Keyword extends string>(keywords: readonly Keyword[]) {
  const findKeyword = (text: unknown) =>
    keywords.find((keyword) => normalizeKeyword(keyword) === normalizeKeyword(String(text)));
  return z.preprocess(findKeyword, z.literal(keywords));
}

function createCountSchema(max: number) {
  return z.coerce.number().int().min(1).max(max);
}

const minutesSchema = createCountSchema(MAX_DURATION_MINUTES).optional();

const commandSchema = z.discriminatedUnion('command', [
  z
    .object({
      command: z.literal('alert'),
      title: z.string().default(''),
      text: z.string().default(''),
      icon: createKeywordSchema(ALERT_ICON_IDS).default('star'),
      vibration: createKeywordSchema(VIBRATION_NAMES).default('double'),
      repeat: createCountSchema(MAX_REPEAT_COUNT).default(1),
    })
    .refine(({ title, text }) => title !== '' || text !== '', { path: ['text'] }),
  z.object({ command: z.literal('profile'), name: z.string(), minutes: minutesSchema }),
  z.object({ command: z.literal('pause'), minutes: minutesSchema }),
  z.object({
    command: z.literal('countdown'),
    seconds: createCountSchema(COUNTDOWN_SECONDS_RANGE.max),
  }),
  z.object({ command: z.enum(['resume', 'findBand']) }),
]);

const commandNameSchema = createKeywordSchema(COMMAND_NAMES);

export type Command = z.infer<typeof commandSchema>;

/** Trims names and values, puts names in lower case, and drops the extras that are blank. */
export function normalizeExtras(extras: Record<string, string>): Record<string, string> {
  const entries = Object.entries(extras)
    .map(([name, value]) => [name.trim().toLowerCase(), value.trim()] as const)
    .filter(([, value]) => value !== '');
  return Object.fromEntries(entries);
}

/** The path of each issue is the name of an extra that is missing or invalid. */
export function parseCommand(extras: Record<string, string>): z.ZodSafeParseResult<Command> {
  const commandName = commandNameSchema.safeParse(extras.command).data;
  return commandSchema.safeParse({ ...extras, command: commandName });
}
