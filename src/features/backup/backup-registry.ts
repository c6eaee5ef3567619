import { BAND_TEXT_SETTINGS } from '../../alerts/band-text-settings';
import { BAND_MODELS } from '../../band/band-models';
import { LANGUAGE_SETTINGS, type Localization } from '../../i18n/localization';
import { CALL_SETTINGS } from '../../rules/call-settings';
import { FORWARDING_SETTINGS } from '../../rules/forwarding-settings';
import { parseTimeOfDay } from '../../scheduler/time-of-day';
import type { CollectionDefinition, ValueDefinition } from '../../storage/record-definition';
import { toCollectionDefinition } from '../../storage/record-value';
import { ALARMS } from '../alarms/alarm';
import { NAP_SETTINGS } from '../alarms/nap-store';
import { WAKE_UP_SETTINGS } from '../alarms/wake-up-store';
import { AUTOMATION_SETTINGS } from '../automation/automation-store';
import { BUTTON_BINDINGS, BUTTON_SETTINGS } from '../button-actions/binding-store';
import { CONTACT_RULES } from '../contacts/contacts-store';
import { HISTORY_SETTINGS } from '../history/history-store';
import { APP_RULES } from '../notifications/app-rules-store';
import { PROFILES } from '../profiles/profile';
import { QUICK_REPLIES } from '../quick-replies/quick-replies-store';
import { CALENDAR_SYNC_SETTINGS } from '../reminders/calendar-sync-store';
import { REMINDERS } from '../reminders/reminder';
import { APPEARANCE_SETTINGS } from '../settings/appearance-settings';
import { TOOL_SETTINGS } from '../tools/tool-settings';
import { describeBinding } from './web-bindings';

export const BACKUP_CATEGORIES = [
  'apps',
  'contacts',
  'reminders',
  'alarms',
  'profiles',
  'buttonActions',
  'settings',
] as const;

export type BackupCategory = (typeof BACKUP_CATEGORIES)[number];

export interface RegistryEntry<Data = unknown> {
  definition: CollectionDefinition<Data>;
  category: BackupCategory;
  /** What an empty store means: a value's default, or nothing for a collection. */
  defaultRecords: Data[];
  /** Names `record` in the restore preview. */
  getLabel(localization: Localization, record: Data): string;
}

function defineCollection<Data>(
  definition: CollectionDefinition<Data>,
  category: BackupCategory,
  getLabel: RegistryEntry<Data>['getLabel'],
): RegistryEntry<Data> {
  return { definition, category, defaultRecords: [], getLabel };
}

function defineValue<Data>(
  definition: ValueDefinition<Data>,
  getLabel: (localization: Localization) => string,
): RegistryEntry<Data> {
  return {
    definition: toCollectionDefinition(definition),
    category: 'settings',
    defaultRecords: [definition.defaultValue],
    getLabel,
  };
}

/** Every store in a backup. `backup-registry.test.ts` lists those that stay on the device. */
export const BACKUP_REGISTRY: readonly RegistryEntry[] = [
  defineCollection(APP_RULES, 'apps', (_, rule) => rule.label),
  defineCollection(CONTACT_RULES, 'contacts', (_, rule) => rule.displayName),
  defineCollection(REMINDERS, 'reminders', (_, reminder) => reminder.title),
  defineCollection(ALARMS, 'alarms', ({ formatters }, alarm) =>
    formatters.formatTimeOfDay(parseTimeOfDay(alarm.time)),
  ),
  defineCollection(PROFILES, 'profiles', (_, profile) => profile.name),
  defineCollection(BUTTON_BINDINGS, 'buttonActions', ({ t }, binding) =>
    describeBinding(binding, t),
  ),
  defineCollection(BAND_TEXT_SETTINGS, 'settings', ({ t }, { modelId }) =>
    t('backup.items.bandText', { model: BAND_MODELS[modelId].displayName }),
  ),
  defineValue(FORWARDING_SETTINGS, ({ t }) => t('settings.sections.alerts')),
  defineValue(CALL_SETTINGS, ({ t }) => t('navigation.calls')),
  defineValue(QUICK_REPLIES, ({ t }) => t('navigation.quickReplies')),
  defineValue(CALENDAR_SYNC_SETTINGS, ({ t }) => t('backup.items.calendarSync')),
  defineValue(WAKE_UP_SETTINGS, ({ t }) => t('backup.items.wakeUp')),
  defineValue(NAP_SETTINGS, ({ t }) => t('backup.items.nap')),
  defineValue(BUTTON_SETTINGS, ({ t }) => t('buttonActions.musicSection')),
  defineValue(AUTOMATION_SETTINGS, ({ t }) => t('automation.title')),
  defineValue(TOOL_SETTINGS, ({ t }) => t('navigation.tools')),
  defineValue(HISTORY_SETTINGS, ({ t }) => t('settings.keepText.title')),
  defineValue(LANGUAGE_SETTINGS, ({ t }) => t('settings.language.title')),
  defineValue(APPEARANCE_SETTINGS, ({ t }) => t('settings.theme.title')),
];
