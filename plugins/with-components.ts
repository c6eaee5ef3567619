import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

interface NamedElement {
  $: { 'android:name': string };
}

function createElement(name: string, attributes: Record<string, string> = {}): NamedElement {
  return { $: { 'android:name': name, ...attributes } };
}

function createComponent(className: string, attributes: Record<string, string>, actions: string[]) {
  return {
    ...createElement(className, attributes),
    'intent-filter': [{ action: actions.map((action) => createElement(action)) }],
  };
}

const LISTENER_SERVICE = createComponent(
  'app.smartband.listener.ForwardingListenerService',
  {
    'android:exported': 'false',
    'android:permission': 'android.permission.BIND_NOTIFICATION_LISTENER_SERVICE',
  },
  ['android.service.notification.NotificationListenerService'],
);

const APP_LOADER = createElement('org.unimodules.core.AppLoader#react-native-headless', {
  'android:value': 'app.smartband.runtime.PersistentAppLoader',
  'tools:replace': 'android:value',
});

// Launchable apps include the official apps, automation apps and those that post notifications.
const VISIBLE_APP_INTENTS = [
  {
    action: [createElement('android.intent.action.MAIN')],
    category: [createElement('android.intent.category.LAUNCHER')],
  },
];

function createReceivers(packageId: string): NamedElement[] {
  return [
    createElement('app.smartband.runtime.WakeAlarmReceiver', { 'android:exported': 'false' }),
    createComponent('app.smartband.runtime.SystemEventReceiver', { 'android:exported': 'false' }, [
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
    ]),
    createComponent('app.smartband.phone.PhoneStateReceiver', { 'android:exported': 'true' }, [
      'android.intent.action.PHONE_STATE',
    ]),
    createComponent(
      'app.smartband.phone.CommandReceiver',
      { 'android:exported': 'true', 'android:enabled': 'false' },
      [`${packageId}.COMMAND`],
    ),
  ];
}

/** Replaces elements of the same name, since prebuild can run on an existing manifest. */
function mergeElements(existing: NamedElement[] | undefined, added: NamedElement[]) {
  const addedNames = new Set(added.map((element) => element.$['android:name']));
  const retained = (existing ?? []).filter((element) => !addedNames.has(element.$['android:name']));
  return [...retained, ...added];
}

/** Declares the Kotlin classes in modules/ that Android instantiates, and the apps they query. */
const withComponents: ConfigPlugin = (appConfig) =>
  withAndroidManifest(appConfig, (config) => {
    const packageId = config.android?.package;
    if (!packageId) throw new Error('android.package is required');
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.service = mergeElements(application.service, [LISTENER_SERVICE]);
    application.receiver = mergeElements(application.receiver, createReceivers(packageId));
    application['meta-data'] = mergeElements(application['meta-data'], [APP_LOADER]);
    config.modResults.manifest.queries = [{ intent: VISIBLE_APP_INTENTS }];
    AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    return config;
  });

export default withComponents;
