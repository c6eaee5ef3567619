import { useRouter } from 'expo-router';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui/button';
import { EmptyState, IconIllustration } from '../../ui/empty-state';
import { Row, RowGroup } from '../../ui/row';
import { Screen } from '../../ui/screen';
import { SearchField } from '../../ui/search-field';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { HealthHero, type HealthHeroProps } from '../health/health-hero';
import { ARTICLE_GROUPS, ARTICLE_IDS, type HelpArticle, loadArticle } from './help-articles';
import { searchArticles } from './search-articles';

function ArticleRow({ article, excerpt }: { article: HelpArticle; excerpt?: string }) {
  const router = useRouter();

  return (
    <Row
      icon={article.icon}
      tone={article.tone}
      title={article.title}
      subtitle={excerpt ?? article.summary}
      onPress={() => router.push(`/help/${article.id}`)}
    />
  );
}

function SearchResults({ query, onClear }: { query: string; onClear: () => void }) {
  const { t } = useTranslation();
  const articles = ARTICLE_IDS.map((id) => loadArticle(id, t));
  const results = searchArticles(articles, query);
  if (results.length === 0) {
    return (
      <EmptyState
        illustration={<IconIllustration icon="text-search" tone="blue" />}
        title={t('help.noResults.title')}
        message={t('help.noResults.message')}
        action={{ label: t('help.showAll'), onPress: onClear }}
      />
    );
  }

  return (
    <RowGroup>
      {results.map((result) => (
        <ArticleRow key={result.article.id} {...result} />
      ))}
    </RowGroup>
  );
}

function ArticleIndex(props: HealthHeroProps) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <>
      <HealthHero {...props}>
        <Text variant="screenTitle">{t('help.healthPrompt')}</Text>
        <Button
          label={t('health.open')}
          variant="inverse"
          isCompact
          onPress={() => router.push('/health-check')}
        />
      </HealthHero>
      {ARTICLE_GROUPS.map(({ id: groupId, articleIds }) => (
        <Fragment key={groupId}>
          <SectionHeader title={t(`help.groups.${groupId}`)} />
          <RowGroup>
            {articleIds.map((id) => (
              <ArticleRow key={id} article={loadArticle(id, t)} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}

export function HelpScreen(props: HealthHeroProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  return (
    <Screen title={t('navigation.help')} navigation="menu">
      <SearchField label={t('help.search')} value={query} onChange={setQuery} />
      {query.trim() === '' ? (
        <ArticleIndex {...props} />
      ) : (
        <SearchResults query={query} onClear={() => setQuery('')} />
      )}
    </Screen>
  );
}
