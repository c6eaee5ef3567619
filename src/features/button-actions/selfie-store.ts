import { makeAutoObservable } from 'mobx';

import type { CameraHandle } from '../../platform/camera';
import type { CancelTimer } from '../../platform/clock';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { SECOND_MS } from '../../scheduler/durations';
import type { ActionOfType } from './button-action';

/** Covers a cold start of the Activity and the camera. */
const REQUEST_LIFETIME_MS = 15 * SECOND_MS;
const DEFAULT_DELAY_SECONDS = 3;

type SelfieAction = ActionOfType<'selfie'>;

/** The camera screen's countdown. Only an action or the shutter starts it, never the route. */
export class SelfieStore {
  facing: SelfieAction['facing'] = 'front';
  delaySeconds = DEFAULT_DELAY_SECONDS;
  remainingSeconds = 0;
  status: 'idle' | 'counting' | 'saving' | 'saved' | 'failed' = 'idle';
  photoUri: string | null = null;
  private camera: CameraHandle | null = null;
  private requestExpiresAtMs = 0;
  private cancelTimer: CancelTimer | null = null;

  constructor(
    private readonly platform: Pick<PlatformAdapters, 'activityLauncher' | 'clock' | 'errorLog'>,
  ) {
    makeAutoObservable<this, 'platform' | 'camera' | 'cancelTimer'>(this, {
      platform: false,
      camera: false,
      cancelTimer: false,
    });
  }

  /** Opens the camera screen if necessary, and starts the countdown once the camera is ready. */
  requestPhoto({ facing, delaySeconds }: SelfieAction): void {
    const { activityLauncher, clock } = this.platform;
    this.delaySeconds = delaySeconds;
    if (this.camera) {
      this.startCountdown();
    } else {
      this.facing = facing;
      this.requestExpiresAtMs = clock.getNowMs() + REQUEST_LIFETIME_MS;
    }
    if (!this.camera || !activityLauncher.isAppInForeground()) {
      activityLauncher.openRoute('/selfie');
    }
  }

  attachCamera(camera: CameraHandle): void {
    this.camera = camera;
    if (this.platform.clock.getNowMs() < this.requestExpiresAtMs) this.startCountdown();
    this.requestExpiresAtMs = 0;
  }

  detachCamera(): void {
    this.cancelCountdown();
    this.camera = null;
    this.photoUri = null;
  }

  toggleFacing(): void {
    this.facing = this.facing === 'front' ? 'back' : 'front';
  }

  startCountdown(): void {
    if (this.status === 'counting' || this.status === 'saving') return;
    this.status = 'counting';
    this.advanceCountdown(this.delaySeconds);
  }

  cancelCountdown(): void {
    this.cancelTimer?.();
    this.status = 'idle';
  }

  private advanceCountdown(remainingSeconds: number): void {
    const { activityLauncher, clock } = this.platform;
    this.remainingSeconds = remainingSeconds;
    if (remainingSeconds > 0) {
      this.cancelTimer = clock.startTimer(SECOND_MS, () =>
        this.advanceCountdown(remainingSeconds - 1),
      );
    } else if (this.camera && activityLauncher.isAppInForeground()) {
      void this.capturePhoto(this.camera);
    } else {
      this.status = 'idle';
    }
  }

  private async capturePhoto(camera: CameraHandle): Promise<void> {
    this.status = 'saving';
    const photoUri = await camera.capturePhoto().catch((error: unknown) => {
      this.platform.errorLog.logError('capture-photo', error);
      return null;
    });
    if (this.camera) this.finishCapture(photoUri);
  }

  private finishCapture(photoUri: string | null): void {
    this.photoUri = photoUri;
    this.status = photoUri === null ? 'failed' : 'saved';
  }
}
