import type { AlertRequest } from '../../alerts/queued-alert';
import type { Translate } from '../../i18n/localization';
import type { ActionFailureCause } from '../history/history-event';

export interface ActionResult {
  failureCause: ActionFailureCause | null;
  httpStatus: number | null;
  /** Translated text on what changed or what is missing. Never a URL. */
  detail?: string;
  /** True for a broadcast, whose delivery Android does not report. */
  isUnconfirmed?: boolean;
  /** Sent to the band instead of a result alert. */
  alert?: AlertRequest;
}

export function createSuccess(detail?: string): ActionResult {
  return { failureCause: null, httpStatus: null, detail };
}

export function createFailure(failureCause: ActionFailureCause, detail?: string): ActionResult {
  return { failureCause, httpStatus: null, detail };
}

/** `OK 200`, `Done` or `Failed`. */
export function summarizeResult({ failureCause, httpStatus }: ActionResult, t: Translate): string {
  if (failureCause) return t('buttonActions.result.failed');
  return httpStatus === null ? t('common.done') : t('buttonActions.result.ok', { httpStatus });
}

export function explainResult(result: ActionResult, t: Translate): string {
  const { failureCause, httpStatus, detail } = result;
  if (result.isUnconfirmed) return t('buttonActions.result.unconfirmed');
  return detail ?? t(`history.action.${failureCause ?? 'succeeded'}`, { httpStatus });
}
