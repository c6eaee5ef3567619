import { cp } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

/** Maps each path under `res/` to its source in the project. */
const RESOURCE_SOURCES = {
  'drawable-xxxhdpi/notification_icon.png': 'assets/notification-icon.png',
  'raw/smartband_keep.xml': 'plugins/resources/keep.xml',
  'xml/data_extraction_rules.xml': 'plugins/resources/data-extraction-rules.xml',
  'xml/network_security_config.xml': 'plugins/resources/network-security-config.xml',
};

const withResourceFiles: ConfigPlugin = (appConfig) =>
  withDangerousMod(appConfig, [
    'android',
    async (config) => {
      const { projectRoot, platformProjectRoot } = config.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      for (const [resourcePath, sourcePath] of Object.entries(RESOURCE_SOURCES)) {
        await cp(path.join(projectRoot, sourcePath), path.join(resourceDirectory, resourcePath));
      }
      return config;
    },
  ]);

/** Copies the app's Android resources, and names those that the manifest refers to. */
const withResources: ConfigPlugin = (appConfig) =>
  withAndroidManifest(withResourceFiles(appConfig), (config) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
    application.$['android:networkSecurityConfig'] = '@xml/network_security_config';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return config;
  });

export default withResources;
