import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import { BAND_MODELS } from '../../band/band-models';
import type { Band } from '../../band/band-record';
import { UPLOAD_CAPABILITIES, type UploadKind } from '../../band/upload/upload-types';
import { BandClockFace, BandIconFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { Banner } from '../../ui/banner';
import { describeCapability } from '../../ui/capability-notice';
import { HeroCard } from '../../ui/hero-card';
import { Row, RowGroup } from '../../ui/row';
import { SectionHeader } from '../../ui/section-header';
import { StatusPill } from '../../ui/status-pill';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { FirmwareUpdateStore } from './firmware-update-store';
import { KIND_STYLES } from './kind-styles';

interface UploadsOverviewProps {
  firmwareUpdateStore: FirmwareUpdateStore;
  bandConnection: BandConnection;
  band: Band;
  /** The kinds of file that the band's model accepts. */
  kinds: readonly UploadKind[];
}

const KindRow = observer(function KindRow(props: {
  bandConnection: BandConnection;
  kind: UploadKind;
}) {
  const { bandConnection, kind } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const capability = bandConnection.getCapability(UPLOAD_CAPABILITIES[kind]);
  // Relay mode affects every row, so the screen's banner explains it once.
  const needsKey = capability.level === 'unsupported' && capability.reason === 'keyRequired';
  const subtitle = (
    <>
      <Text variant="caption" tone="neutral">
        {t(`uploads.kind.${kind}.description`)}
      </Text>
      {(needsKey || capability.level === 'experimental') && (
        <Text variant="label" tone={needsKey ? 'amber' : 'violet'}>
          {describeCapability(capability, bandConnection.model, t)}
        </Text>
      )}
    </>
  );
  const { icon, tone } = KIND_STYLES[kind];

  return (
    <Row
      icon={icon}
      tone={capability.level === 'unsupported' ? 'neutral' : tone}
      title={t(`uploads.kind.${kind}.name`)}
      subtitle={subtitle}
      onPress={needsKey ? () => router.push('/band') : undefined}
    />
  );
});

/** The screen's content before a file is chosen. */
export const UploadsOverview = observer(function UploadsOverview(props: UploadsOverviewProps) {
  const { firmwareUpdateStore, bandConnection, band, kinds } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const model = BAND_MODELS[band.modelId];
  const isRelay = band.mode === 'relay';
  const isOffline = !isRelay && bandConnection.state !== 'connected';
  const reconnectBand = () => bandConnection.reconnect();
  const skipResource = () => firmwareUpdateStore.clearPendingResource();
  const illustration = (
    <BandIllustration model={model} width={84}>
      {isOffline ? <BandIconFace icon="bluetooth-off" /> : <BandClockFace />}
    </BandIllustration>
  );

  return (
    <>
      <HeroCard
        isIllustrationDecorative
        illustration={illustration}
        isInactive={isOffline}
        contentStyle={styles.hero}
      >
        {band.firmwareVersion !== null && (
          <StatusPill
            label={t('uploads.overview.version', { version: band.firmwareVersion })}
            tone="neutral"
          />
        )}
        <Text variant="screenTitle" role="heading">
          {model.displayName}
        </Text>
        <Text variant="caption" tone="neutral">
          {t('uploads.overview.message')}
        </Text>
      </HeroCard>
      {isRelay && (
        <Banner
          message={t('uploads.error.relay-mode')}
          action={{ label: t('uploads.action.openBand'), onPress: () => router.push('/band') }}
        />
      )}
      {isOffline && (
        <Banner
          tone="amber"
          message={t('uploads.overview.offline')}
          action={{ label: t('uploads.action.reconnect'), onPress: reconnectBand }}
        />
      )}
      {firmwareUpdateStore.isResourcePending && (
        <Banner
          title={t('uploads.steps.resourceTitle')}
          message={t('uploads.steps.resourceMessage')}
          action={{ label: t('uploads.action.skip'), onPress: skipResource }}
        />
      )}
      <SectionHeader title={t('uploads.overview.kinds')} />
      <RowGroup>
        {kinds.map((kind) => (
          <KindRow key={kind} bandConnection={bandConnection} kind={kind} />
        ))}
      </RowGroup>
      <RowGroup>
        <Row
          icon="shield-check-outline"
          title={t('uploads.overview.safety')}
          subtitle={t('uploads.overview.safetyHint')}
          onPress={() => router.push('/help/firmware-safety')}
        />
      </RowGroup>
    </>
  );
});

const styles = StyleSheet.create({
  hero: { alignItems: 'flex-start', justifyContent: 'center', gap: SPACING.smallGap },
});
