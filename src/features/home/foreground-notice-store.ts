import { action, computedStruct, makeObservable, observableRef, reaction } from 'mobx';

import type { BandConnection } from '../../band/band-connection';
import type { Localization } from '../../i18n/localization';
import { runDetached } from '../../platform/error-log';
import type { ForegroundNotice } from '../../platform/foreground-service';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import type { PermissionsStore } from '../permissions/permissions-store';

type TaskNotice = Omit<ForegroundNotice, 'channelName'>;

interface ForegroundNoticeOptions {
  platform: Pick<PlatformAdapters, 'errorLog' | 'foregroundService'>;
  bandConnection: BandConnection;
  permissionsStore: PermissionsStore;
  localization: Localization;
}

/** Runs the foreground service while the app keeps a Bluetooth link, and words its notification. */
export class ForegroundNoticeStore {
  taskNotice: TaskNotice | null = null;

  constructor(private readonly options: ForegroundNoticeOptions) {
    makeObservable(this, {
      taskNotice: observableRef,
      notice: computedStruct,
      setTaskNotice: action,
    });
    reaction(
      () => this.notice,
      () => this.applyNotice(),
    );
  }

  /** Null when the service should not run. */
  get notice(): ForegroundNotice | null {
    const { bandConnection, permissionsStore, localization } = this.options;
    const { band, model, state } = bandConnection;
    const { t } = localization;
    if (!model || band?.mode !== 'direct' || band.isDisconnectedByUser) return null;
    if (!permissionsStore.isGranted('bluetooth')) return null;
    const channelName = t('band.service.channelName');
    if (this.taskNotice) return { channelName, ...this.taskNotice };
    const body = t(state === 'connected' ? 'band.service.connected' : 'band.service.waiting');
    return { channelName, title: model.displayName, body, progressPercent: null };
  }

  /** Shows a long task, such as an upload, in place of the connection state. */
  setTaskNotice(taskNotice: TaskNotice | null): void {
    this.taskNotice = taskNotice;
  }

  /** Android can refuse or stop the service, so each `reconcileState` applies the notice again. */
  applyNotice(): void {
    const { errorLog, foregroundService } = this.options.platform;
    const { notice } = this;
    const task = notice ? foregroundService.showNotice(notice) : foregroundService.stopService();
    runDetached(errorLog, 'foreground-service', task);
  }
}
