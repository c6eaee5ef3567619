import type { AlertIconId } from '../alert-icons';
import type { OutboundAlert } from '../outbound-alert';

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
  generic: 11,
  instagram: 12,
  speechBubble: 13,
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

type IconName = keyof typeof ICON_CODES | 'sms' | 'email';

const NEAREST_ICONS: Record<AlertIconId, IconName> = {
  app: 'generic',
  message: 'speechBubble',
  // Icon code 34 is also an envelope, but it breaks the alert on some firmware.
  mail: 'email',
  star: 'star',
  calendar: 'calendar',
  alarm: 'alarm',
  sms: 'sms',
  weather: 'weather',
  whatsapp: 'whatsapp',
  telegram: 'telegram',
  messenger: 'messenger',
  instagram: 'instagram',
  wechat: 'wechat',
  heart: 'star',
  work: 'calendar',
  home: 'generic',
  bell: 'alarm',
  phone: 'generic',
  missedCall: 'generic',
  navigation: 'generic',
  timer: 'alarm',
  battery: 'generic',
  success: 'generic',
  warning: 'generic',
};

const PACKAGE_ICONS = new Map<string | null, IconName>([
  ['com.android.calendar', 'calendar'],
  ['com.android.mms', 'sms'],
  ['com.facebook.katana', 'facebook'],
  ['com.facebook.lite', 'facebook'],
  ['com.facebook.orca', 'messenger'],
  ['com.fsck.k9', 'email'],
  ['com.google.android.apps.dynamite', 'hangouts'],
  ['com.google.android.apps.messaging', 'sms'],
  ['com.google.android.calendar', 'calendar'],
  ['com.google.android.deskclock', 'alarm'],
  ['com.google.android.gm', 'email'],
  ['com.instagram.android', 'instagram'],
  ['com.kakao.talk', 'kakaoTalk'],
  ['com.microsoft.office.outlook', 'email'],
  ['com.nianticlabs.pokemongo', 'pokemonGo'],
  ['com.samsung.android.calendar', 'calendar'],
  ['com.samsung.android.email.provider', 'email'],
  ['com.samsung.android.messaging', 'sms'],
  ['com.skype.raider', 'skype'],
  ['com.snapchat.android', 'snapchat'],
  ['com.tencent.mm', 'wechat'],
  ['com.tencent.mobileqq', 'qq'],
  ['com.twitter.android', 'twitter'],
  ['com.viber.voip', 'viber'],
  ['com.vkontakte.android', 'vk'],
  ['com.whatsapp', 'whatsapp'],
  ['com.whatsapp.w4b', 'whatsapp'],
  ['jp.naver.line.android', 'line'],
  ['org.telegram.messenger', 'telegram'],
  ['org.telegram.messenger.web', 'telegram'],
  ['org.thoughtcrime.securesms', 'speechBubble'],
]);

export function selectBuiltInIcon(alert: Pick<OutboundAlert, 'iconId' | 'packageId'>): BuiltInIcon {
  const packageIcon = alert.iconId === 'app' ? PACKAGE_ICONS.get(alert.packageId) : undefined;
  const iconName = packageIcon ?? NEAREST_ICONS[alert.iconId];
  if (iconName === 'sms' || iconName === 'email') return { category: iconName };
  return { category: 'app', iconCode: ICON_CODES[iconName] };
}
