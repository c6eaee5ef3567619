import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { BandIconFace } from '../../ui/band-faces';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { useGoBack } from '../../ui/screen-header';
import { HERO_THEME } from '../../ui/theme';
import { CaptionedBandHero } from './band-heroes';
import { NoSelectionScreen } from './no-selection-screen';
import { OpenOfficialAppButton } from './open-official-app-button';
import { resolveOfficialApp } from './resolve-official-app';
import { ScreenExcerpt } from './screen-excerpt';
import { StepList } from './step-list';

interface SharedLinkScreenProps {
  bandConnection: BandConnection;
  platform: PlatformAdapters;
}

/** Has the owner switch the official app's own forwarding off. */
export const SharedLinkScreen = observer(function SharedLinkScreen({
  bandConnection: { model },
  platform,
}: SharedLinkScreenProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  if (!model) return <NoSelectionScreen title={t('pairing.title')} />;

  const officialApp = resolveOfficialApp(model, platform.installedApps);
  const app = officialApp.displayName;
  const steps = [
    {
      title: t('pairing.forwarding.openSettings', { app }),
      hint: t('pairing.forwarding.openSettingsHint'),
      content: <OpenOfficialAppButton platform={platform} officialApp={officialApp} />,
    },
    {
      title: t('pairing.sharedLink.apps'),
      content: (
        <ScreenExcerpt
          lines={[{ icon: 'apps', label: t('pairing.excerpt.appAlerts'), control: 'off' }]}
        />
      ),
    },
    {
      title: t('pairing.sharedLink.calls'),
      hint: t('pairing.sharedLink.callsHint', { app }),
      content: (
        <ScreenExcerpt
          lines={[{ icon: 'phone-outline', label: t('pairing.excerpt.calls'), control: 'off' }]}
        />
      ),
    },
  ];

  return (
    <Screen
      title={t('pairing.sharedLink.title')}
      footer={<Button label={t('pairing.sharedLink.done')} onPress={goBack} />}
    >
      <CaptionedBandHero
        model={model}
        title={t('pairing.sharedLink.heading')}
        message={t('pairing.sharedLink.message', { app })}
      >
        <BandIconFace icon="bell-check-outline" color={HERO_THEME.colors.primary} />
      </CaptionedBandHero>
      <StepList steps={steps} />
    </Screen>
  );
});
