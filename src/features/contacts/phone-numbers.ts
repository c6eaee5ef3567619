import { isSupportedCountry, parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Returns E.164, or the digits of a number that has no such form, or null without any digit. */
export function normalizePhoneNumber(text: string, regionCode: string | null): string | null {
  const region = regionCode !== null && isSupportedCountry(regionCode) ? regionCode : undefined;
  const phoneNumber = parsePhoneNumberFromString(text, region);
  return phoneNumber?.isPossible() ? phoneNumber.number : parseDigits(text) || null;
}

/** Formats a result of `normalizePhoneNumber` for display, from left to right in any language. */
export function formatPhoneNumber(normalizedNumber: string): string {
  const formattedNumber = parsePhoneNumberFromString(normalizedNumber)?.formatInternational();
  return `\u2066${formattedNumber ?? normalizedNumber}\u2069`;
}
