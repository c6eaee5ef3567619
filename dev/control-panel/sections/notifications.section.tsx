import { useState } from 'react';

import { NOTIFICATION_FLAGS, type RawNotification } from '../../../src/platform/raw-notification';
import { Banner } from '../../../src/ui/banner';
import { Button } from '../../../src/ui/button';
import { Card } from '../../../src/ui/card';
import { Chip, ChipGroup } from '../../../src/ui/chip';
import type { IconName } from '../../../src/ui/icon';
import { IconButton } from '../../../src/ui/icon-button';
import { Row, RowGroup } from '../../../src/ui/row';
import { SectionHeader } from '../../../src/ui/section-header';
import { TextField } from '../../../src/ui/text-field';
import { REMOVAL_REASONS } from '../../fake-platform/fake-notification-listener';
import { buildNotification } from '../../fake-platform/notification-builders';
import { getSampleApp } from '../../samples/sample-apps';
import { postSampleMessage } from '../../samples/sample-notifications';
import type { PanelProps, PanelSection } from '../panel-section';

const SAMPLES: { label: string; icon: IconName; fields: Partial<RawNotification> }[] = [
  {
    label: 'E-mail',
    icon: 'email-outline',
    fields: { ...getSampleApp('mail'), category: 'email', title: 'Petra', text: 'Roof estimate' },
  },
  {
    label: 'Promotion',
    icon: 'cart-outline',
    fields: { ...getSampleApp('shop'), title: 'Winter sale', text: 'Up to 40% off today' },
  },
  {
    label: 'Download',
    icon: 'download',
    fields: {
      ...getSampleApp('files'),
      flags: NOTIFICATION_FLAGS.ongoing,
      title: 'holiday.zip',
      progress: 40,
      progressMax: 100,
    },
  },
  {
    label: 'Navigation',
    icon: 'navigation-variant-outline',
    fields: {
      ...getSampleApp('maps'),
      category: 'navigation',
      flags: NOTIFICATION_FLAGS.ongoing,
      title: '300 m',
      text: 'Turn left onto Mill Road',
    },
  },
  {
    label: 'Phone alarm',
    icon: 'alarm',
    fields: {
      ...getSampleApp('clock'),
      category: 'alarm',
      flags: NOTIFICATION_FLAGS.ongoing,
      hasFullScreenIntent: true,
      title: 'Alarm',
      text: 'Time to get up',
    },
  },
];

function NotificationsSection({ harness }: PanelProps) {
  const { notificationListener, permissions, phoneNotifications } = harness.platform;
  const [senderName, setSenderName] = useState('Maya');
  const [text, setText] = useState("Lunch at one? I'll book it.");
  const activeNotifications = [...notificationListener.activeNotifications.values()].sort(
    (left, right) => right.postTime - left.postTime,
  );
  const postSample = (fields: Partial<RawNotification>) =>
    notificationListener.postNotification(
      buildNotification({ ...fields, postTime: harness.nowMs }),
    );

  return (
    <>
      <Card title="Send the phone a notification">
        <TextField label="From" value={senderName} onChangeText={setSenderName} />
        <TextField label="Message" value={text} onChangeText={setText} />
        <Button
          label="Post message"
          icon="send"
          isCompact
          onPress={() => postSampleMessage(harness, { senderName, text })}
        />
        <ChipGroup>
          <Chip
            label="Group chat"
            icon="account-group-outline"
            onPress={() =>
              postSampleMessage(harness, { senderName, text, groupName: 'Weekend hike' })
            }
          />
          {SAMPLES.map(({ label, icon, fields }) => (
            <Chip key={label} label={label} icon={icon} onPress={() => postSample(fields)} />
          ))}
        </ChipGroup>
      </Card>
      {!permissions.isGranted('notificationAccess') && activeNotifications.length > 0 && (
        <Banner
          tone="amber"
          message="The app has no notification access, so nothing reaches the band."
          action={{
            label: 'Grant access',
            onPress: () => permissions.setGranted('notificationAccess', true),
          }}
        />
      )}
      {activeNotifications.length > 0 && <SectionHeader title="Notification shade" />}
      <RowGroup>
        {activeNotifications.slice(0, 5).map(({ key, appLabel, title, text: body }) => (
          <Row
            key={key}
            title={title ?? ''}
            subtitle={[appLabel, body].filter(Boolean).join(' · ')}
            maxLineCount={1}
            control={
              <IconButton
                icon="close"
                label={`Swipe away ${title ?? ''}`}
                onPress={() =>
                  notificationListener.removeNotification(key, REMOVAL_REASONS.userCancel)
                }
              />
            }
          />
        ))}
      </RowGroup>
      <ChipGroup>
        {[...phoneNotifications.visibleNotifications.values()].flatMap(
          ({ id, title, actions = [] }) =>
            actions.map((action) => (
              <Chip
                key={`${id}-${action.id}`}
                label={`${title}: ${action.label}`}
                onPress={() =>
                  phoneNotifications.actionPresses.emit({ notificationId: id, actionId: action.id })
                }
              />
            )),
        )}
      </ChipGroup>
    </>
  );
}

export const section: PanelSection = {
  title: 'Notifications',
  icon: 'message-badge-outline',
  sortIndex: 0,
  Component: NotificationsSection,
};
