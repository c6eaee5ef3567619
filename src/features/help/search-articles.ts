import { splitSearchTerms, toSearchText } from '../../rules/search-terms';
import type { HelpArticle } from './help-articles';

const SENTENCE_BOUNDARY = /(?<=[.!?]) |(?<=。)/;

interface SearchResult {
  article: HelpArticle;
  /** The first sentence with a search term, or the summary if the title has one. */
  excerpt: string;
}

/** Returns the articles that contain every word of `query`, those with a match in the title first. */
export function searchArticles(articles: HelpArticle[], query: string): SearchResult[] {
  const terms = splitSearchTerms(query);
  const countTerms = (text: string) => {
    const searchText = toSearchText(text);
    return terms.filter((term) => searchText.includes(term)).length;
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
