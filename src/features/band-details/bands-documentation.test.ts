import { readFileSync } from 'node:fs';

import { BAND_MODELS, CAPABILITY_NAMES } from '../../band/band-models';
import { OFFICIAL_APPS } from '../../band/official-apps';
import messages from '../../i18n/locales/en.json';

const MODELS = Object.values(BAND_MODELS);
const LEVEL_LABELS = { supported: 'yes', experimental: 'exp.', unsupported: 'no' };

function parseCells(line: string) {
  return line
    .split('|')
    .slice(1, -1)
    .map((cell) => cell.trim());
}

/** The rows of every table in docs/bands.md that has `columnName`, as records by column name. */
function readTableRows(columnName: string) {
  const tables = readFileSync('docs/bands.md', 'utf8').match(/(^\|.*\r?\n)+/gm) ?? [];
  return tables.flatMap((table) => {
    const [header = [], , ...rows] = table.trim().split('\n').map(parseCells);
    if (!header.includes(columnName)) return [];
    return rows.map((cells) =>
      Object.fromEntries(header.map((name, index) => [name, cells[index]])),
    );
  });
}

test('the model table agrees with BAND_MODELS', () => {
  const expected = MODELS.map((model) => ({
    Model: model.displayName,
    Link: model.transport === 'gatt' ? 'BLE' : 'RFCOMM',
    'Official apps': model.officialAppIds
      .map((id) => OFFICIAL_APPS.find((app) => app.id === id)?.displayName)
      .join(', '),
    'Shared link': model.canShareLink ? 'yes' : 'no',
    'Text limit (bytes)': String(model.maxTextBytes),
  }));

  expect(readTableRows('Model')).toEqual(expected);
});

test.each(MODELS)('the capability column of $displayName agrees with BAND_MODELS', (model) => {
  const expected = CAPABILITY_NAMES.map((name) => ({
    Capability: messages.bandDetails.capability[name],
    [model.displayName]: LEVEL_LABELS[model.capabilities[name] ?? 'unsupported'],
  }));

  expect(readTableRows(model.displayName)).toMatchObject(expected);
});
