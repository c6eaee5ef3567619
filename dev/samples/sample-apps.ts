import type { IconName } from '../../src/ui/icon';

export interface SampleApp {
  packageId: string;
  appLabel: string;
}

function defineApp(id: string, appLabel: string, icon: IconName, color: string) {
  return { app: { packageId: `com.example.${id}`, appLabel }, icon, color };
}

/** Invented apps for scenarios and the control panel, with the look of their launcher icons. */
export const SAMPLE_APP_DEFINITIONS = {
  messages: defineApp('messages', 'Messages', 'message-text', '#1A73E8'),
  mail: defineApp('mail', 'Mail', 'email', '#D93025'),
  chat: defineApp('chat', 'Chatter', 'chat', '#1E9E5A'),
  bank: defineApp('bank', 'Bank', 'bank', '#6A45D1'),
  doorbell: defineApp('doorbell', 'Doorbell', 'doorbell', '#D97E00'),
  news: defineApp('news', 'News', 'newspaper', '#37474F'),
  shop: defineApp('shop', 'Shop', 'cart', '#E5532D'),
  puzzles: defineApp('puzzles', 'Puzzles', 'puzzle', '#C2185B'),
  weather: defineApp('weather', 'Weather', 'weather-partly-cloudy', '#0288D1'),
  maps: defineApp('maps', 'Maps', 'navigation-variant', '#00897B'),
  clock: defineApp('clock', 'Clock', 'clock', '#3949AB'),
  files: defineApp('files', 'Files', 'download', '#5C6BC0'),
};

/** The `packageId` and `appLabel` fields of a notification from a sample app. */
export function getSampleApp(id: keyof typeof SAMPLE_APP_DEFINITIONS): SampleApp {
  return SAMPLE_APP_DEFINITIONS[id].app;
}
