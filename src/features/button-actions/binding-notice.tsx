import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { Banner } from '../../ui/banner';
import { CapabilityNotice } from '../../ui/capability-notice';
import type { BindingStore } from './binding-store';
import type { ActionType } from './button-action';
import type { Gesture } from './gesture';

interface BindingNoticeProps {
  bandConnection: BandConnection;
  bindingStore: BindingStore;
  gesture: Gesture;
  type: ActionType | null;
}

/** Says why the binding that is being edited would not run. Otherwise renders nothing. */
export const BindingNotice = observer(function BindingNotice(props: BindingNoticeProps) {
  const { bandConnection, bindingStore, gesture, type } = props;
  const { t } = useTranslation();
  if (bindingStore.isGestureOverridden(gesture)) {
    return <Banner tone="amber" message={t('buttonActions.editor.overridden')} />;
  }
  if (type && !bindingStore.isActionAllowed(type)) {
    return <Banner tone="amber" message={t('band.unsupported.relay')} />;
  }
  const capability = bindingStore.getGestureCapability(gesture);
  return <CapabilityNotice capability={capability} model={bandConnection.model} />;
});
