import { type IconRequest, selectBuiltInIconName } from '../built-in-icons';

/** The `sms` and `email` categories have a fixed icon. */
export type BuiltInIcon = { category: 'app'; iconCode: number } | { category: 'sms' | 'email' };

const ICON_CODES = {
  wechat: 0,
  qq: 1,
  facebook: 3,
  twitter: 4,
  snapchat: 6,
  whatsapp: 7,
  alarm: 10,
  app: 11,
  instagram: 12,
  message: 13,
  star: 17,
  calendar: 21,
  messenger: 22,
  viber: 23,
  line: 24,
  telegram: 25,
  kakaoTalk: 26,
  skype: 27,
  vk: 28,
  pokemonGo: 29,
  hangouts: 30,
  weather: 35,
};

export function selectBuiltInIcon(request: IconRequest): BuiltInIcon {
  const iconName = selectBuiltInIconName(request);
  if (iconName === 'sms') return { category: 'sms' };
  // Icon code 34 is also an envelope, but it breaks the alert on some firmware.
  if (iconName === 'mail') return { category: 'email' };
  return { category: 'app', iconCode: ICON_CODES[iconName] };
}
