import { computeFingerprint } from './fingerprint';

const METERS_PER_UNIT: Record<string, number> = {
  km: 1_000,
  км: 1_000,
  公里: 1_000,
  千米: 1_000,
  كم: 1_000,
  mi: 1_609,
  yd: 0.914,
  ft: 0.305,
  m: 1,
  м: 1,
  米: 1,
  公尺: 1,
  م: 1,
};

const DISTANCE = new RegExp(
  `(\\d{1,5}(?:[.,]\\d{1,3})?) ?(${Object.keys(METERS_PER_UNIT).join('|')})(?![a-zа-я\\u0621-\\u064A])`,
  'gi',
);
const NUMBER_BEFORE_WORD = /\d{1,5}(?:[.,]\d{1,3})?(?= ?[^\s\d.,])/;
const TIME_OF_DAY = /\d{1,2}:\d\d/g;
const EASTERN_ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;
const THOUSANDS_SEPARATOR = /[.,](?=\d{3})/;
const SEGMENT_SEPARATOR = /[\n•·]| [-–—] /;

interface NavigationStep {
  /** Stays the same while only the distance, duration or arrival time changes. */
  instructionFingerprint: number;
  /** The distance to the turn, or null if no known unit is given. */
  distanceMeters: number | null;
}

/** Separates a navigation notification's instruction from its numbers, in any language. */
export function readNavigationStep({
  title,
  body,
}: {
  title: string;
  body: string;
}): NavigationStep {
  const text = `${title}\n${body}`
    .replace(EASTERN_ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll('\u066B', '.');
  const distanceMeters = findDistanceMeters(text);
  // With a unit that is spelled out or unknown, the distance is the first number before a word.
  const instructionText =
    distanceMeters === null ? text.replace(NUMBER_BEFORE_WORD, '0') : text.replace(DISTANCE, '');
  const instructionSegments = instructionText
    .replace(TIME_OF_DAY, '0')
    .split(SEGMENT_SEPARATOR)
    .map((segment) => segment.trim())
    .filter((segment) => !isMeasurement(segment));
  return {
    instructionFingerprint: computeFingerprint(...instructionSegments),
    distanceMeters,
  };
}

/** True if `segment` holds only numbers, each with at most one unit: "19 min", not "5th Avenue". */
function isMeasurement(segment: string): boolean {
  const words = segment.split(' ').filter(Boolean);
  return words.every((word, index) => /^\d/.test(word) || /\d$/.test(words[index - 1] ?? ''));
}

function findDistanceMeters(text: string): number | null {
  const [match] = text.matchAll(DISTANCE);
  const [, numberText, unit] = match ?? [];
  if (!numberText || !unit) return null;
  const value = Number(numberText.replace(THOUSANDS_SEPARATOR, '').replace(',', '.'));
  return value * (METERS_PER_UNIT[unit.toLowerCase()] ?? 1);
}
