import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import { HeroCard } from '../../ui/hero-card';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { HERO_THEME, SPACING } from '../../ui/theme';
import { BandStatusIllustration } from '../home/band-status-illustration';
import { ConnectionPill } from '../home/connection-pill';
import { getConnectionStatus } from '../home/connection-status';

function DetailLine({ icon, text }: { icon: IconName; text: string }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={HERO_THEME.colors.primary} />
      <Text variant="caption" tone="neutral" selectable style={styles.lineText}>
        {text}
      </Text>
    </View>
  );
}

export const BandDetailsHero = observer(function BandDetailsHero({
  bandConnection,
}: {
  bandConnection: BandConnection;
}) {
  const { t } = useTranslation();
  const { band, model, state } = bandConnection;
  if (!band || !model) return null;

  const { batteryPercent, firmwareVersion, isCharging, macAddress } = band;
  const isConnected = state === 'connected';
  const illustration = <BandStatusIllustration bandConnection={bandConnection} width={88} />;

  return (
    <HeroCard
      isInactive={!isConnected}
      illustration={illustration}
      isIllustrationDecorative
      contentStyle={styles.content}
    >
      <ConnectionPill status={getConnectionStatus(bandConnection)} />
      <Text variant="screenTitle" role="heading" style={styles.name}>
        {model.displayName}
      </Text>
      {band.mode === 'relay' && (
        <Text variant="caption" tone="neutral">
          {t('home.relayCaption')}
        </Text>
      )}
      {isConnected && batteryPercent !== null && (
        <DetailLine
          icon={isCharging ? 'battery-charging' : 'battery'}
          text={t('bandDetails.battery', { percent: batteryPercent })}
        />
      )}
      {firmwareVersion !== null && (
        <DetailLine icon="memory" text={t('bandDetails.firmware', { version: firmwareVersion })} />
      )}
      {macAddress !== null && <DetailLine icon="bluetooth" text={macAddress} />}
    </HeroCard>
  );
});

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', gap: 4 },
  name: { flexGrow: 1, marginVertical: 6 },
  line: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: SPACING.smallGap },
  lineText: { flex: 1, minWidth: 0 },
});
