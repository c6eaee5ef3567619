import { useRouter } from 'expo-router';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BandConnection } from '../../band/band-connection';
import { BAND_MODELS } from '../../band/band-models';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Icon } from '../../ui/icon';
import { PillList } from '../../ui/pill-list';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { RADII, SPACING, useTheme } from '../../ui/theme';
import { StepList } from '../pairing/step-list';
import { ARTICLE_IDS, getArticleLink, type HelpArticle, loadArticle } from './help-articles';
import { PowerSettingsButton } from './power-settings-button';

const MODEL_NAMES = Object.values(BAND_MODELS).map((model) => model.displayName);
const RING_SIZES = [120, 190, 260];

function ArticleHeader({ article }: { article: HelpArticle }) {
  const { colors, tones } = useTheme();
  const { container, foreground } = tones[article.tone];

  return (
    <View style={[styles.header, { backgroundColor: container }]}>
      <View style={[styles.badge, { backgroundColor: foreground }]}>
        {RING_SIZES.map((size) => (
          <View
            key={size}
            style={[styles.ring, { width: size, height: size, borderColor: foreground }]}
          />
        ))}
        <Icon name={article.icon} size={32} color={colors.surface} />
      </View>
      <Text variant="headline" role="heading">
        {article.title}
      </Text>
      <Text>{article.introduction}</Text>
    </View>
  );
}

interface ArticleScreenProps {
  articleId: string;
  bandConnection: BandConnection;
  platform: PlatformAdapters;
}

export const ArticleScreen = observer(function ArticleScreen(props: ArticleScreenProps) {
  const { articleId, bandConnection, platform } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const id = ARTICLE_IDS.find((candidate) => candidate === articleId);
  if (!id) {
    return (
      <Screen title={t('navigation.help')}>
        <EmptyState
          illustration={<IconIllustration icon="book-search-outline" tone="blue" />}
          title={t('help.notFound')}
          action={{ label: t('help.showAll'), onPress: () => router.dismissTo('/help') }}
        />
      </Screen>
    );
  }

  const article = loadArticle(id, t);
  const { sections, steps } = article;
  const link = getArticleLink(id, bandConnection.band !== null);
  // The article is often opened from the linked screen, which `navigate` would stack a second time.
  const openLink = () => router.dismissTo(link.routePath);

  return (
    <Screen
      title={t('navigation.help')}
      footer={<Button label={t(link.labelKey)} icon="arrow-right" onPress={openLink} />}
    >
      <ArticleHeader article={article} />
      {id === 'models' && (
        <Card>
          <PillList labels={MODEL_NAMES} />
        </Card>
      )}
      {steps.length > 0 && <StepList steps={steps.map((title) => ({ title }))} />}
      {id === 'battery-settings' && <PowerSettingsButton platform={platform} />}
      {sections.map(({ title, body }) => (
        <Card key={title} title={title}>
          <Text tone="neutral" selectable>
            {body}
          </Text>
        </Card>
      ))}
    </Screen>
  );
});

const styles = StyleSheet.create({
  header: { borderRadius: RADII.hero, padding: 20, gap: SPACING.smallGap, overflow: 'hidden' },
  badge: {
    width: 60,
    height: 60,
    marginBottom: SPACING.smallGap,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', borderWidth: 1, borderRadius: RADII.pill, opacity: 0.12 },
});
