import type { ParseKeys } from 'i18next';

import type { Translate } from '../../i18n/localization';
import type { BadgeAppearance } from '../../ui/icon-badge';

export const ARTICLE_GROUPS = [
  { id: 'problems', articleIds: ['missing-alerts', 'battery-settings', 'one-time-codes'] },
  { id: 'setup', articleIds: ['models', 'official-app', 'auth-key', 'relay-mode'] },
  { id: 'features', articleIds: ['smart-wake', 'automation', 'webhooks'] },
  { id: 'safety', articleIds: ['firmware-safety', 'privacy'] },
] as const;

export const ARTICLE_IDS = ARTICLE_GROUPS.flatMap((group) => [...group.articleIds]);

type ArticleId = (typeof ARTICLE_IDS)[number];

const APPEARANCES: Record<ArticleId, BadgeAppearance> = {
  'missing-alerts': { icon: 'bell-off-outline', tone: 'red' },
  'battery-settings': { icon: 'battery-lock-open', tone: 'amber' },
  'one-time-codes': { icon: 'form-textbox-password', tone: 'blue' },
  models: { icon: 'watch', tone: 'primary' },
  'official-app': { icon: 'cellphone-wireless', tone: 'blue' },
  'auth-key': { icon: 'key-outline', tone: 'amber' },
  'relay-mode': { icon: 'swap-horizontal', tone: 'violet' },
  'smart-wake': { icon: 'weather-sunset-up', tone: 'amber' },
  automation: { icon: 'robot-outline', tone: 'violet' },
  webhooks: { icon: 'webhook', tone: 'blue' },
  'firmware-safety': { icon: 'chip', tone: 'red' },
  privacy: { icon: 'shield-lock-outline', tone: 'primary' },
};

const BAND_LINK = { routePath: '/band', labelKey: 'bandDetails.title' } as const;
const PAIRING_LINK = { routePath: '/pair', labelKey: 'home.pair' } as const;

/** The screen that each article's button opens. */
const LINKS = {
  'missing-alerts': { routePath: '/health-check', labelKey: 'health.open' },
  'battery-settings': { routePath: '/health-check', labelKey: 'health.open' },
  'one-time-codes': BAND_LINK,
  models: BAND_LINK,
  'official-app': BAND_LINK,
  'auth-key': BAND_LINK,
  'relay-mode': BAND_LINK,
  'smart-wake': { routePath: '/alarms', labelKey: 'navigation.alarms' },
  automation: { routePath: '/automation', labelKey: 'automation.title' },
  webhooks: { routePath: '/button-actions', labelKey: 'navigation.buttonActions' },
  'firmware-safety': { routePath: '/uploads', labelKey: 'navigation.uploads' },
  privacy: { routePath: '/settings', labelKey: 'navigation.settings' },
} as const satisfies Record<ArticleId, { routePath: string; labelKey: ParseKeys }>;

/** The keys of `sections` and `steps` are numbers, which fixes their order in every language. */
interface ArticleMessages {
  title: string;
  summary: string;
  introduction: string;
  steps?: Record<string, string>;
  sections: Record<string, { title: string; body: string }>;
}

export type HelpArticle = ReturnType<typeof loadArticle>;

export function loadArticle(id: ArticleId, t: Translate) {
  const messages: ArticleMessages = t(`help.articles.${id}`, { returnObjects: true });
  return {
    ...messages,
    ...APPEARANCES[id],
    id,
    steps: Object.values(messages.steps ?? {}),
    sections: Object.values(messages.sections),
  };
}

export function getArticleLink(id: ArticleId, isBandPaired: boolean) {
  return LINKS[id] === BAND_LINK && !isBandPaired ? PAIRING_LINK : LINKS[id];
}
