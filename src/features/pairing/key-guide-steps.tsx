import { useTranslation } from 'react-i18next';

import type { OfficialApp } from '../../band/official-apps';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { OpenOfficialAppButton } from './open-official-app-button';
import { ScreenExcerpt } from './screen-excerpt';
import { StepList } from './step-list';

interface KeyGuideStepsProps {
  platform: PlatformAdapters;
  officialApp: OfficialApp;
}

function useSyncStep(props: KeyGuideStepsProps) {
  const { t } = useTranslation();
  return {
    title: t('pairing.guide.sync', { app: props.officialApp.displayName }),
    hint: t('pairing.guide.syncHint'),
    content: <OpenOfficialAppButton {...props} />,
  };
}

/** For an official app that writes the key to its log. */
export function LogKeySteps(props: KeyGuideStepsProps) {
  const { t } = useTranslation();
  const steps = [
    useSyncStep(props),
    {
      title: t('pairing.guide.export'),
      hint: t('pairing.guide.exportHint'),
      content: (
        <ScreenExcerpt
          lines={[
            { icon: 'arrow-left', label: t('pairing.excerpt.about') },
            { icon: 'circle-double', label: props.officialApp.displayName, control: 'tap' },
          ]}
        />
      ),
    },
    {
      title: t('pairing.guide.import'),
      hint: t('pairing.guide.importHint'),
      content: (
        <ScreenExcerpt
          lines={[
            { icon: 'folder-open-outline', label: 'Download/wearablelog' },
            { icon: 'folder-zip-outline', label: '…log.zip', control: 'tap' },
          ]}
        />
      ),
    },
  ];
  return <StepList steps={steps} />;
}

/** For an official app that keeps the key in the owner's account. */
export function AccountKeySteps(props: KeyGuideStepsProps) {
  const { t } = useTranslation();
  const steps = [
    useSyncStep(props),
    {
      title: t('pairing.guide.fetch'),
      hint: t('pairing.guide.fetchHint', { app: props.officialApp.displayName }),
      content: (
        <ScreenExcerpt
          lines={[
            { icon: 'console', label: 'huami-token' },
            { icon: 'key-outline', label: '0x3fa9 •••• •••• •••• 71c4' },
          ]}
        />
      ),
    },
    { title: t('pairing.guide.copy'), hint: t('pairing.guide.copyHint') },
  ];
  return <StepList steps={steps} />;
}
