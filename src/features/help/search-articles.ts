import { normalizeText } from '../../rules/text-matching';
import type { HelpArticle } from './help-articles';

// Combining accents, and Arabic vowel marks.
const DIACRITICS = /[\u0300-\u036F]|[\u064B-\u0655]/g;
const SENTENCE_BOUNDARY = /(?<=[.!?]) |(?<=。)/;

interface SearchResult {
  article: HelpArticle;
  /** The first sentence with a search term, or the summary if the title has one. */
  excerpt: string;
}

/** Also maps the Turkish dotless i and the typographic apostrophe to their ASCII forms. */
function foldText(text: string): string {
  const plainText = normalizeText(text).normalize('NFD').replace(DIACRITICS, '');
  return plainText.replaceAll('ı', 'i').replaceAll('’', "'");
}

/** Returns the articles that contain every word of `query`, those with a match in the title first. */
export function searchArticles(articles: HelpArticle[], query: string): SearchResult[] {
  const terms = foldText(query).split(' ').filter(Boolean);
  const countTerms = (text: string) => {
    const foldedText = foldText(text);
    return terms.filter((term) => foldedText.includes(term)).length;
  };

  return articles
    .flatMap((article) => {
      const { title, summary, introduction, steps, sections } = article;
      const passages = [summary, introduction, ...steps, ...sections.map(({ body }) => body)];
      const headings = [title, ...sections.map((section) => section.title)];
      if (countTerms([...headings, ...passages].join(' ')) < terms.length) return [];
      if (countTerms(title) > 0) return { article, excerpt: summary };
      const sentences = passages.flatMap((passage) => passage.split(SENTENCE_BOUNDARY));
      return { article, excerpt: sentences.find((text) => countTerms(text) > 0) ?? summary };
    })
    .sort((left, right) => countTerms(right.article.title) - countTerms(left.article.title));
}
