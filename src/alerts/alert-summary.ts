import type { Translate } from '../i18n/localization';
import type { AlertRequest, QueuedAlert } from './queued-alert';

/** One alert that counts `alerts` by app, the app with the most first. */
export function buildSummaryRequest(alerts: readonly QueuedAlert[], t: Translate): AlertRequest {
  const countsByApp = new Map<string, number>();
  for (const { appName } of alerts) countsByApp.set(appName, (countsByApp.get(appName) ?? 0) + 1);
  const lines = [...countsByApp]
    .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
    .map(([appName, alertCount]) => `${appName}: ${alertCount}`);
  return {
    kind: 'status',
    iconId: 'message',
    title: t('band.summaryTitle', { count: alerts.length }),
    body: lines.join('\n'),
  };
}
