import { encodeCString, encodeUtf8, joinBytes } from '../bytes';
import { MAX_TITLE_LENGTH, type OutboundAlert } from '../outbound-alert';
import { getUtf8Length, truncateToBytes, truncateToLength } from '../text-truncation';
import type { BuiltInIcon } from './built-in-icons';
import type { HuamiProfile } from './huami-profiles';

type AlertFormat = HuamiProfile['alertFormat'];

const CATEGORY_CODES = { email: 0x01, call: 0x03, missedCall: 0x04, sms: 0x05, app: 0xfa };
const ALERT_COUNT = 0x01;

const LONG_HEADER_PADDING_BYTES = 4;
const MAX_HEADER_AND_TEXT_BYTES = 230;
// A longer text reboots a Mi Band 2.
const MAX_SINGLE_LINE_BYTES = 18;

export const CALL_ENDED_ALERT = Uint8Array.of(CATEGORY_CODES.call, 0x00);

/** On a Mi Band 2 the header is a complete alert that shows only the icon. */
export function encodeAlertHeader(icon: BuiltInIcon, format: AlertFormat): Uint8Array {
  const padding = new Uint8Array(format === 'long-header' ? LONG_HEADER_PADDING_BYTES : 0);
  const header = joinBytes(CATEGORY_CODES[icon.category], padding, ALERT_COUNT);
  return icon.category === 'app' ? joinBytes(header, icon.iconCode) : header;
}

/** Layout: header, then the title, body and app name, each followed by 00. */
export function encodeAlert(
  text: Pick<OutboundAlert, 'title' | 'body' | 'appName'>,
  icon: BuiltInIcon,
  format: AlertFormat,
): Uint8Array {
  const header = encodeAlertHeader(icon, format);
  // An empty field can reboot the band, so it is sent as one space.
  const title = truncateToLength(removeNulls(text.title), MAX_TITLE_LENGTH) || ' ';
  const body = removeNulls(text.body);
  const appName = icon.category === 'app' ? removeNulls(text.appName) : '';
  const titleAndBody = truncateToBytes(
    `${title}\0${body ? `${body}\n\n` : ' '}`,
    MAX_HEADER_AND_TEXT_BYTES - header.length,
  );
  const shortAppName = truncateToLength(appName, MAX_TITLE_LENGTH) || ' ';
  return joinBytes(header, encodeUtf8(titleAndBody), 0x00, encodeCString(shortAppName));
}

/** A value for the `new-alert` characteristic: one text with no terminator. */
export function encodeTextAlert(
  category: 'call' | 'missedCall' | 'sms',
  text: string,
  format: AlertFormat,
): Uint8Array {
  const header = Uint8Array.of(CATEGORY_CODES[category], ALERT_COUNT);
  const maxByteCount =
    format === 'icon-then-text' ? MAX_SINGLE_LINE_BYTES : MAX_HEADER_AND_TEXT_BYTES - header.length;
  return joinBytes(header, encodeUtf8(truncateToBytes(removeNulls(text), maxByteCount)));
}

export function joinAlertText(
  { title, body }: Pick<OutboundAlert, 'title' | 'body'>,
  format: AlertFormat,
): string {
  const parts = [title, body].filter((part) => part !== '');
  if (format !== 'icon-then-text') return parts.join('\n');
  const isColonWithinLimit = getUtf8Length(parts.join(': ')) <= MAX_SINGLE_LINE_BYTES;
  return parts.join(isColonWithinLimit ? ': ' : ' ');
}

function removeNulls(text: string): string {
  return text.replaceAll('\0', '');
}
