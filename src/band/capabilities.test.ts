import { resolveCapability } from './capabilities';

function buildBand(overrides) {
  return { mode: 'direct', authKeyRef: 'key', firmwareVersion: '1.0.6.16', ...overrides };
}

test.each([
  ['quickReply', { modelId: 'smart-band-7' }, { level: 'supported' }],
  ['quickReply', { modelId: 'smart-band-10' }, { level: 'experimental' }],
  ['quickReply', { modelId: 'mi-band-5' }, { level: 'unsupported', reason: 'model' }],
  ['alarms', { modelId: 'mi-band-5', mode: 'relay' }, { level: 'unsupported', reason: 'relay' }],
  [
    'alarms',
    { modelId: 'mi-band-6', authKeyRef: null },
    { level: 'unsupported', reason: 'keyRequired' },
  ],
  [
    'alarms',
    { modelId: 'mi-band-6', authKeyRef: null, firmwareVersion: '1.0.4.9' },
    { level: 'supported' },
  ],
])('resolveCapability of %s for %o is %o', (name, band, expected) => {
  expect(resolveCapability(buildBand(band), name)).toEqual(expected);
});

test.each([
  ['quickReply', 'supported'],
  ['callIcon', 'unsupported'],
])('with no band paired, %s is %s', (name, expected) => {
  expect(resolveCapability(null, name).level).toBe(expected);
});
