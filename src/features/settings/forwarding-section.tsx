import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import type { ForwardingSettings } from '../../rules/forwarding-settings';
import type { RecordValue } from '../../storage/record-value';
import { describeCapability } from '../../ui/capability-notice';
import { Row, RowGroup, ToggleRow } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { Sheet } from '../../ui/sheet';
import { OwnerNamesSheet } from './owner-names-sheet';

const NEW_APP_OPTIONS = [
  { value: 'messaging', icon: 'message-text-outline', tone: 'primary' },
  { value: 'on', icon: 'bell-ring-outline', tone: 'amber' },
  { value: 'off', icon: 'bell-off-outline', tone: 'neutral' },
] as const;

const DISMISSAL_OPTIONS = [
  { field: 'dismissOnBand', icon: 'watch' },
  { field: 'dismissOnPhone', icon: 'cellphone-remove' },
] as const;

export interface ForwardingSectionProps {
  bandConnection: BandConnection;
  forwardingSettings: RecordValue<ForwardingSettings>;
}

export const ForwardingSection = observer(function ForwardingSection({
  bandConnection,
  forwardingSettings,
}: ForwardingSectionProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const router = useRouter();
  const [openSheet, setOpenSheet] = useState<'newApps' | 'names' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const settings = forwardingSettings.get();
  const removalCapability = bandConnection.getCapability('alertRemoval');
  const canRemoveAlerts = removalCapability.level !== 'unsupported';
  const removalNotice = describeCapability(removalCapability, bandConnection.model, t);

  return (
    <>
      <SectionHeader title={t('settings.sections.alerts')} />
      <RowGroup>
        <Row
          icon="apps"
          title={t('settings.newApps.title')}
          subtitle={t(`settings.newApps.${settings.newAppDefault}.title`)}
          onPress={() => setOpenSheet('newApps')}
        />
        <Row
          icon="at"
          tone="violet"
          title={t('settings.names.title')}
          subtitle={formatters.formatList(settings.ownerNames) || t('settings.names.empty')}
          maxLineCount={settings.ownerNames.length > 0 ? 2 : undefined}
          onPress={() => setOpenSheet('names')}
        />
        <Row
          icon="format-text"
          tone="blue"
          title={t('bandText.title')}
          subtitle={t('bandDetails.textHint')}
          onPress={() => router.push('/band-text')}
        />
        <ToggleRow
          icon="cellphone-check"
          tone="amber"
          title={t('settings.skipWhilePhoneInUse.title')}
          subtitle={t('settings.skipWhilePhoneInUse.hint')}
          isOn={settings.skipWhilePhoneInUse}
          onChange={(skipWhilePhoneInUse) => forwardingSettings.update({ skipWhilePhoneInUse })}
        />
        {DISMISSAL_OPTIONS.map(({ field, icon }) => (
          <ToggleRow
            key={field}
            icon={icon}
            title={t(`settings.${field}.title`)}
            subtitle={removalNotice ?? t(`settings.${field}.hint`)}
            isOn={canRemoveAlerts && settings[field]}
            isDisabled={!canRemoveAlerts}
            onChange={(isOn) => forwardingSettings.update({ [field]: isOn })}
          />
        ))}
      </RowGroup>
      <Sheet
        isVisible={openSheet === 'newApps'}
        title={t('settings.newApps.question')}
        onClose={closeSheet}
      >
        <RowGroup>
          {NEW_APP_OPTIONS.map(({ value, ...appearance }) => (
            <ToggleRow
              key={value}
              {...appearance}
              role="radio"
              title={t(`settings.newApps.${value}.title`)}
              subtitle={t(`settings.newApps.${value}.hint`)}
              isOn={settings.newAppDefault === value}
              onChange={() => {
                forwardingSettings.update({ newAppDefault: value });
                closeSheet();
              }}
            />
          ))}
        </RowGroup>
      </Sheet>
      {openSheet === 'names' && (
        <OwnerNamesSheet
          ownerNames={settings.ownerNames}
          onChange={(ownerNames) => forwardingSettings.update({ ownerNames })}
          onClose={closeSheet}
        />
      )}
    </>
  );
});
