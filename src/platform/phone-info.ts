export interface LocaleSettings {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  uses24HourClock: boolean;
  /** 0 is Monday and 6 is Sunday. */
  firstWeekdayIndex: number;
}

export interface PhoneInfo {
  readonly manufacturer: string;
  readonly modelName: string;
  readonly apiLevel: number;
  getLocaleSettings(): LocaleSettings;
  /** The upper-case ISO 3166-1 region of the SIM, or else of the locale. */
  getRegionCode(): string | null;
}
