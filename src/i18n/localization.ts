// Hermes has no Intl.PluralRules, and i18next looks for it when it is loaded.
import 'intl-pluralrules';

import { createInstance, type TFunction } from 'i18next';
import { action, computed, makeObservable, observableStruct, reaction } from 'mobx';
import { z } from 'zod';

import type { LocaleSettings } from '../platform/phone-info';
import type { PlatformAdapters } from '../platform/platform-adapters';
import type { Database } from '../storage/database';
import type { ValueDefinition } from '../storage/record-definition';
import type { RecordValue } from '../storage/record-value';
import { Formatters } from './formatters';
import {
  findLanguageCode,
  isRightToLeftLanguage,
  LANGUAGE_CODES,
  type LanguageCode,
  selectLanguage,
} from './languages';
import { loadMessages } from './load-messages';

export type Translate = TFunction;

interface LanguageSettings {
  /** Null follows the phone. */
  languageCode: LanguageCode | null;
}

export const LANGUAGE_SETTINGS: ValueDefinition<LanguageSettings> = {
  name: 'language-settings',
  schema: z.object({ languageCode: z.enum(LANGUAGE_CODES).nullable() }),
  defaultValue: { languageCode: null },
};

/** The active language and formats, for screens and for background code alike. */
export class Localization {
  readonly i18n = createInstance();
  localeSettings: LocaleSettings;
  /** Always translates into the active language. A MobX derivation that calls it observes that. */
  readonly t = ((key: never, options?: object) =>
    this.activeTranslate(key, options as never)) as Translate;
  private readonly settings: RecordValue<LanguageSettings>;

  constructor(
    database: Database,
    private readonly platform: Pick<PlatformAdapters, 'clock' | 'layoutDirection' | 'phoneInfo'>,
  ) {
    this.settings = database.openValue(LANGUAGE_SETTINGS);
    this.localeSettings = platform.phoneInfo.getLocaleSettings();
    makeObservable<this, 'activeTranslate'>(this, {
      localeSettings: observableStruct,
      languageCode: computed,
      activeTranslate: computed({ keepAlive: true }),
      formatters: computed({ keepAlive: true }),
      refreshLocaleSettings: action,
    });
    // With initAsync off, i18next is ready when init returns, and it uses no JavaScript timer.
    void this.i18n.init({
      lng: this.languageCode,
      fallbackLng: false,
      resources: {},
      initAsync: false,
      interpolation: { escapeValue: false },
    });
    reaction(
      () => this.activeTranslate,
      () => {
        void this.i18n.changeLanguage(this.languageCode);
        platform.layoutDirection.setRightToLeft(isRightToLeftLanguage(this.languageCode));
      },
      { fireImmediately: true },
    );
  }

  get preferredLanguageCode(): LanguageCode | null {
    return this.settings.get().languageCode;
  }

  get languageCode(): LanguageCode {
    return this.preferredLanguageCode ?? selectLanguage(this.localeSettings.languageTags);
  }

  get formatters(): Formatters {
    const { languageTags, uses24HourClock, firstWeekdayIndex } = this.localeSettings;
    // The phone's own tag adds its region, which decides the order of day and month.
    const phoneTag = languageTags.find((tag) => findLanguageCode(tag) === this.languageCode);
    return new Formatters({
      locale: phoneTag ?? this.languageCode,
      uses24HourClock,
      firstWeekdayIndex,
      clock: this.platform.clock,
      t: this.t,
    });
  }

  setPreferredLanguage(languageCode: LanguageCode | null): void {
    this.settings.update({ languageCode });
  }

  refreshLocaleSettings(): void {
    this.localeSettings = this.platform.phoneInfo.getLocaleSettings();
  }

  private get activeTranslate(): Translate {
    const { i18n, languageCode } = this;
    if (!i18n.hasResourceBundle(languageCode, 'translation')) {
      i18n.addResourceBundle(languageCode, 'translation', loadMessages(languageCode));
    }
    return i18n.getFixedT(languageCode);
  }
}
