import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import { z } from 'zod';

import { version } from './package.json';
import { widgets } from './src/i18n/locales/en.json';

const FONT_DIRECTORY = './node_modules/@expo-google-fonts/manrope';

/** Returns undefined for a variable that is unset or blank, as an absent CI secret is. */
function readBuildSetting(name: string, schema: z.ZodType<string>, expectedFormat: string) {
  const value = z.string().trim().optional().parse(process.env[name]);
  if (!value) return undefined;
  if (!schema.safeParse(value).success) throw new Error(`${name} must be ${expectedFormat}`);
  return value;
}

const widgetOptions: WithAndroidWidgetsParams = {
  fonts: [
    `${FONT_DIRECTORY}/700Bold/Manrope_700Bold.ttf`,
    `${FONT_DIRECTORY}/800ExtraBold/Manrope_800ExtraBold.ttf`,
  ],
  widgets: [
    {
      name: 'BandStatus',
      label: '@string/widget_bandstatus_label',
      description: widgets.launcher.bandStatusDescription,
      previewImage: './assets/widget-band-status.png',
      minWidth: '130dp',
      minHeight: '48dp',
      targetCellWidth: 2,
      targetCellHeight: 1,
      resizeMode: 'horizontal',
    },
    {
      name: 'Shortcuts',
      label: '@string/widget_shortcuts_label',
      description: widgets.launcher.shortcutsDescription,
      previewImage: './assets/widget-shortcuts.png',
      minWidth: '180dp',
      minHeight: '48dp',
      targetCellWidth: 3,
      targetCellHeight: 1,
      resizeMode: 'horizontal',
    },
  ],
};

export default function createAppConfig(): ExpoConfig {
  return {
    name: 'Smartband Notification',
    slug: 'smartband-notification',
    version,
    scheme: 'smartband',
    platforms: ['android'],
    icon: './assets/icon.png',
    userInterfaceStyle: 'automatic',
    android: {
      package: 'app.smartband.notification',
      versionCode: 2,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon-foreground.png',
        monochromeImage: './assets/adaptive-icon-monochrome.png',
        backgroundColor: '#0F3A2F',
      },
    },
    extra: {
      bugsnagApiKey: readBuildSetting(
        'BUGSNAG_API_KEY',
        z.hex().length(32),
        '32 hexadecimal digits',
      ),
      fullVersionUrl: readBuildSetting(
        'FULL_VERSION_URL',
        z.url({ protocol: /^https$/ }),
        'an https URL',
      ),
    },
    plugins: [
      // Manifest changes run in reverse order, so the first plugin has the last word.
      './plugins/with-permissions.ts',
      './plugins/with-components.ts',
      './plugins/with-resources.ts',
      './plugins/with-widget-strings.ts',
      // Any app could open the router's developer page, /_sitemap, with a deep link.
      ['expo-router', { sitemap: false }],
      ['expo-build-properties', { android: { minSdkVersion: 26 } }],
      ['expo-camera', { recordAudioAndroid: false, barcodeScannerEnabled: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/splash-icon.png',
          imageWidth: 160,
          backgroundColor: '#F2F5F2',
          dark: { image: './assets/splash-icon.png', backgroundColor: '#090E0C' },
        },
      ],
      ['react-native-android-widget', widgetOptions],
      [
        'react-native-notify-kit',
        { android: { foregroundService: { types: ['connectedDevice'] } } },
      ],
    ],
  };
}
