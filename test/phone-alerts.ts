import type { AppHarness } from '../dev/app-harness';

/** The titles of the notifications that the app posted on the phone's `status` channel. */
export function listStatusNotifications({ platform }: AppHarness): string[] {
  return platform.phoneNotifications.postedNotifications
    .filter(({ channelId }) => channelId === 'status')
    .map(({ title }) => title);
}
