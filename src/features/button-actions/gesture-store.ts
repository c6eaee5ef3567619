import { makeObservable, observable, observableRef, runInAction } from 'mobx';

import type { BandConnection } from '../../band/band-connection';
import { isSharedLink } from '../../band/band-record';
import { runDetached } from '../../platform/error-log';
import type { MediaKey } from '../../platform/media-control';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { ActionResult } from './action-result';
import type { ActionRunner } from './action-runner';
import type { BindingStore } from './binding-store';
import type { ButtonAction } from './button-action';
import type { Gesture } from './gesture';

const UNBOUND_MEDIA_KEYS: Partial<Record<Gesture, MediaKey>> = {
  musicNext: 'next',
  musicPrevious: 'previous',
  musicPlay: 'playPause',
};

interface ActionRun {
  action: ButtonAction;
  /** Null while the action runs. */
  result: ActionResult | null;
}

interface GestureStoreOptions {
  platform: Pick<PlatformAdapters, 'clock' | 'errorLog' | 'mediaControl'>;
  actionRunner: ActionRunner;
  bandConnection: BandConnection;
  bindingStore: BindingStore;
}

/** Routes each gesture to its action or to the phone's player, and keeps what happened last. */
export class GestureStore {
  lastGesture: { gesture: Gesture; receivedAtMs: number } | null = null;
  private readonly runs = observable.map<Gesture, ActionRun>([], { deep: false });

  constructor(private readonly options: GestureStoreOptions) {
    makeObservable(this, { lastGesture: observableRef });
  }

  /** Observable. A run of an action that has since been edited or removed does not count. */
  getLastRun(gesture: Gesture): ActionRun | null {
    const run = this.runs.get(gesture);
    return run && run.action === this.options.bindingStore.getActiveAction(gesture) ? run : null;
  }

  handleGesture(gesture: Gesture): void {
    const { platform, bindingStore } = this.options;
    runInAction(() => (this.lastGesture = { gesture, receivedAtMs: platform.clock.getNowMs() }));
    const action = bindingStore.getActiveAction(gesture);
    const mediaKey = UNBOUND_MEDIA_KEYS[gesture];
    if (action) runDetached(platform.errorLog, 'gesture', this.runAction(gesture, action));
    else if (mediaKey && this.controlsPlayer) platform.mediaControl.sendMediaKey(mediaKey);
  }

  handleVolumeKey(direction: 'up' | 'down'): void {
    if (this.controlsPlayer) this.options.platform.mediaControl.adjustVolume(direction);
  }

  /** On a shared link the official app passes each key to the player. */
  private get controlsPlayer(): boolean {
    const { band } = this.options.bandConnection;
    return band !== null && !isSharedLink(band);
  }

  private async runAction(gesture: Gesture, action: ButtonAction): Promise<void> {
    const pendingRun = { action, result: null };
    runInAction(() => this.runs.set(gesture, pendingRun));
    const result = await this.options.actionRunner.runAction(action);
    const isLatestRun = this.runs.get(gesture) === pendingRun;
    if (isLatestRun) runInAction(() => this.runs.set(gesture, { action, result }));
  }
}
