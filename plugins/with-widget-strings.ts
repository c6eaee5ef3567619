import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import {
  AndroidConfig,
  type ConfigPlugin,
  withDangerousMod,
  withStringsXml,
  XML,
} from 'expo/config-plugins';
import { z } from 'zod';

const DEFAULT_LANGUAGE_CODE = 'en';

/** Maps each string resource to its key under `widgets.launcher` in a language file. */
const MESSAGE_KEYS = {
  widget_bandstatus_label: 'bandStatusLabel',
  widget_bandstatus_description: 'bandStatusDescription',
  widget_shortcuts_label: 'shortcutsLabel',
  widget_shortcuts_description: 'shortcutsDescription',
} as const;

const messagesSchema = z.object({
  widgets: z.object({ launcher: z.record(z.enum(MESSAGE_KEYS), z.string().min(1)) }),
});

async function readStringResources(messagesPath: string) {
  const result = messagesSchema.safeParse(JSON.parse(await readFile(messagesPath, 'utf8')));
  if (!result.success) throw new Error(`${messagesPath}: ${z.prettifyError(result.error)}`);
  const { launcher } = result.data.widgets;
  return Object.entries(MESSAGE_KEYS).map(([name, key]) => ({ $: { name }, _: launcher[key] }));
}

/** Writes one widget_strings.xml under `resourceDirectory` for each language file. */
export async function writeWidgetStrings(localesDirectory: string, resourceDirectory: string) {
  const fileNames = await readdir(localesDirectory);
  for (const fileName of fileNames.filter((name) => name.endsWith('.json'))) {
    const languageCode = path.basename(fileName, '.json');
    const messagesPath = path.join(localesDirectory, fileName);
    const qualifier = languageCode === DEFAULT_LANGUAGE_CODE ? '' : `-${languageCode}`;
    await XML.writeXMLAsync({
      path: path.join(resourceDirectory, `values${qualifier}`, 'widget_strings.xml'),
      xml: { resources: { string: await readStringResources(messagesPath) } },
    });
  }
}

/** The widget library's plugin adds each description to strings.xml as untranslatable. */
const withoutLibraryStrings: ConfigPlugin = (appConfig) =>
  withStringsXml(appConfig, (config) => {
    for (const name of Object.keys(MESSAGE_KEYS)) {
      config.modResults = AndroidConfig.Strings.removeStringItem(name, config.modResults);
    }
    return config;
  });

/** Translates the launcher's widget list, which follows the phone's language, not the app's. */
const withWidgetStrings: ConfigPlugin = (appConfig) =>
  withDangerousMod(withoutLibraryStrings(appConfig), [
    'android',
    async (config) => {
      const { projectRoot, platformProjectRoot } = config.modRequest;
      await writeWidgetStrings(
        path.join(projectRoot, 'src/i18n/locales'),
        path.join(platformProjectRoot, 'app/src/main/res'),
      );
      return config;
    },
  ]);

export default withWidgetStrings;
