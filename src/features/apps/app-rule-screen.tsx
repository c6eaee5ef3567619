import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertQueue } from '../../alerts/alert-queue';
import type { BandTextStore } from '../../alerts/band-text-store';
import type { BandConnection } from '../../band/band-connection';
import type { Translate } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { AppRule } from '../../rules/app-rule';
import { getRedactedTitle } from '../../rules/classified-notification';
import { Banner } from '../../ui/banner';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Switch } from '../../ui/switch';
import { type AlertSample, buildTestRequest } from '../alert-style/alert-sample';
import { AlertStyleEditor } from '../alert-style/alert-style-editor';
import { TestAlertButton } from '../alert-style/test-alert-button';
import type { NotificationEntry } from '../history/history-entry';
import { selectEvaluatedEntries } from '../history/history-statistics';
import type { HistoryStore } from '../history/history-store';
import { useHistoryItems } from '../history/use-history-items';
import type { AppRulesStore } from '../notifications/app-rules-store';
import { RuleFilters } from './rule-filters';

// The rule is replayed against these entries after every edit.
const MAX_RECENT_ENTRY_COUNT = 100;

interface AppRuleScreenProps {
  packageId: string;
  appRulesStore: AppRulesStore;
  historyStore: HistoryStore;
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  bandTextStore: BandTextStore;
  platform: Pick<PlatformAdapters, 'installedApps'>;
}

/** The app's latest notification that has text, or else an example. */
function buildSample(
  rule: AppRule,
  recentEntries: readonly NotificationEntry[],
  t: Translate,
): AlertSample {
  const latestEntry = recentEntries.find(({ notification }) => notification.body !== '');
  const { title, body } = latestEntry?.notification ?? {
    title: t('apps.rule.sampleTitle'),
    body: t('apps.rule.sampleBody'),
  };
  const hiddenText = {
    title: latestEntry ? getRedactedTitle(latestEntry.notification) : title,
    body: t('notifications.hiddenText'),
  };
  return {
    values: { app: rule.label, ...(rule.hideText ? hiddenText : { title, body }) },
    isRingingCall: false,
    packageId: rule.packageId,
    fallbackIconId: rule.fallbackIconId,
  };
}

export const AppRuleScreen = observer(function AppRuleScreen(props: AppRuleScreenProps) {
  const { packageId, appRulesStore, historyStore, alertQueue, bandConnection } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const items = useHistoryItems(historyStore);
  const recentEntries = useMemo(
    () =>
      selectEvaluatedEntries(items)
        .filter(({ notification }) => notification.packageId === packageId)
        .slice(0, MAX_RECENT_ENTRY_COUNT),
    [items, packageId],
  );
  const rule = appRulesStore.getRule(packageId);

  if (!rule) {
    return (
      <Screen title={t('navigation.apps')}>
        <EmptyState
          illustration={<IconIllustration icon="apps" tone="neutral" />}
          title={t('apps.notFound.title')}
          message={t('apps.noMatches.message')}
          action={{ label: t('apps.notFound.action'), onPress: () => router.dismissTo('/apps') }}
        />
      </Screen>
    );
  }

  const updateRule = (changes: Partial<AppRule>) => appRulesStore.updateRule(packageId, changes);
  const sample = buildSample(rule, recentEntries, t);

  const enabledSwitch = (
    <Switch
      label={t('apps.switchLabel', { app: rule.label })}
      isOn={rule.isEnabled}
      onChange={(isEnabled) => updateRule({ isEnabled })}
    />
  );
  const footer = (
    <TestAlertButton
      alertQueue={alertQueue}
      bandConnection={bandConnection}
      request={buildTestRequest(rule.style, sample)}
    />
  );

  return (
    <Screen title={rule.label} actions={enabledSwitch} footer={footer}>
      {!rule.isEnabled && (
        <Banner
          tone="amber"
          icon="bell-off-outline"
          message={t('apps.rule.disabled', { app: rule.label })}
          action={{ label: t('apps.rule.enable'), onPress: () => updateRule({ isEnabled: true }) }}
        />
      )}
      <AlertStyleEditor
        bandConnection={bandConnection}
        bandTextStore={props.bandTextStore}
        platform={props.platform}
        alertStyle={rule.style}
        sample={sample}
        onChange={(changes) => updateRule({ style: { ...rule.style, ...changes } })}
      />
      <RuleFilters
        appRulesStore={appRulesStore}
        rule={rule}
        recentEntries={recentEntries}
        hasMessageText={historyStore.keepsMessageText}
      />
    </Screen>
  );
});
