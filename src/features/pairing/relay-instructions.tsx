import { useTranslation } from 'react-i18next';

import type { OfficialApp } from '../../band/official-apps';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Row, RowGroup } from '../../ui/row';
import { OpenOfficialAppButton } from './open-official-app-button';
import { ScreenExcerpt } from './screen-excerpt';
import { StepList } from './step-list';

const RELAY_CHECKS = [
  { key: 'checkConnection', icon: 'bluetooth-connect', tone: 'blue' },
  { key: 'checkAccess', icon: 'bell-check-outline', tone: 'primary' },
  { key: 'checkScreen', icon: 'cellphone-lock', tone: 'amber' },
  { key: 'checkDnd', icon: 'minus-circle-outline', tone: 'violet' },
] as const;

interface RelayInstructionsProps {
  platform: PlatformAdapters;
  officialApp: OfficialApp;
}

export function RelaySteps(props: RelayInstructionsProps) {
  const { t } = useTranslation();
  const ownApp = t('common.appName');
  const steps = [
    {
      title: t('pairing.forwarding.openSettings', { app: props.officialApp.displayName }),
      hint: t('pairing.forwarding.openSettingsHint'),
      content: <OpenOfficialAppButton {...props} />,
    },
    {
      title: t('pairing.relay.enable', { ownApp }),
      hint: t('pairing.relay.enableHint'),
      content: (
        <ScreenExcerpt
          lines={[
            { icon: 'watch-vibrate', label: ownApp, control: 'on' },
            { icon: 'apps', label: t('pairing.excerpt.otherApps'), control: 'off' },
            { icon: 'phone-outline', label: t('pairing.excerpt.calls'), control: 'on' },
          ]}
        />
      ),
    },
    { title: t('pairing.relay.testStep'), hint: t('pairing.relay.testHint') },
  ];
  return <StepList steps={steps} />;
}

/** What to check when the test alert did not arrive. */
export function RelayChecklist(props: RelayInstructionsProps) {
  const { t } = useTranslation();
  const appNames = { app: props.officialApp.displayName, ownApp: t('common.appName') };

  return (
    <>
      <RowGroup>
        {RELAY_CHECKS.map(({ key, icon, tone }) => (
          <Row
            key={key}
            icon={icon}
            tone={tone}
            title={t(`pairing.relay.${key}`, appNames)}
            subtitle={t(`pairing.relay.${key}Hint`, appNames)}
          />
        ))}
      </RowGroup>
      <OpenOfficialAppButton {...props} />
    </>
  );
}
