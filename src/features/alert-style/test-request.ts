import { formatAlert, type TemplateValues } from '../../alerts/format-alert';
import type { AlertRequest } from '../../alerts/queued-alert';
import type { AlertStyle } from '../../rules/alert-style';
import { formatCallAlert } from '../../rules/format-call-alert';

/** An alert that looks and vibrates like `alertStyle`, and that no rule can mute. */
export function buildTestRequest(
  alertStyle: AlertStyle,
  sampleValues: TemplateValues,
  isRingingCall = false,
): AlertRequest {
  const { iconId, textTemplate, vibration, repeatCount } = alertStyle;
  const formatText = isRingingCall ? formatCallAlert : formatAlert;
  return {
    kind: 'status',
    appName: sampleValues.app,
    ...formatText(textTemplate, sampleValues),
    iconId,
    vibration,
    repeatCount,
  };
}
