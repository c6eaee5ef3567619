import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeWidgetStrings } from '../../plugins/with-widget-strings';
import { widgets } from '../../src/i18n/locales/en.json';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'widget-strings-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

async function generateFrenchResources(overrides) {
  const messages = { widgets: { launcher: { ...widgets.launcher, ...overrides } } };
  mkdirSync(`${directory}/locales`);
  writeFileSync(`${directory}/locales/fr.json`, JSON.stringify(messages));
  await writeWidgetStrings(`${directory}/locales`, `${directory}/res`);
  return readFileSync(`${directory}/res/values-fr/widget_strings.xml`, 'utf8');
}

test('a language file becomes string resources for that language', async () => {
  const resources = await generateFrenchResources({ bandStatusLabel: 'État du bracelet' });

  expect(resources).toContain('<string name="widget_bandstatus_label">État du bracelet</string>');
});

test('an apostrophe and an ampersand are escaped for the resource compiler', async () => {
  const resources = await generateFrenchResources({ shortcutsLabel: "L'heure & la sieste" });

  expect(resources).toContain(String.raw`L\'heure &amp; la sieste`);
});

test('a missing translation fails with the name of its key', async () => {
  const generation = generateFrenchResources({ shortcutsLabel: undefined });

  await expect(generation).rejects.toThrow('launcher.shortcutsLabel');
});
