import type { Coordinates } from '../../platform/geolocation';
import { coordinatesSchema } from './profile';

const MAX_TEXT_LENGTH = 2_000;

/** `link` is a link without coordinates in it, such as a shortened one. */
type CoordinatesErrorCode = 'empty' | 'format' | 'range' | 'link';

type ParseResult = { coordinates: Coordinates } | { errorCode: CoordinatesErrorCode };
type AnglePair = [latitude: number, longitude: number];

const INVALID_PAIR: AnglePair = [NaN, NaN];
const DECIMAL = String.raw`(-?\d+(?:\.\d+)?)`;
const DECIMAL_PAIR = String.raw`${DECIMAL}(?:,|%2C)(?:\+|%20| )*${DECIMAL}`;

/** A link can hold both a marker and the centre of the view. The marker patterns come first. */
const LINK_PATTERNS = [
  `!3D${DECIMAL}!4D${DECIMAL}`,
  `MLAT=${DECIMAL}&MLON=${DECIMAL}`,
  `[?&](?:Q|QUERY|COORDINATE|DESTINATION)=(?:LOC:)?${DECIMAL_PAIR}`,
  // Other map services write the longitude first in this parameter.
  String.raw`(?:APPLE|GOOGLE)\.\S*[?&]LL=${DECIMAL_PAIR}`,
  `/(?:PLACE/|SEARCH/|@)${DECIMAL_PAIR}`,
  String.raw`#MAP=[\d.]+/${DECIMAL}/${DECIMAL}`,
  // `geo:0,0?q=` introduces an address.
  String.raw`GEO:(?!0,0\?)${DECIMAL_PAIR}`,
].map((source) => new RegExp(source));

const AXIS_LABEL = /\b(?:LAT(?:ITUDE)?|LNG|LON(?:G(?:ITUDE)?)?)\b\.?/g;
const SEPARATORS = /[\s,;:=/()[\]{}°'"′‘’“”]+/g;

/**
 * Reads decimal degrees with a point or a comma, degrees with minutes and seconds, hemisphere
 * letters before or after each angle, and map links.
 */
export function parseCoordinates(text: string): ParseResult {
  if (text.length > MAX_TEXT_LENGTH) return { errorCode: 'format' };
  const normalizedText = normalizeCharacters(text);
  if (normalizedText === '') return { errorCode: 'empty' };

  const isLink = /HTTPS?:|GEO:|\.[A-Z]{2,}\//.test(normalizedText);
  const [latitude, longitude] = isLink ? parseLink(normalizedText) : parseAngles(normalizedText);
  if (Number.isNaN(latitude) || Number.isNaN(longitude)) {
    return { errorCode: isLink ? 'link' : 'format' };
  }
  const coordinates = coordinatesSchema.safeParse({ latitude, longitude }).data;
  return coordinates ? { coordinates } : { errorCode: 'range' };
}

/** Six decimals resolve about 0.1 m. */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return [latitude, longitude].map((degrees) => Number(degrees.toFixed(6))).join(', ');
}

function normalizeCharacters(text: string): string {
  return text
    .replace(/[º˚]/g, '°')
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[−–—]/g, '-')
    .replaceAll('٫', '.')
    .replace(/[،、]/g, ', ')
    .toUpperCase()
    .trim();
}

function parseLink(link: string): AnglePair {
  const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
  return match ? [Number(match[1]), Number(match[2])] : INVALID_PAIR;
}

function parseAngles(text: string): AnglePair {
  const textWithPoints = /\d\.\d/.test(text) ? text : text.replace(/(\d),(\d+)/g, '$1.$2');
  const tokens = textWithPoints
    .replace(AXIS_LABEL, ' ')
    .replace(/[NSEW]/g, ' $& ')
    .replace(/\.$/, '')
    .split(SEPARATORS)
    .filter((token) => token !== '');
  if (tokens.some(isHemisphere)) return parseHemisphereAngles(tokens);

  // Without hemisphere letters, only the degree signs show that the numbers form two angles.
  const degreeSignCount = text.split('°').length - 1;
  const isPlainPair = degreeSignCount === 0 && tokens.length === 2;
  const isDegreePair = degreeSignCount === 2 && tokens.length % 2 === 0;
  if (!isPlainPair && !isDegreePair) return INVALID_PAIR;
  const firstAngle = parseAngle(tokens.slice(0, tokens.length / 2));
  const secondAngle = parseAngle(tokens.slice(tokens.length / 2));
  const isLongitudeFirst = /^\W*(?:LON|LNG)/.test(text);
  return isLongitudeFirst ? [secondAngle, firstAngle] : [firstAngle, secondAngle];
}

function isHemisphere(token: string | undefined): boolean {
  return token !== undefined && /^[NSEW]$/.test(token);
}

function parseHemisphereAngles(tokens: string[]): AnglePair {
  const splitIndex = isHemisphere(tokens[0])
    ? tokens.findLastIndex(isHemisphere)
    : tokens.findIndex(isHemisphere) + 1;
  const angles = [tokens.slice(0, splitIndex), tokens.slice(splitIndex)];

  function parseAxis(positiveLetter: string, negativeLetter: string): number {
    const letter = tokens.includes(negativeLetter) ? negativeLetter : positiveLetter;
    const angleTokens = angles.find((angle) => angle.includes(letter)) ?? [];
    const degrees = parseAngle(angleTokens.filter((token) => token !== letter));
    return letter === negativeLetter ? -Math.abs(degrees) : degrees;
  }

  return [parseAxis('N', 'S'), parseAxis('E', 'W')];
}

/** Returns NaN unless `tokens` are degrees, then optional minutes and seconds. */
function parseAngle(tokens: string[]): number {
  const text = tokens.join(' ');
  if (!/^[+-]?\d+(?: [0-5]?\d){0,2}(?:\.\d+)?$/.test(text)) return NaN;
  const [degrees = 0, minutes = 0, seconds = 0] = tokens.map(Number);
  const magnitude = Math.abs(degrees) + minutes / 60 + seconds / 3_600;
  return text.startsWith('-') ? -magnitude : magnitude;
}
