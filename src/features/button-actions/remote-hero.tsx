import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { BandIconFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { HeroCard } from '../../ui/hero-card';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { BandKeysFace } from './band-keys-face';
import type { BindingStore } from './binding-store';
import type { Gesture } from './gesture';

interface RemoteHeroProps {
  bandConnection: BandConnection;
  bindingStore: BindingStore;
  highlightedGesture: Gesture | null;
}

function getRemoteState({ bandConnection, bindingStore }: RemoteHeroProps) {
  if (!bandConnection.band) return 'unpaired';
  const capability = bindingStore.getGestureCapability('singlePress');
  if (capability.level === 'unsupported') {
    return capability.reason === 'model' ? 'unsupported' : 'needsDirect';
  }
  if (!bindingStore.canReceiveGesture('singlePress')) return 'relayOff';
  if (bandConnection.state !== 'connected') return 'offline';
  return bindingStore.countsPlayKey ? 'musicKeys' : 'button';
}

export const RemoteHero = observer(function RemoteHero(props: RemoteHeroProps) {
  const { model } = props.bandConnection;
  const { t } = useTranslation();
  const state = getRemoteState(props);
  const isReady = state === 'musicKeys' || state === 'button';
  const face = isReady ? (
    <BandKeysFace
      hasMusicKeys={state === 'musicKeys'}
      highlightedGesture={props.highlightedGesture}
    />
  ) : (
    <BandIconFace icon={state === 'offline' ? 'bluetooth-off' : 'gesture-tap'} />
  );

  return (
    <HeroCard
      isIllustrationDecorative
      isInactive={!isReady}
      contentStyle={{ gap: SPACING.smallGap, justifyContent: 'center' }}
      illustration={
        <BandIllustration model={model} width={76}>
          {face}
        </BandIllustration>
      }
    >
      <Text variant="screenTitle" role="heading">
        {t(`buttonActions.hero.${state === 'unsupported' ? 'unsupportedTitle' : 'title'}`)}
      </Text>
      <Text variant="caption" tone="neutral">
        {t(`buttonActions.hero.${state}`, { model: model?.displayName })}
      </Text>
    </HeroCard>
  );
});
