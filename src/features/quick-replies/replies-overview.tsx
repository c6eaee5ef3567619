import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import type { BandModel } from '../../band/band-models';
import { BandIconFace } from '../../ui/band-faces';
import { BandIllustration } from '../../ui/band-illustration';
import { Banner } from '../../ui/banner';
import { CapabilityNotice, describeCapability } from '../../ui/capability-notice';
import { HeroCard } from '../../ui/hero-card';
import { StatusPill } from '../../ui/status-pill';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { BandRepliesFace } from './band-replies-face';
import type { QuickRepliesStore } from './quick-replies-store';

const SYNC_TONES = {
  synced: 'primary',
  syncing: 'blue',
  failed: 'red',
  offline: 'neutral',
} as const;

interface RepliesOverviewProps {
  bandConnection: BandConnection;
  quickRepliesStore: QuickRepliesStore;
}

function UnsupportedCard({ model, reason }: { model: BandModel | null; reason?: string }) {
  const { t } = useTranslation();
  const illustration = (
    <BandIllustration model={model}>
      <BandIconFace icon="message-off-outline" />
    </BandIllustration>
  );

  return (
    <HeroCard
      illustration={illustration}
      isIllustrationDecorative
      isInactive
      contentStyle={styles.content}
    >
      <Text variant="screenTitle">{t('quickReplies.unsupportedTitle')}</Text>
      <Text variant="caption" tone="neutral">
        {reason}
      </Text>
    </HeroCard>
  );
}

/** The replies as the band lists them and whether it has them, or why it cannot reply. */
export const RepliesOverview = observer(function RepliesOverview(props: RepliesOverviewProps) {
  const { bandConnection, quickRepliesStore } = props;
  const { t } = useTranslation();
  const { model } = bandConnection;
  const capability = bandConnection.getCapability('quickReply');
  if (capability.level === 'unsupported') {
    const reason =
      capability.reason === 'model'
        ? t('quickReplies.unsupportedModel', { model: model?.displayName })
        : describeCapability(capability, model, t);
    return <UnsupportedCard model={model} reason={reason} />;
  }

  const texts = quickRepliesStore.replies.map((reply) => reply.text);
  if (texts.length === 0) return null;
  const isOffline = bandConnection.state !== 'connected';
  const syncState = isOffline ? 'offline' : quickRepliesStore.syncState;
  const illustration = (
    <BandIllustration model={model}>
      <BandRepliesFace texts={texts} />
    </BandIllustration>
  );

  return (
    <>
      <HeroCard
        illustration={illustration}
        isIllustrationDecorative
        isInactive={isOffline}
        contentStyle={styles.content}
      >
        <StatusPill
          hasDot
          label={t(`quickReplies.sync.${syncState}`)}
          tone={SYNC_TONES[syncState]}
        />
        <Text variant="screenTitle">{t('quickReplies.heading')}</Text>
        <Text variant="caption" tone="neutral">
          {t('quickReplies.hint')}
        </Text>
        <CapabilityNotice capability={capability} model={model} />
      </HeroCard>
      {syncState === 'failed' && (
        <Banner
          tone="red"
          message={t('quickReplies.syncFailed')}
          action={{ label: t('common.retry'), onPress: () => quickRepliesStore.startSync() }}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { alignItems: 'flex-start', justifyContent: 'center', gap: SPACING.smallGap },
});
