import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/formatters-context';
import { Row, RowGroup } from '../../ui/row';
import { Switch } from '../../ui/switch';
import { PermissionBanner } from '../permissions/permission-banner';
import type { PermissionsStore } from '../permissions/permissions-store';
import { CalendarFailureBanner, CalendarSyncSheet } from './calendar-sync-sheet';
import type { CalendarSyncStore } from './calendar-sync-store';
import { describeLeadTime } from './describe-reminder';

interface CalendarSyncSectionProps {
  calendarSyncStore: CalendarSyncStore;
  permissionsStore: PermissionsStore;
}

export const CalendarSyncSection = observer(function CalendarSyncSection({
  calendarSyncStore,
  permissionsStore,
}: CalendarSyncSectionProps) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isEnabled, leadMinutes } = calendarSyncStore.settings;
  const count = calendarSyncStore.selectedCalendarCount;
  const leadTime = describeLeadTime(leadMinutes, formatters, t);
  const summary =
    count > 0
      ? t('reminders.calendar.summary', { count, leadTime })
      : t('reminders.calendar.noneChosen');

  const openSheet = async () => {
    const isGranted = await permissionsStore.requestPermission('calendar');
    calendarSyncStore.updateSettings({ isEnabled: true });
    setIsSheetOpen(isGranted);
  };
  const toggleSync = (isOn: boolean) => {
    if (isOn) void openSheet();
    else calendarSyncStore.updateSettings({ isEnabled: false });
  };

  return (
    <>
      <RowGroup>
        <Row
          icon="calendar-sync-outline"
          tone="blue"
          title={t('reminders.calendar.title')}
          subtitle={isEnabled ? summary : t('reminders.calendar.offCaption')}
          subtitleTone={isEnabled && count === 0 ? 'amber' : 'neutral'}
          control={
            <Switch label={t('reminders.calendar.title')} isOn={isEnabled} onChange={toggleSync} />
          }
          onPress={() => void openSheet()}
        />
      </RowGroup>
      {isEnabled && (
        <PermissionBanner permissionsStore={permissionsStore} permissionName="calendar" />
      )}
      <CalendarFailureBanner calendarSyncStore={calendarSyncStore} />
      <CalendarSyncSheet
        calendarSyncStore={calendarSyncStore}
        isVisible={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
});
