// The main entry adds a wrapper module for every function, including the legacy ones.
import { getCountries, parseDigits, parsePhoneNumberFromString } from 'libphonenumber-js/core';
import metadata from 'libphonenumber-js/min/metadata';

const COUNTRY_CODES = getCountries(metadata);

/** Returns E.164, or the digits of a number that has no such form, or null without any digit. */
export function normalizePhoneNumber(text: string, regionCode: string | null): string | null {
  const defaultCountry = COUNTRY_CODES.find((countryCode) => countryCode === regionCode);
  const phoneNumber = parsePhoneNumberFromString(text, { defaultCountry }, metadata);
  return phoneNumber?.isPossible() ? phoneNumber.number : parseDigits(text) || null;
}

/** Formats a result of `normalizePhoneNumber` for display, from left to right in any language. */
export function formatPhoneNumber(normalizedNumber: string): string {
  const phoneNumber = parsePhoneNumberFromString(normalizedNumber, metadata);
  return `\u2066${phoneNumber?.formatInternational() ?? normalizedNumber}\u2069`;
}
