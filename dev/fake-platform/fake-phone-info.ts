import type { LocaleSettings, PhoneInfo } from '../../src/platform/phone-info';

export class FakePhoneInfo implements PhoneInfo {
  manufacturer = 'Xiaomi';
  modelName = 'Simulated phone';
  apiLevel = 35;
  regionCode: string | null = 'US';
  localeSettings: LocaleSettings = {
    languageTags: ['en-GB'],
    uses24HourClock: true,
    firstWeekdayIndex: 0,
  };

  getLocaleSettings(): LocaleSettings {
    return this.localeSettings;
  }

  getRegionCode(): string | null {
    return this.regionCode;
  }
}
