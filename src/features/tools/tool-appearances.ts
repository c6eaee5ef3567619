import type { BadgeAppearance } from '../../ui/icon-badge';

export const TOOL_APPEARANCES = {
  find: { icon: 'watch-vibrate', tone: 'primary' },
  timer: { icon: 'timer-outline', tone: 'blue' },
  countdown: { icon: 'timer-sand', tone: 'amber' },
  nap: { icon: 'power-sleep', tone: 'violet' },
} satisfies Record<string, BadgeAppearance>;

export type ToolId = keyof typeof TOOL_APPEARANCES;

export const TILE_LABEL_KEYS = {
  find: 'tools.find',
  timer: 'tools.timer.title',
  countdown: 'tools.countdown.title',
  nap: 'tools.nap',
} as const;
