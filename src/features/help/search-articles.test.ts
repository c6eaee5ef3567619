import { createTestContext } from '../../../test/create-test-context';
import { ARTICLE_IDS, loadArticle } from './help-articles';
import { searchArticles } from './search-articles';

const { t } = createTestContext().services.localization;
const ARTICLES = ARTICLE_IDS.map((id) => loadArticle(id, t));

function findArticleIds(query, articles = ARTICLES) {
  return searchArticles(articles, query).map(({ article }) => article.id);
}

test('search ignores letter case and spacing', () => {
  expect(findArticleIds('  SAMSUNG \n')).toEqual(['battery-settings']);
});

test('search requires every word, in any order', () => {
  expect(findArticleIds('token tasker')).toEqual(['automation']);
});

test('a match in the title comes first', () => {
  expect(findArticleIds('relay')[0]).toBe('relay-mode');
});

test('the excerpt is the sentence that matched', () => {
  const [result] = searchArticles(ARTICLES, 'emoji');

  expect(result.excerpt).toBe('Mi Band 4 and 5 need a font for emoji.');
});

test.each([
  ['Batería', 'bateria'],
  ['Uyarı', 'UYARI'],
  ["Doesn't", 'doesn’t'],
  ['固件安全', '固件'],
])('the title %s is found by %s', (title, query) => {
  expect(findArticleIds(query, [{ ...ARTICLES[0], title }])).toHaveLength(1);
});
