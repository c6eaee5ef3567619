import { existsSync, readFileSync } from 'node:fs';

import { AndroidConfig } from 'expo/config-plugins';

import { COMMAND_ACTION_SUFFIX } from '../../src/platform/broadcasts';
import { runAutolinking, runTool } from './run-tool';
import { findCaptures, KOTLIN_CLASS_NAMES, listFiles } from './source-files';

const MAIN_DIRECTORY = 'android/app/src/main';

let manifest;
let application;

beforeAll(async () => {
  runTool('npm', ['run', 'generate:android']);
  const manifestPath = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  [application] = manifest.application;
});

const getName = (element) => element.$['android:name'];
const getSimpleName = (element) => getName(element).split('.').at(-1);

function findComponent(simpleName) {
  const components = [...application.service, ...application.receiver];
  return components.find((component) => getSimpleName(component) === simpleName);
}

function listPermissionNames() {
  return manifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map(getSimpleName);
}

test.each([
  {
    name: 'ForwardingListenerService',
    exported: 'false',
    actions: ['android.service.notification.NotificationListenerService'],
  },
  { name: 'WakeAlarmReceiver', exported: 'false', actions: [] },
  {
    name: 'SystemEventReceiver',
    exported: 'false',
    actions: [
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
      'android.intent.action.TIME_SET',
      'android.intent.action.TIMEZONE_CHANGED',
    ],
  },
  { name: 'PhoneStateReceiver', exported: 'true', actions: ['android.intent.action.PHONE_STATE'] },
  {
    name: 'CommandReceiver',
    exported: 'true',
    actions: [`app.smartband.notification${COMMAND_ACTION_SUFFIX}`],
  },
])('the manifest declares $name', ({ name, ...expected }) => {
  const component = findComponent(name);
  const actions = component['intent-filter']?.[0].action.map(getName) ?? [];

  expect({ exported: component.$['android:exported'], actions }).toEqual(expected);
});

test.each([
  [
    'ForwardingListenerService',
    'permission',
    'android.permission.BIND_NOTIFICATION_LISTENER_SERVICE',
  ],
  ['ForegroundService', 'foregroundServiceType', 'connectedDevice'],
  ['CommandReceiver', 'enabled', 'false'],
  ['BandStatus', 'exported', 'false'],
  ['Shortcuts', 'exported', 'false'],
])('%s has android:%s="%s"', (name, attributeName, expected) => {
  expect(findComponent(name).$[`android:${attributeName}`]).toBe(expected);
});

test("the manifest names exactly Kotlin's services, receivers and app loader", () => {
  const classNames = findCaptures(
    JSON.stringify(application),
    /"(app\.smartband\.\w+\.[A-Z][a-z]\w+)"/g,
  );
  const expectedNames = KOTLIN_CLASS_NAMES.filter((name) =>
    /(Service|Receiver|Loader)$/.test(name),
  );

  expect(classNames.sort()).toEqual(expectedNames.sort());
});

test('the manifest has exactly the permissions that docs/android.md explains', () => {
  const permissionCells = findCaptures(
    readFileSync('docs/android.md', 'utf8').split('## Permissions')[1],
    /^\| (`.*?)\|/gm,
  );
  const documentedNames = findCaptures(permissionCells.join(), /`([A-Z_]+)`/g);

  expect(listPermissionNames().sort()).toEqual(documentedNames.sort());
});

test('the manifest declares every permission that the app requests at run time', () => {
  const source = readFileSync('src/platform/android/phone/permission-requirements.ts', 'utf8');
  const requestedNames = findCaptures(source, /android\.permission\.(\w+)/g);

  expect(listPermissionNames()).toEqual(expect.arrayContaining(requestedNames));
});

test('the manifest declares or removes every permission of a linked library', () => {
  const sourceDirectories = findCaptures(
    JSON.stringify([runAutolinking('resolve'), runAutolinking('react-native-config').dependencies]),
    /"sourceDir":"(.*?)"/g,
  );
  const libraryManifests = sourceDirectories
    .map((directory) => `${directory}/src/main/AndroidManifest.xml`)
    .filter((filePath) => existsSync(filePath))
    .map((filePath) => readFileSync(filePath, 'utf8'));
  const libraryNames = findCaptures(libraryManifests.join(), /<uses-permission[^>]*name="(.*?)"/g);

  expect(libraryNames).not.toEqual([]);
  expect(manifest['uses-permission'].map(getName)).toEqual(expect.arrayContaining(libraryNames));
});

test('each string that a widget refers to is defined exactly once', () => {
  const readResources = (pattern) =>
    listFiles(`${MAIN_DIRECTORY}/res`, pattern).map((filePath) => readFileSync(filePath, 'utf8'));
  const declarations = [JSON.stringify(application), ...readResources(/widgetprovider_/)].join();
  const referencedNames = findCaptures(declarations, /@string\/(widget_\w+)/g);
  const definedNames = findCaptures(readResources(/\/values\//).join(), /name="(widget_\w+)"/g);

  expect(referencedNames).toHaveLength(4);
  expect(definedNames.sort()).toEqual(referencedNames.sort());
});

test.each([
  ['allowBackup', 'false'],
  ['dataExtractionRules', '@xml/data_extraction_rules'],
  ['networkSecurityConfig', '@xml/network_security_config'],
  ['requestLegacyExternalStorage', 'true'],
  ['supportsRtl', 'true'],
])('the application has android:%s="%s"', (attributeName, expected) => {
  expect(application.$[`android:${attributeName}`]).toBe(expected);
});

test('launchable apps are visible to the app', () => {
  const categories = manifest.queries[0].intent.flatMap((intent) => intent.category.map(getName));

  expect(categories).toContain('android.intent.category.LAUNCHER');
});

test('minSdkVersion is 26', () => {
  expect(readFileSync('android/gradle.properties', 'utf8')).toContain('android.minSdkVersion=26');
});

test.each([
  'assets/fonts/Manrope_700Bold.ttf',
  'res/drawable-xxxhdpi/notification_icon.png',
  'res/xml/data_extraction_rules.xml',
  'res/xml/network_security_config.xml',
])('the project holds %s', (filePath) => {
  expect(existsSync(`${MAIN_DIRECTORY}/${filePath}`)).toBe(true);
});
