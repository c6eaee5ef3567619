import { type AlertText, formatAlert, type TemplateValues } from '../../alerts/format-alert';
import type { AlertRequest } from '../../alerts/queued-alert';
import type { FallbackIconId } from '../../band/alert-icons';
import type { IconRequest } from '../../band/built-in-icons';
import type { AlertStyle } from '../../rules/alert-style';
import { formatCallAlert } from '../../rules/format-call-alert';
import { TEST_CALL_SOURCE_KEY } from '../calls/test-call';

/** The notification that an editor previews and sends as a test. */
export interface AlertSample {
  values: TemplateValues;
  /** A ringing call has only a title, and its icon depends on the `callIcon` capability. */
  isRingingCall: boolean;
  /** Null if the edited style applies to several apps. */
  packageId: string | null;
  fallbackIconId: FallbackIconId;
}

export function formatSampleText({ textTemplate }: AlertStyle, sample: AlertSample): AlertText {
  const formatText = sample.isRingingCall ? formatCallAlert : formatAlert;
  return formatText(textTemplate, sample.values);
}

/** A sample without a `packageId` has no app icon, so its `fallbackIconId` applies on every band. */
export function getSampleIcon({ iconId }: AlertStyle, sample: AlertSample): IconRequest {
  const { packageId, fallbackIconId } = sample;
  const lacksAppIcon = iconId === 'app' && packageId === null;
  return { iconId: lacksAppIcon ? fallbackIconId : iconId, fallbackIconId, packageId };
}

/** An alert that looks and vibrates like `alertStyle`, and that no rule can mute. */
export function buildTestRequest(alertStyle: AlertStyle, sample: AlertSample): AlertRequest {
  const content = {
    ...formatSampleText(alertStyle, sample),
    ...getSampleIcon(alertStyle, sample),
    appName: sample.values.app,
    vibration: alertStyle.vibration,
    repeatCount: alertStyle.repeatCount,
  };
  if (!sample.isRingingCall) return { ...content, kind: 'status' };
  // As for a real call, only relay mode shows the body.
  return { ...content, kind: 'call', body: sample.values.body, sourceKey: TEST_CALL_SOURCE_KEY };
}
