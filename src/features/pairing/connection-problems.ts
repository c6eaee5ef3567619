import type { BandErrorCode } from '../../band/band-error';
import type { Translate } from '../../i18n/localization';
import type messages from '../../i18n/locales/en.json';
import type { IconName } from '../../ui/icon';

export type ConnectionFix = keyof typeof messages.pairing.problem.fix;

interface ConnectionProblem {
  titleKey: keyof typeof messages.pairing.problem.title;
  /** Replaces the error code's general text. */
  messageKey?: 'pairing.problem.conflictMessage' | 'pairing.scanProblem.bluetooth-off.message';
  icon: IconName;
  /** Null if only another attempt can help. */
  fix: ConnectionFix | null;
  helpArticleId: 'auth-key' | 'missing-alerts' | 'official-app' | 'relay-mode';
}

const TRANSIENT_PROBLEM: ConnectionProblem = {
  titleKey: 'unreachable',
  icon: 'bluetooth-off',
  fix: null,
  helpArticleId: 'missing-alerts',
};

const REFUSED_PROBLEM: ConnectionProblem = {
  titleKey: 'refused',
  icon: 'lock-outline',
  fix: null,
  helpArticleId: 'official-app',
};

const CONNECTION_PROBLEMS: Record<BandErrorCode, ConnectionProblem> = {
  'bluetooth-off': {
    titleKey: 'bluetooth',
    messageKey: 'pairing.scanProblem.bluetooth-off.message',
    icon: 'bluetooth-off',
    fix: 'enableBluetooth',
    helpArticleId: 'missing-alerts',
  },
  'permission-denied': {
    titleKey: 'permission',
    icon: 'shield-alert-outline',
    fix: 'allowBluetooth',
    helpArticleId: 'missing-alerts',
  },
  'notifications-blocked': {
    titleKey: 'permission',
    icon: 'bell-off-outline',
    fix: 'allowNotifications',
    helpArticleId: 'relay-mode',
  },
  'key-required': {
    titleKey: 'keyRequired',
    icon: 'key-outline',
    fix: 'enterKey',
    helpArticleId: 'auth-key',
  },
  'wrong-key': {
    titleKey: 'wrongKey',
    icon: 'key-alert-outline',
    fix: 'enterKey',
    helpArticleId: 'auth-key',
  },
  'official-app-disconnected': {
    titleKey: 'appDisconnected',
    icon: 'link-variant-off',
    fix: 'openOfficialApp',
    helpArticleId: 'official-app',
  },
  'official-app-conflict': {
    titleKey: 'appConflict',
    messageKey: 'pairing.problem.conflictMessage',
    icon: 'swap-horizontal',
    fix: 'openAppInfo',
    helpArticleId: 'official-app',
  },
  'official-app-missing': {
    titleKey: 'appMissing',
    icon: 'download-outline',
    fix: 'installOfficialApp',
    helpArticleId: 'relay-mode',
  },
  'authentication-failed': REFUSED_PROBLEM,
  'bond-failed': REFUSED_PROBLEM,
  'out-of-range': TRANSIENT_PROBLEM,
  disconnected: TRANSIENT_PROBLEM,
  timeout: TRANSIENT_PROBLEM,
  'unsupported-operation': TRANSIENT_PROBLEM,
  rejected: TRANSIENT_PROBLEM,
  'protocol-error': TRANSIENT_PROBLEM,
};

/** `appName` is the display name of the band's official app. */
export function describeConnectionProblem(errorCode: BandErrorCode, appName: string, t: Translate) {
  const { titleKey, messageKey, ...problem } = CONNECTION_PROBLEMS[errorCode];
  return {
    ...problem,
    title: t(`pairing.problem.title.${titleKey}`, { app: appName }),
    message: t(messageKey ?? `band.error.${errorCode}`, { app: appName }),
    canUseRelay: errorCode === 'official-app-conflict',
  };
}
