import { formatAlert, type TemplateValues } from '../../alerts/format-alert';
import type { AlertRequest } from '../../alerts/queued-alert';
import type { AlertStyle } from '../../rules/alert-style';

/** An alert that looks and vibrates like `alertStyle`, and that no rule can mute. */
export function buildTestRequest(
  alertStyle: AlertStyle,
  sampleValues: TemplateValues,
): AlertRequest {
  const { iconId, textTemplate, vibration, repeatCount } = alertStyle;
  return {
    kind: 'status',
    appName: sampleValues.app,
    ...formatAlert(textTemplate, sampleValues),
    iconId,
    vibration,
    repeatCount,
  };
}
