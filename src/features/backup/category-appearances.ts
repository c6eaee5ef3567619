import type { BadgeAppearance } from '../../ui/icon-badge';
import type { BackupCategory } from './backup-registry';

/** A category's title is `navigation.<category>`. */
export const CATEGORY_APPEARANCES: Record<BackupCategory, BadgeAppearance> = {
  apps: { icon: 'apps', tone: 'blue' },
  contacts: { icon: 'account-heart-outline', tone: 'red' },
  reminders: { icon: 'bell-ring-outline', tone: 'amber' },
  alarms: { icon: 'alarm', tone: 'violet' },
  profiles: { icon: 'briefcase-outline', tone: 'primary' },
  buttonActions: { icon: 'gesture-tap', tone: 'blue' },
  settings: { icon: 'cog-outline', tone: 'neutral' },
};
