import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { describeCapability } from '../../ui/capability-notice';
import { Row, RowGroup } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import type { PermissionsStore } from '../permissions/permissions-store';

// TelecomManager.endCall exists from this level.
const MIN_REJECT_API_LEVEL = 28;

const CONTROLS = [
  { name: 'reject', icon: 'phone-hangup-outline', tone: 'red', permissionName: 'phone' },
  { name: 'silence', icon: 'volume-off', tone: 'blue', permissionName: 'doNotDisturbAccess' },
] as const;

interface CallControlRowsProps {
  bandConnection: BandConnection;
  permissionsStore: PermissionsStore;
  apiLevel: number;
}

/** What the band can do with a ringing call, and what each control still needs. */
export const CallControlRows = observer(function CallControlRows(props: CallControlRowsProps) {
  const { bandConnection, permissionsStore, apiLevel } = props;
  const { t } = useTranslation();
  const capability = bandConnection.getCapability('callControl');
  const experimentalStatus = { label: t('band.experimental'), tone: 'violet' } as const;

  const renderRow = ({ name, icon, tone, permissionName }: (typeof CONTROLS)[number]) => {
    const rowProps = { icon, title: t(`calls.controls.${name}`) };
    if (capability.level === 'unsupported') {
      const reason = describeCapability(capability, bandConnection.model, t);
      return <Row key={name} {...rowProps} tone="neutral" subtitle={reason} />;
    }
    if (name === 'reject' && apiLevel < MIN_REJECT_API_LEVEL) {
      const reason = t('calls.controls.rejectOldAndroid');
      return <Row key={name} {...rowProps} tone="neutral" subtitle={reason} />;
    }
    if (!permissionsStore.isGranted(permissionName)) {
      return (
        <Row
          key={name}
          {...rowProps}
          tone="amber"
          subtitle={t(`permissions.missing.${permissionName}`)}
          subtitleTone="amber"
          onPress={() => void permissionsStore.requestPermission(permissionName)}
        />
      );
    }
    return <Row key={name} {...rowProps} tone={tone} subtitle={t(`calls.controls.${name}Hint`)} />;
  };

  return (
    <>
      <SectionHeader
        title={t('calls.controls.title')}
        status={capability.level === 'experimental' ? experimentalStatus : undefined}
      />
      <RowGroup>{CONTROLS.map(renderRow)}</RowGroup>
    </>
  );
});
