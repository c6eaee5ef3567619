import type { AlertIconId } from './alert-icons';
import type { OutboundAlert } from './outbound-alert';

/** The logos that a band has built in, but that the icon picker does not offer. */
type LogoName =
  | 'facebook'
  | 'hangouts'
  | 'kakaoTalk'
  | 'line'
  | 'pokemonGo'
  | 'qq'
  | 'skype'
  | 'snapchat'
  | 'twitter'
  | 'viber'
  | 'vk';

// As a built-in icon, `app` is the generic one.
const NEAREST_ICON_IDS = {
  app: 'app',
  message: 'message',
  mail: 'mail',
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
  home: 'app',
  bell: 'alarm',
  phone: 'app',
  missedCall: 'app',
  navigation: 'app',
  timer: 'alarm',
  battery: 'app',
  success: 'app',
  warning: 'app',
} as const satisfies Record<AlertIconId, AlertIconId>;

export type BuiltInIconName = (typeof NEAREST_ICON_IDS)[AlertIconId] | LogoName;

export type IconRequest = Pick<OutboundAlert, 'iconId' | 'fallbackIconId' | 'packageId'>;

const PACKAGE_ICONS = new Map<string | null, BuiltInIconName>([
  ['com.android.calendar', 'calendar'],
  ['com.android.mms', 'sms'],
  ['com.facebook.katana', 'facebook'],
  ['com.facebook.lite', 'facebook'],
  ['com.facebook.orca', 'messenger'],
  ['com.fsck.k9', 'mail'],
  ['com.google.android.apps.dynamite', 'hangouts'],
  ['com.google.android.apps.messaging', 'sms'],
  ['com.google.android.calendar', 'calendar'],
  ['com.google.android.deskclock', 'alarm'],
  ['com.google.android.gm', 'mail'],
  ['com.instagram.android', 'instagram'],
  ['com.kakao.talk', 'kakaoTalk'],
  ['com.microsoft.office.outlook', 'mail'],
  ['com.nianticlabs.pokemongo', 'pokemonGo'],
  ['com.samsung.android.calendar', 'calendar'],
  ['com.samsung.android.email.provider', 'mail'],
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
  ['org.thoughtcrime.securesms', 'message'],
]);

/** The icon that a band without the `customIcon` capability shows for `request`. */
export function selectBuiltInIconName(request: IconRequest): BuiltInIconName {
  if (request.iconId !== 'app') return NEAREST_ICON_IDS[request.iconId];
  return PACKAGE_ICONS.get(request.packageId) ?? request.fallbackIconId;
}
