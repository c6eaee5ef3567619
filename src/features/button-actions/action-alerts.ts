import type { AlertQueue } from '../../alerts/alert-queue';
import { type AlertRequest, isDelivered, type QueuedAlert } from '../../alerts/queued-alert';
import type { BandConnection } from '../../band/band-connection';
import type { AlertKind } from '../../band/outbound-alert';
import { VIBRATION_PRESETS } from '../../band/vibration-pattern';
import type { Localization, Translate } from '../../i18n/localization';
import type { Emitter } from '../../platform/emitter';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { HistoryEvent } from '../history/history-event';
import {
  type ActionResult,
  createFailure,
  createSuccess,
  explainResult,
  summarizeResult,
} from './action-result';
import type { ButtonAction } from './button-action';
import { getActionName } from './describe-action';

const ALERT_ID_PREFIX = 'action/';

const RESENDABLE_KINDS: readonly AlertKind[] = [
  'message',
  'missedCall',
  'navigation',
  'reminder',
  'status',
];

interface ActionAlertsOptions {
  platform: Pick<PlatformAdapters, 'secureRandom'>;
  alertQueue: AlertQueue;
  bandConnection: BandConnection;
  historyEvents: Emitter<HistoryEvent>;
  localization: Localization;
}

/** Reports the result of an action to History and to the band. */
export class ActionAlerts {
  /** Held in memory only, because the owner can choose that no message text is stored. */
  private lastAlert: QueuedAlert | null = null;

  constructor(private readonly options: ActionAlertsOptions) {
    options.alertQueue.outcomes.subscribe(({ alert, outcome }) => {
      if (isDelivered(outcome) && isResendable(alert)) this.lastAlert = alert;
    });
  }

  createResendResult(): ActionResult {
    const { t } = this.options.localization;
    if (!this.lastAlert) return createFailure('unavailable', t('buttonActions.result.noAlert'));
    // The source notification may be gone, and its key may now belong to another chat.
    return { ...createSuccess(), alert: { ...this.lastAlert, sourceKey: null, canReply: false } };
  }

  reportResult(action: ButtonAction, result: ActionResult): void {
    const { platform, alertQueue, bandConnection, historyEvents } = this.options;
    const { t } = this.options.localization;
    const isConnected = bandConnection.state === 'connected';
    const request = isConnected ? buildResultAlert(action, result, t) : null;
    const alertId = `${ALERT_ID_PREFIX}${platform.secureRandom.createUuid()}`;
    historyEvents.emit({
      type: 'actionFinished',
      alertId: request ? alertId : null,
      title: getActionName(action, t),
      failureCause: result.failureCause,
      httpStatus: result.httpStatus,
    });
    if (request) alertQueue.enqueueAlert({ ...request, id: alertId });
  }
}

function isResendable(alert: QueuedAlert): boolean {
  return RESENDABLE_KINDS.includes(alert.kind) && !alert.id.startsWith(ALERT_ID_PREFIX);
}

/** Returns null for a success that the owner can hear or see, such as the next track. */
function buildResultAlert(
  action: ButtonAction,
  result: ActionResult,
  t: Translate,
): AlertRequest | null {
  if (result.alert) return result.alert;
  const isWebAction = 'url' in action;
  if (result.failureCause) {
    return {
      kind: 'status',
      iconId: 'warning',
      title: summarizeResult(result, t),
      body: isWebAction ? '' : explainResult(result, t),
      vibration: VIBRATION_PRESETS.long,
    };
  }
  const title = isWebAction ? summarizeResult(result, t) : result.detail;
  return title === undefined ? null : { kind: 'status', iconId: 'success', title };
}
