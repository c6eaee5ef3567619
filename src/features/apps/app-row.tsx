import { router } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { Translate } from '../../i18n/localization';
import type { InstalledApps } from '../../platform/installed-apps';
import type { AppRule } from '../../rules/app-rule';
import { AppIcon } from '../../ui/app-icon';
import { Row } from '../../ui/row';
import { useSnackbar } from '../../ui/snackbar';
import { Switch } from '../../ui/switch';
import { VibrationCaption } from '../../ui/vibration-caption';
import type { AppRulesStore } from '../notifications/app-rules-store';

interface AppRowProps {
  appRulesStore: AppRulesStore;
  installedApps: InstalledApps;
  packageId: string;
  todayCount: number;
}

function describeRule(rule: AppRule, todayCount: number, t: Translate): string {
  if (rule.isEnabled && rule.muteGroups) return t('apps.groupsMuted');
  if (rule.isEnabled && rule.muteKeywords.length > 0) {
    return t('apps.mutedWordCount', { count: rule.muteKeywords.length });
  }
  return todayCount > 0
    ? t('apps.todayCount', { notificationCount: todayCount })
    : t('apps.noneToday');
}

/** Observes only its own rule, so one switch renders one row. */
export const AppRow = observer(function AppRow(props: AppRowProps) {
  const { appRulesStore, installedApps, packageId, todayCount } = props;
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const rule = appRulesStore.getRule(packageId);
  if (!rule) return null;

  // The row moves to the other section, which may be off screen, so the change is confirmed.
  const setEnabled = (isEnabled: boolean) => {
    appRulesStore.updateRule(packageId, { isEnabled });
    showSnackbar(t(isEnabled ? 'apps.enabled' : 'apps.disabled', { app: rule.label }), {
      onUndo: () => appRulesStore.updateRule(packageId, { isEnabled: !isEnabled }),
    });
  };
  const subtitle = (
    <VibrationCaption
      pattern={rule.isEnabled ? rule.style.vibration : null}
      caption={describeRule(rule, todayCount, t)}
    />
  );

  return (
    <Row
      title={rule.label}
      subtitle={subtitle}
      maxLineCount={2}
      leading={<AppIcon installedApps={installedApps} packageId={packageId} />}
      control={
        <Switch
          label={t('apps.switchLabel', { app: rule.label })}
          isOn={rule.isEnabled}
          onChange={setEnabled}
        />
      }
      onPress={() => router.push(`/apps/${encodeURIComponent(packageId)}`)}
    />
  );
});
