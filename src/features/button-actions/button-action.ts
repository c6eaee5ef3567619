import { z } from 'zod';

import type { PermissionName } from '../../platform/permissions';
import { createRangeSchema } from '../../storage/range-schema';
import {
  EXTRA_LINE_PATTERN,
  HEADER_LINE_PATTERN,
  parseEntries,
  splitLines,
} from './name-value-lines';
import { isValidRequestTarget } from './request-target';

export const HTTP_METHODS = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] as const;
export const WEBHOOK_METHODS = ['POST', 'GET'] as const;
export const BODY_FORMATS = ['json', 'form', 'text'] as const;
export const CAMERA_FACINGS = ['front', 'back'] as const;
export const SELFIE_DELAY_SECONDS_RANGE = { min: 1, max: 10 };
export const COUNTDOWN_MINUTES_RANGE = { min: 1, max: 90 };
export const MAX_ACTION_NAME_LENGTH = 32;

const MAX_IDENTIFIER_LENGTH = 255;
const MAX_TEXT_LENGTH = 8_192;
const REPEATED_SCHEME_PATTERN = /^(https?:\/\/){2}/i;
const PRINTABLE_ASCII_PATTERN = /^[\t -~]*$/;
const OPTIONAL_PACKAGE_ID_PATTERN = /^([a-z]\w*(\.[a-z]\w*)+)?$/i;

/** The messages of the text fields' issues. The editor translates them. */
export type FieldErrorCode =
  | 'required'
  | 'tooLong'
  | 'urlScheme'
  | 'urlSyntax'
  | 'headerSyntax'
  | 'headerCharacters'
  | 'duplicateName'
  | 'extraSyntax'
  | 'whitespace'
  | 'packageSyntax';

function createIssueOptions(errorCode: FieldErrorCode) {
  return { error: errorCode, abort: true };
}

function createEntriesSchema(linePattern: RegExp, syntaxErrorCode: FieldErrorCode) {
  const hasValidLines = (text: string) => splitLines(text).every((line) => linePattern.test(line));
  const hasUniqueNames = (text: string) => {
    const names = parseEntries(text, linePattern).map(([name]) => name.toLowerCase());
    return new Set(names).size === names.length;
  };
  return textSchema
    .refine(hasValidLines, createIssueOptions(syntaxErrorCode))
    .refine(hasUniqueNames, createIssueOptions('duplicateName'));
}

function hasAsciiHeaderValues(text: string): boolean {
  const entries = parseEntries(text, HEADER_LINE_PATTERN);
  return entries.every(([, value]) => PRINTABLE_ASCII_PATTERN.test(value));
}

/** Text that is copied from a message or a web page can hold line breaks and direction marks. */
function removeInvisibleCharacters(text: string): string {
  return text.replace(/[\t\r\n\p{Cf}]/gu, '');
}

const textSchema = z.string().max(MAX_TEXT_LENGTH, createIssueOptions('tooLong'));
const nameSchema = z.string().trim().max(MAX_ACTION_NAME_LENGTH, createIssueOptions('tooLong'));
const identifierSchema = z
  .string()
  .trim()
  .max(MAX_IDENTIFIER_LENGTH, createIssueOptions('tooLong'));
const requiredIdentifierSchema = identifierSchema.min(1, createIssueOptions('required'));

const urlSchema = textSchema
  .overwrite(removeInvisibleCharacters)
  .trim()
  .min(1, createIssueOptions('required'))
  .regex(/^https?:\/\//i, createIssueOptions('urlScheme'))
  .refine((url) => !REPEATED_SCHEME_PATTERN.test(url), createIssueOptions('urlSyntax'))
  .refine(isValidRequestTarget, createIssueOptions('urlSyntax'));

export const buttonActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['nextTrack', 'previousTrack', 'playPause']) }),
  z.object({ type: z.enum(['voiceAssistant', 'findPhone', 'resendAlert']) }),
  z.object({
    type: z.literal('http'),
    name: nameSchema,
    url: urlSchema,
    method: z.enum(HTTP_METHODS),
    headers: createEntriesSchema(HEADER_LINE_PATTERN, 'headerSyntax').refine(
      hasAsciiHeaderValues,
      createIssueOptions('headerCharacters'),
    ),
    /** Not sent with GET. */
    body: textSchema,
    bodyFormat: z.enum(BODY_FORMATS),
  }),
  z.object({
    type: z.enum(['webhook', 'speakerRoutine']),
    name: nameSchema,
    url: urlSchema,
    webhookMethod: z.enum(WEBHOOK_METHODS),
  }),
  z.object({
    type: z.literal('broadcast'),
    name: nameSchema,
    intentAction: requiredIdentifierSchema.regex(/^\S+$/, createIssueOptions('whitespace')),
    /** Empty for an implicit broadcast. */
    packageId: identifierSchema.regex(
      OPTIONAL_PACKAGE_ID_PATTERN,
      createIssueOptions('packageSyntax'),
    ),
    extras: createEntriesSchema(EXTRA_LINE_PATTERN, 'extraSyntax'),
  }),
  z.object({ type: z.literal('taskerTask'), taskName: requiredIdentifierSchema }),
  z.object({
    type: z.literal('selfie'),
    facing: z.enum(CAMERA_FACINGS),
    delaySeconds: createRangeSchema(SELFIE_DELAY_SECONDS_RANGE),
  }),
  z.object({
    type: z.literal('switchProfile'),
    /** Null is the default profile. */
    profileId: z.string().nullable(),
  }),
  z.object({
    type: z.literal('pauseAlerts'),
    /** Null pauses until alerts are resumed. */
    pauseMinutes: z.int().positive().nullable(),
  }),
  z.object({
    type: z.literal('startCountdown'),
    countdownMinutes: createRangeSchema(COUNTDOWN_MINUTES_RANGE),
  }),
]);

export type ButtonAction = z.infer<typeof buttonActionSchema>;
export type ActionType = ButtonAction['type'];
export type ActionOfType<Type extends ActionType> = Extract<ButtonAction, { type: Type }>;
export type WebAction = Extract<ButtonAction, { url: string }>;

export const ACTION_PERMISSIONS: Partial<Record<ActionType, PermissionName>> = {
  selfie: 'camera',
  taskerTask: 'tasker',
};

/** Earbuds and cars also reach the relay media session, and these actions can unlock a door. */
const DIRECT_ONLY_TYPES: readonly ActionType[] = [
  'http',
  'webhook',
  'speakerRoutine',
  'broadcast',
  'taskerTask',
];

export function needsDirectConnection(type: ActionType): boolean {
  return DIRECT_ONLY_TYPES.includes(type);
}

export function startsActivity(type: ActionType): boolean {
  return type === 'selfie' || type === 'voiceAssistant';
}
