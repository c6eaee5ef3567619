import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import { isSharedLink } from '../../band/band-record';
import { useFormatters } from '../../i18n/formatters-context';
import { HOUR_MS } from '../../scheduler/durations';
import { Banner } from '../../ui/banner';
import { Row, RowGroup, ToggleRow } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SectionHeader } from '../../ui/section-header';
import { SectionHint } from '../../ui/section-hint';
import { useNowMs } from '../../ui/use-now';
import { ActionPermissionBanners } from './action-permission-banners';
import type { BackgroundStartStores } from './background-start-sheet';
import { type Gesture, MUSIC_GESTURES, PRESS_GESTURES } from './gesture';
import { GestureRow, type GestureRowStores } from './gesture-row';
import type { GestureStore } from './gesture-store';
import { RemoteHero } from './remote-hero';

const HIGHLIGHT_DURATION_MS = 2_000;
const HIGHLIGHT_REFRESH_MS = 500;

type ButtonActionsScreenProps = BackgroundStartStores & GestureRowStores;

interface SectionProps extends ButtonActionsScreenProps {
  highlightedGesture: Gesture | null;
}

function useHighlightedGesture({ lastGesture }: GestureStore): Gesture | null {
  const nowMs = useFormatters().clock.getNowMs();
  const isRecent = lastGesture !== null && nowMs - lastGesture.receivedAtMs < HIGHLIGHT_DURATION_MS;
  // Renders again until the highlight has ended.
  useNowMs(isRecent ? HIGHLIGHT_REFRESH_MS : HOUR_MS);
  return isRecent ? lastGesture.gesture : null;
}

export const ButtonActionsScreen = observer(function ButtonActionsScreen(
  props: ButtonActionsScreenProps,
) {
  const { bandConnection, bindingStore } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const sectionProps = { ...props, highlightedGesture: useHighlightedGesture(props.gestureStore) };
  const hasMusicKeys = bandConnection.hasCapability('musicKeys');

  return (
    <Screen title={t('navigation.buttonActions')} navigation="menu">
      <RemoteHero {...sectionProps} />
      {bindingStore.isRelayMode && hasMusicKeys && (
        <RowGroup>
          <ToggleRow
            icon="headphones"
            tone="violet"
            title={t('buttonActions.relay.title')}
            subtitle={t('buttonActions.relay.caption')}
            isOn={bindingStore.settings.get().isRelaySessionEnabled}
            onChange={(isOn) => bindingStore.settings.update({ isRelaySessionEnabled: isOn })}
          />
        </RowGroup>
      )}
      <ActionPermissionBanners {...props} />
      {hasMusicKeys && <MusicSection {...sectionProps} />}
      <PressSection {...sectionProps} />
      {!hasMusicKeys && <MusicSection {...sectionProps} />}
      <SectionHeader title={t('buttonActions.moreSection')} />
      <RowGroup>
        <Row
          icon="robot-outline"
          title={t('automation.title')}
          subtitle={t('buttonActions.automationCaption')}
          onPress={() => router.push('/automation')}
        />
      </RowGroup>
    </Screen>
  );
});

const MusicSection = observer(function MusicSection(props: SectionProps) {
  const { band, model } = props.bandConnection;
  const { t } = useTranslation();
  const hasMusicKeys = props.bandConnection.hasCapability('musicKeys');

  return (
    <>
      <SectionHeader title={t('buttonActions.musicSection')} />
      {!hasMusicKeys && (
        <Banner message={t('buttonActions.noMusicKeys', { model: model?.displayName })} />
      )}
      {hasMusicKeys && band && isSharedLink(band) && (
        <Banner message={t('buttonActions.sharedLink')} />
      )}
      <GestureRows {...props} gestures={MUSIC_GESTURES} />
    </>
  );
});

const PressSection = observer(function PressSection(props: SectionProps) {
  const { countsPlayKey, hasMultiPressAction } = props.bindingStore;
  const { t } = useTranslation();

  return (
    <>
      <SectionHeader
        title={t(countsPlayKey ? 'buttonActions.playKeySection' : 'buttonActions.buttonSection')}
      />
      <GestureRows {...props} gestures={PRESS_GESTURES} />
      {hasMultiPressAction && <SectionHint text={t('buttonActions.pressDelay')} />}
    </>
  );
});

function GestureRows(props: SectionProps & { gestures: readonly Gesture[] }) {
  return (
    <RowGroup>
      {props.gestures.map((gesture) => (
        <GestureRow
          key={gesture}
          {...props}
          gesture={gesture}
          isHighlighted={gesture === props.highlightedGesture}
        />
      ))}
    </RowGroup>
  );
}
