import { z } from 'zod';

/**
 * The icons that an alert can show. `symbolName` is a Material Design Icons name. `isBuiltIn` marks
 * those that a band without the `customIcon` capability can draw. `app` is the source app's own.
 */
export const ALERT_ICONS = {
  app: { symbolName: 'apps', color: '#A3C3FF', isBuiltIn: true },
  message: { symbolName: 'message-text', color: '#6FE3BC', isBuiltIn: true },
  mail: { symbolName: 'email', color: '#FFB2A9', isBuiltIn: true },
  star: { symbolName: 'star', color: '#FFCB70', isBuiltIn: true },
  calendar: { symbolName: 'calendar', color: '#A3C3FF', isBuiltIn: true },
  alarm: { symbolName: 'alarm', color: '#FFCB70', isBuiltIn: true },
  sms: { symbolName: 'message-processing', color: '#6FE3BC', isBuiltIn: true },
  weather: { symbolName: 'weather-partly-cloudy', color: '#A3C3FF', isBuiltIn: true },
  whatsapp: { symbolName: 'whatsapp', color: '#4BE07F', isBuiltIn: true },
  telegram: { symbolName: 'send-circle', color: '#5CC2F2', isBuiltIn: true },
  messenger: { symbolName: 'facebook-messenger', color: '#7FB0FF', isBuiltIn: true },
  instagram: { symbolName: 'instagram', color: '#FF8DB4', isBuiltIn: true },
  wechat: { symbolName: 'wechat', color: '#6FDB6A', isBuiltIn: true },
  heart: { symbolName: 'heart', color: '#FF8D86', isBuiltIn: false },
  work: { symbolName: 'briefcase', color: '#A3C3FF', isBuiltIn: false },
  home: { symbolName: 'home', color: '#C9B8FF', isBuiltIn: false },
  bell: { symbolName: 'bell', color: '#FFCB70', isBuiltIn: false },
  phone: { symbolName: 'phone', color: '#6FE3BC', isBuiltIn: false },
  missedCall: { symbolName: 'phone-missed', color: '#FF8D86', isBuiltIn: false },
  navigation: { symbolName: 'navigation-variant', color: '#A3C3FF', isBuiltIn: false },
  timer: { symbolName: 'timer-outline', color: '#A3C3FF', isBuiltIn: false },
  battery: { symbolName: 'battery-30', color: '#FFCB70', isBuiltIn: false },
  success: { symbolName: 'check-circle', color: '#6FE3BC', isBuiltIn: false },
  warning: { symbolName: 'alert-circle', color: '#FF8D86', isBuiltIn: false },
} as const;

export type AlertIconId = keyof typeof ALERT_ICONS;

export const ALERT_ICON_IDS = Object.keys(ALERT_ICONS) as AlertIconId[];

export const alertIconIdSchema = z.enum(ALERT_ICON_IDS);

/** Replaces the `app` icon on a band that has only built-in icons and no logo of the source app. */
export const fallbackIconIdSchema = alertIconIdSchema.extract(['app', 'message', 'mail']);

export type FallbackIconId = z.infer<typeof fallbackIconIdSchema>;
