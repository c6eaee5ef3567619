import type * as Localization from 'expo-localization';

import type { TelephonyModule } from '../../../../modules/phone-control';
import type { LocaleSettings, PhoneInfo } from '../../phone-info';

// The library numbers weekdays from 1 (Sunday) to 7 (Saturday).
const LIBRARY_MONDAY = 2;
const DAYS_PER_WEEK = 7;

export class AndroidPhoneInfo implements PhoneInfo {
  readonly manufacturer: string;
  readonly modelName: string;
  readonly apiLevel: number;

  constructor(
    constants: { Manufacturer: string; Model: string; Version: number },
    private readonly localization: Pick<typeof Localization, 'getCalendars' | 'getLocales'>,
    private readonly telephonyModule: Pick<TelephonyModule, 'getSimCountryCode'>,
  ) {
    this.manufacturer = constants.Manufacturer;
    this.modelName = constants.Model;
    this.apiLevel = constants.Version;
  }

  getLocaleSettings(): LocaleSettings {
    const [calendar] = this.localization.getCalendars();
    const firstWeekday = calendar.firstWeekday ?? LIBRARY_MONDAY;
    return {
      languageTags: this.localization.getLocales().map((locale) => locale.languageTag),
      uses24HourClock: calendar.uses24hourClock ?? true,
      firstWeekdayIndex: (firstWeekday - LIBRARY_MONDAY + DAYS_PER_WEEK) % DAYS_PER_WEEK,
    };
  }

  getRegionCode(): string | null {
    const [locale] = this.localization.getLocales();
    return this.telephonyModule.getSimCountryCode().toUpperCase() || locale.regionCode;
  }
}
