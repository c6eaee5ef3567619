import { Mutex } from 'async-mutex';

import type { CancelTimer, Clock } from '../../../platform/clock';
import type { Emitter } from '../../../platform/emitter';
import type { BandEvent } from '../../band-event';
import {
  FIND_BAND_START_REQUEST,
  FIND_BAND_STOP_REQUEST,
  FIND_CAPABILITIES_REQUEST,
  FIND_CODEC,
  FIND_PHONE_START_RESPONSE,
  FIND_PHONE_STOP_REQUEST,
  type FindMessage,
} from '../codecs/find-codec';
import type { ServiceChannel } from '../service-channel';

// Below this version, the band plays its pattern once per request.
const FIRST_CONTINUOUS_VERSION = 2;
const PATTERN_DURATION_MS = 10_000;

export class FindService {
  private readonly mutex = new Mutex();
  private cancelRepeatTimer: CancelTimer | null = null;

  constructor(
    private readonly channel: ServiceChannel,
    private readonly clock: Pick<Clock, 'startTimer'>,
    private readonly events: Emitter<BandEvent>,
  ) {
    channel.subscribe(FIND_CODEC, (message) => this.handleMessage(message));
  }

  startFindBand(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { version } = await this.channel.sendRequest(
        FIND_CODEC,
        FIND_CAPABILITIES_REQUEST,
        'capabilities',
      );
      await this.requestSignal({ shouldRepeat: version < FIRST_CONTINUOUS_VERSION });
    });
  }

  stopFindBand(): Promise<void> {
    return this.mutex.runExclusive(() => {
      this.cancelRepeat();
      return this.channel.sendMessage(FIND_CODEC, FIND_BAND_STOP_REQUEST);
    });
  }

  stopFindPhone(): Promise<void> {
    return this.channel.sendMessage(FIND_CODEC, FIND_PHONE_STOP_REQUEST);
  }

  cancelRepeat(): void {
    this.cancelRepeatTimer?.();
    this.cancelRepeatTimer = null;
  }

  private async requestSignal({ shouldRepeat }: { shouldRepeat: boolean }): Promise<void> {
    this.cancelRepeat();
    // The timer starts first, so that a stop during the request cancels it.
    if (shouldRepeat) {
      this.cancelRepeatTimer = this.clock.startTimer(PATTERN_DURATION_MS, () =>
        this.repeatSignal(),
      );
    }
    try {
      await this.channel.sendRequest(FIND_CODEC, FIND_BAND_START_REQUEST, 'find-band-ack');
    } catch (error) {
      this.cancelRepeat();
      throw error;
    }
  }

  private repeatSignal(): void {
    this.requestSignal({ shouldRepeat: true }).catch((error: unknown) => {
      this.channel.logFailure('find-band', error);
      this.events.emit({ type: 'findBandStopped' });
    });
  }

  private handleMessage(message: FindMessage): void {
    switch (message.type) {
      case 'find-band-stop':
        this.cancelRepeat();
        this.events.emit({ type: 'findBandStopped' });
        break;
      // The phone has no vibration-only mode, so it does not wait for `find-phone-mode`.
      case 'find-phone-start':
        this.channel.sendResponse(FIND_CODEC, FIND_PHONE_START_RESPONSE);
        this.events.emit({ type: 'findPhone', isActive: true });
        break;
      case 'find-phone-stop':
        this.events.emit({ type: 'findPhone', isActive: false });
        break;
    }
  }
}
