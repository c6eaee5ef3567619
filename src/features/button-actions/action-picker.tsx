import { observer } from 'mobx-react-lite';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../ui/banner';
import { Row, RowGroup } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { ACTION_APPEARANCES } from './action-appearances';
import type { BindingStore } from './binding-store';
import type { ActionType } from './button-action';

const ACTION_GROUPS = [
  { name: 'phone', types: ['findPhone', 'selfie', 'voiceAssistant'] },
  { name: 'web', types: ['http', 'webhook', 'speakerRoutine', 'broadcast', 'taskerTask'] },
  { name: 'alerts', types: ['switchProfile', 'pauseAlerts', 'startCountdown', 'resendAlert'] },
  { name: 'music', types: ['playPause', 'nextTrack', 'previousTrack'] },
] as const;

interface ActionPickerProps {
  bindingStore: BindingStore;
  onSelect: (type: ActionType) => void;
}

export const ActionPicker = observer(function ActionPicker(props: ActionPickerProps) {
  const { bindingStore, onSelect } = props;
  const { t } = useTranslation();

  return ACTION_GROUPS.map(({ name, types }) => (
    <Fragment key={name}>
      <SectionHeader title={t(`buttonActions.groups.${name}`)} />
      {types.some((type) => !bindingStore.isActionAllowed(type)) && (
        <Banner message={t('buttonActions.relay.excluded')} />
      )}
      <RowGroup>
        {types.map((type) => (
          <Row
            key={type}
            {...ACTION_APPEARANCES[type]}
            title={t(`buttonActions.types.${type}.title`)}
            subtitle={t(`buttonActions.types.${type}.caption`)}
            isDisabled={!bindingStore.isActionAllowed(type)}
            onPress={() => onSelect(type)}
          />
        ))}
      </RowGroup>
    </Fragment>
  ));
});
