import type { TemplateValues } from '../../alerts/format-alert';
import type { Translate } from '../../i18n/localization';
import type { CallType } from '../../rules/call-settings';

/** The values that a call's preview and test alert show. */
export function getSampleCallValues(callType: CallType, t: Translate): TemplateValues {
  return {
    app: t(callType === 'voip' ? 'calls.editor.sampleApp' : 'calls.alert.phoneApp'),
    title: t('calls.editor.sampleCaller'),
    body: t(callType === 'missed' ? 'calls.alert.missed' : 'calls.alert.incoming'),
  };
}
