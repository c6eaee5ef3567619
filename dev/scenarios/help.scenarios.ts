import { ARTICLE_IDS } from '../../src/features/help/help-articles';
import type { Scenario } from './scenario';

export const scenarios: Scenario[] = [
  { name: 'help-filled', route: '/help', setUp: (harness) => harness.pairBand() },
  {
    name: 'help-search',
    route: '/help',
    getSteps: (t) => [{ fill: t('help.search'), text: 'key' }],
  },
  {
    name: 'help-no-results',
    route: '/help',
    getSteps: (t) => [{ fill: t('help.search'), text: 'giraffe' }],
  },
  ...ARTICLE_IDS.map((id) => ({ name: `article-${id}`, route: `/help/${id}` })),
  { name: 'article-not-found', route: '/help/no-such-article' },
];
