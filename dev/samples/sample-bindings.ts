import { AxiosError } from 'axios';

import type { MusicKey } from '../../src/band/band-event';
import type { ActionOfType, ButtonAction } from '../../src/features/button-actions/button-action';
import type { Gesture } from '../../src/features/button-actions/gesture';
import type { NowPlaying } from '../../src/platform/media-control';
import type { AppHarness } from '../app-harness';

const PRESS_INTERVAL_MS = 250;

export const SAMPLE_TRACK: NowPlaying = {
  track: 'Harbour Lights',
  artist: 'The Night Ferry',
  album: 'Crossings',
  isPlaying: true,
  positionSeconds: 42,
  durationSeconds: 215,
};

export function buildHttpAction(fields: Partial<ActionOfType<'http'>> = {}): ActionOfType<'http'> {
  return {
    type: 'http',
    name: 'Garage door',
    url: 'http://garage.example/door/open',
    method: 'GET',
    headers: '',
    body: '',
    bodyFormat: 'json',
    ...fields,
  };
}

export function bindAction(harness: AppHarness, gesture: Gesture, action: ButtonAction): void {
  harness.services.bindingStore.saveBinding({ gesture, action, isEnabled: true });
}

/** Answers each web request in memory: with a status, with a network error, or never. */
export function stubHttpAdapter(harness: AppHarness, response: number | 'error' | 'pending'): void {
  harness.platform.httpAdapter = (config) =>
    new Promise((resolve, reject) => {
      if (response === 'error') reject(new AxiosError('Network error', AxiosError.ERR_NETWORK));
      else if (response !== 'pending') {
        resolve({ status: response, statusText: '', headers: {}, data: '', config });
      }
    });
}

/** Also replaces the HTTP adapter, so that the sample URLs are never requested. */
export function addSampleBindings(harness: AppHarness): void {
  stubHttpAdapter(harness, 200);
  bindAction(harness, 'musicNext', buildHttpAction());
  bindAction(harness, 'musicPrevious', { type: 'voiceAssistant' });
  bindAction(harness, 'doublePress', { type: 'findPhone' });
  bindAction(harness, 'triplePress', { type: 'selfie', facing: 'front', delaySeconds: 3 });
}

/** Presses a key of the simulated band, and advances the clock after each press. */
export async function pressBandKey(
  harness: AppHarness,
  key: MusicKey | 'button',
  pressCount = 1,
): Promise<void> {
  for (let pressIndex = 0; pressIndex < pressCount; pressIndex += 1) {
    harness.band.performInput(
      key === 'button' ? { type: 'pressButton' } : { type: 'pressMusicKey', key },
    );
    await harness.advanceClock(PRESS_INTERVAL_MS);
  }
}
