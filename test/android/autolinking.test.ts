import { runAutolinking } from './run-tool';
import { findCaptures, KOTLIN_CLASS_NAMES } from './source-files';

const { modules } = runAutolinking('resolve');
const { dependencies } = runAutolinking('react-native-config');

test('autolinking registers exactly the Module classes in modules/', () => {
  const linkedNames = findCaptures(JSON.stringify(modules), /"(app\.smartband\.[\w.]+)"/g);
  const expectedNames = KOTLIN_CLASS_NAMES.filter((name) => name.endsWith('Module'));

  expect(linkedNames.sort()).toEqual(expectedNames.sort());
});

test('the Gradle project that the other modules depend on is named background-runtime', () => {
  const projectNames = modules.flatMap(({ projects = [] }) => projects.map(({ name }) => name));

  expect(projectNames).toContain('background-runtime');
});

test.each([
  'expo-application',
  'expo-background-task',
  'expo-calendar',
  'expo-camera',
  'expo-clipboard',
  'expo-constants',
  'expo-contacts',
  'expo-crypto',
  'expo-device',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-intent-launcher',
  'expo-localization',
  'expo-location',
  'expo-media-library',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-task-manager',
])('autolinking lists the Expo module %s', (packageName) => {
  expect(modules.map((module) => module.packageName)).toContain(packageName);
});

test.each([
  '@react-native-community/netinfo',
  '@react-native-vector-icons/material-design-icons',
  'react-native-android-widget',
  'react-native-ble-plx',
  'react-native-mmkv',
  'react-native-nitro-modules',
  'react-native-notify-kit',
])('autolinking lists the React Native library %s', (packageName) => {
  expect(Object.keys(dependencies)).toContain(packageName);
});
