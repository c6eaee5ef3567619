import type { Translate } from '../../i18n/localization';
import type { CallType } from '../../rules/call-settings';
import type { AlertSample } from '../alert-style/alert-sample';

/** The call that a preview and a test show. */
export function buildCallSample(
  callType: CallType,
  t: Translate,
  callerName: string = t('calls.editor.sampleCaller'),
): AlertSample {
  return {
    values: {
      app: t(callType === 'voip' ? 'calls.editor.sampleApp' : 'calls.alert.phoneApp'),
      title: callerName,
      body: t(callType === 'missed' ? 'calls.alert.missed' : 'calls.alert.incoming'),
    },
    isRingingCall: callType !== 'missed',
    packageId: null,
    fallbackIconId: 'app',
  };
}
