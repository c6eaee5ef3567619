import type { FallbackIconId } from '../../band/alert-icons';
import { type AppRule, appRuleSchema, createAppRule } from '../../rules/app-rule';
import {
  type ClassifiedNotification,
  isMessagingKind,
  type NotificationKind,
} from '../../rules/classified-notification';
import type { ForwardingSettings } from '../../rules/forwarding-settings';
import { includesName } from '../../rules/text-matching';
import type { Database } from '../../storage/database';
import type { RecordCollection } from '../../storage/record-collection';
import type { CollectionDefinition } from '../../storage/record-definition';
import type { RecordValue } from '../../storage/record-value';

export const APP_RULES: CollectionDefinition<AppRule> = {
  name: 'app-rules',
  schema: appRuleSchema,
  getId: (rule) => rule.packageId,
};

const FALLBACK_ICON_IDS: Partial<Record<NotificationKind, FallbackIconId>> = {
  message: 'message',
  email: 'mail',
};

/** One rule for each app that has posted a notification. Reads are observable per app. */
export class AppRulesStore {
  private readonly rules: RecordCollection<AppRule>;

  constructor(
    database: Database,
    private readonly forwardingSettings: RecordValue<ForwardingSettings>,
  ) {
    this.rules = database.openCollection(APP_RULES);
  }

  getRule(packageId: string): AppRule | undefined {
    return this.rules.get(packageId);
  }

  /** The order is unspecified. */
  getAllRules(): AppRule[] {
    return this.rules.getAll();
  }

  saveRule(rule: AppRule): void {
    this.rules.put({ ...rule, isCustomized: true });
  }

  /** Does nothing for an app that has no rule. */
  updateRule(packageId: string, changes: Partial<Omit<AppRule, 'packageId'>>): void {
    const rule = this.getRule(packageId);
    if (rule) this.saveRule({ ...rule, ...changes });
  }

  setChatState(packageId: string, chatName: string, state: 'muted' | 'allowed' | 'default'): void {
    const rule = this.getRule(packageId);
    if (!rule) return;
    const isOtherChat = (name: string) => !includesName([name], chatName);
    const mutedChats = rule.mutedChats.filter(isOtherChat);
    const allowedChats = rule.allowedChats.filter(isOtherChat);
    if (state === 'muted') mutedChats.push(chatName);
    if (state === 'allowed') allowedChats.push(chatName);
    this.saveRule({ ...rule, mutedChats, allowedChats });
  }

  /** Records what `notification` reveals about its app. */
  registerApp(notification: ClassifiedNotification): void {
    // Cellular calls follow the call settings, so a switch for the dialer would not affect them.
    if (notification.isCellular) return;
    this.saveDefaultRule(notification);
    this.saveFallbackIcon(notification);
  }

  private saveFallbackIcon({ packageId, kind }: ClassifiedNotification): void {
    const rule = this.getRule(packageId);
    const fallbackIconId = FALLBACK_ICON_IDS[kind];
    if (fallbackIconId && rule?.fallbackIconId === 'app') {
      this.rules.put({ ...rule, fallbackIconId });
    }
  }

  /**
   * Creates the default rule of an app that is seen for the first time. A messaging app often posts
   * something else first, such as a backup's progress, so its first message replaces that default.
   */
  private saveDefaultRule({ packageId, appLabel, kind }: ClassifiedNotification): void {
    const storedRule = this.getRule(packageId);
    const isMessagingApp = isMessagingKind(kind);
    if (storedRule && (storedRule.isCustomized || storedRule.isEnabled || !isMessagingApp)) return;

    const { newAppDefault } = this.forwardingSettings.get();
    const isEnabled = newAppDefault === 'messaging' ? isMessagingApp : newAppDefault === 'on';
    if (storedRule && !isEnabled) return;
    this.rules.put({ ...createAppRule({ packageId, label: appLabel, isMessagingApp }), isEnabled });
  }
}
