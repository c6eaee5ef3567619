import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';

import type { BandConnection } from '../../band/band-connection';
import { useFormatters } from '../../i18n/formatters-context';
import { BandClockFace, BandIconFace } from '../../ui/band-faces';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Row, RowGroup } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { HERO_THEME } from '../../ui/theme';
import { ReconnectButton } from '../home/reconnect-button';
import { LargeBandHero } from '../pairing/band-heroes';
import { FIND_BAND_DURATION_MS, type FindBandStore } from './find-band-store';
import type { FindPhoneStore } from './find-phone-store';
import { TOOL_APPEARANCES } from './tool-appearances';

interface FindSheetProps {
  bandConnection: BandConnection;
  findBandStore: FindBandStore;
  findPhoneStore: FindPhoneStore;
  onClose: () => void;
}

export const FindSheet = observer(function FindSheet(props: FindSheetProps) {
  const { bandConnection, findBandStore, findPhoneStore, onClose } = props;
  const { t } = useTranslation();

  const ringAction = findPhoneStore.isActive
    ? { label: t('common.stop'), onPress: () => findPhoneStore.stopFindPhone() }
    : { label: t('tools.findPhone.test'), onPress: () => findPhoneStore.startFindPhone() };
  const reconnectButton = bandConnection.band && bandConnection.state !== 'connected' && (
    <ReconnectButton bandConnection={bandConnection} />
  );

  return (
    <Sheet isVisible title={t('tools.find')} onClose={onClose} footer={reconnectButton}>
      <LargeBandHero
        model={bandConnection.model}
        isInactive={findBandStore.unavailableMessage !== null}
        isAnimated={findBandStore.isActive}
      >
        <FindBandFace {...props} />
      </LargeBandHero>
      <RowGroup>
        <FindBandRow {...props} />
        <Row
          icon="cellphone-sound"
          tone="blue"
          title={t('tools.findPhone.title')}
          subtitle={t('tools.findPhone.caption')}
          control={
            <Button
              {...ringAction}
              variant={findPhoneStore.isActive ? 'filled' : 'tonal'}
              tone="blue"
              isCompact
            />
          }
        />
      </RowGroup>
      <FindPhoneHint {...props} />
    </Sheet>
  );
});

/** How the band starts the ring. Renders nothing if it cannot. */
const FindPhoneHint = observer(function FindPhoneHint({ bandConnection, onClose }: FindSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();

  const openButtonActions = () => {
    onClose();
    router.navigate('/button-actions');
  };

  if (bandConnection.hasCapability('findPhone')) {
    return <Banner tone="neutral" message={t('tools.findPhone.bandHint')} />;
  }
  if (bandConnection.hasCapability('button') || bandConnection.hasCapability('musicKeys')) {
    const action = { label: t('navigation.buttonActions'), onPress: openButtonActions };
    return <Banner message={t('tools.findPhone.actionHint')} action={action} />;
  }
  return null;
});

const FindBandFace = observer(function FindBandFace(props: FindSheetProps) {
  if (props.bandConnection.state !== 'connected') return <BandIconFace icon="bluetooth-off" />;
  if (!props.findBandStore.isActive) return <BandClockFace />;
  return <BandIconFace icon="vibrate" color={HERO_THEME.colors.primary} />;
});

const FindBandRow = observer(function FindBandRow({ findBandStore }: FindSheetProps) {
  const { state, isActive, unavailableMessage } = findBandStore;
  const { t } = useTranslation();
  const duration = useFormatters().formatDuration(FIND_BAND_DURATION_MS);
  const signalAction = isActive
    ? { label: t('common.stop'), onPress: () => findBandStore.stopFindBand() }
    : { label: t('common.start'), onPress: () => findBandStore.startFindBand() };

  return (
    <Row
      {...TOOL_APPEARANCES.find}
      title={t('tools.findBand.title')}
      subtitle={unavailableMessage ?? t(`tools.findBand.${state}`, { duration })}
      subtitleTone={unavailableMessage !== null || state === 'failed' ? 'amber' : 'neutral'}
      control={
        <Button
          {...signalAction}
          variant={isActive ? 'tonal' : 'filled'}
          isCompact
          isDisabled={unavailableMessage !== null && !isActive}
        />
      }
    />
  );
});
