import type { BandModelId } from '../../src/band/band-models';

export const SIMULATED_AUTH_KEY_HEX = '0123456789abcdef0123456789abcdef';

/** The advertised name and the factory firmware version of each simulated model. */
export const SIMULATED_MODELS: Record<BandModelId, { name: string; firmwareVersion: string }> = {
  'mi-band-2': { name: 'MI Band 2', firmwareVersion: '1.0.1.69' },
  'mi-band-hrx': { name: 'Mi Band HRX', firmwareVersion: '1.0.1.69' },
  'mi-band-3': { name: 'Mi Band 3', firmwareVersion: '2.4.0.20' },
  'mi-band-4': { name: 'Mi Smart Band 4', firmwareVersion: '1.0.7.14' },
  'mi-band-5': { name: 'Mi Smart Band 5', firmwareVersion: '1.0.1.32' },
  'mi-band-6': { name: 'Mi Smart Band 6', firmwareVersion: '1.0.6.10' },
  'smart-band-7': { name: 'Xiaomi Smart Band 7 410C', firmwareVersion: '2.0.0.2' },
  'amazfit-band-7': { name: 'Amazfit Band 7', firmwareVersion: '2.0.0.2' },
  'smart-band-8': { name: 'Xiaomi Smart Band 8 410C', firmwareVersion: '2.3.14' },
  'smart-band-8-active': { name: 'Xiaomi Smart Band 8 Active 410C', firmwareVersion: '1.2.38' },
  'smart-band-9': { name: 'Xiaomi Smart Band 9 410C', firmwareVersion: '2.3.97' },
  'smart-band-9-active': { name: 'Xiaomi Smart Band 9 Active 410C', firmwareVersion: '2.3.151' },
  'smart-band-10': { name: 'Xiaomi Smart Band 10 410C', firmwareVersion: '3.2.7' },
  'smart-band-11': { name: 'Xiaomi Smart Band 11 410C', firmwareVersion: '4.1.12' },
  'smart-band-11-active': { name: 'Xiaomi Smart Band 11 Active 410C', firmwareVersion: '3.0.21' },
};
