import { action, computed, makeObservable, observableRef } from 'mobx';

import type { Localization } from '../../i18n/localization';
import type { PlatformAdapters } from '../../platform/platform-adapters';
import { toWallClockMs } from '../../scheduler/local-time';
import type { Database } from '../../storage/database';
import { ReplacementJournal } from '../../storage/replacement-journal';
import { BUTTON_BINDINGS } from '../button-actions/binding-store';
import { type Backup, createBackup } from './backup';
import { BackupError, type BackupErrorCode } from './backup-error';
import { readBackupFile, serializeBackup } from './backup-file';
import { BACKUP_REGISTRY, type BackupCategory } from './backup-registry';
import { planRestore, type RestorePlan } from './restore-plan';
import { isWebBinding } from './web-bindings';

const ISO_DATE_LENGTH = 'YYYY-MM-DD'.length;

type RestoreState =
  | { status: 'idle' | 'reading' | 'restored' }
  | { status: 'previewing'; backup: Backup }
  | { status: 'failed'; errorCode: BackupErrorCode | 'unreadable' | 'write-failed' };

interface BackupStoreOptions {
  platform: Pick<PlatformAdapters, 'clock' | 'errorLog' | 'files'>;
  database: Database;
  localization: Localization;
}

export class BackupStore {
  restoreState: RestoreState = { status: 'idle' };
  private readonly journal: ReplacementJournal;

  constructor(private readonly options: BackupStoreOptions) {
    const definitions = BACKUP_REGISTRY.map(({ definition }) => definition);
    this.journal = new ReplacementJournal(options.database, definitions);
    makeObservable<this, 'setRestoreState'>(this, {
      restoreState: observableRef,
      restorePlan: computed,
      setRestoreState: action,
    });
  }

  /** Follows the phone's records, so the preview stays true while it is open. */
  get restorePlan(): RestorePlan | null {
    const { restoreState } = this;
    if (restoreState.status !== 'previewing') return null;
    return planRestore(restoreState.backup, this.options.database, this.options.localization);
  }

  /** Observable. */
  get hasWebActions(): boolean {
    return this.options.database.openCollection(BUTTON_BINDINGS).getAll().some(isWebBinding);
  }

  /** Observable. */
  countRecords(category: BackupCategory): number {
    return BACKUP_REGISTRY.filter((entry) => entry.category === category).flatMap((entry) =>
      this.options.database.openCollection(entry.definition).getIds(),
    ).length;
  }

  /** Opens the share sheet, which does not report whether the owner saved the file. */
  async shareBackup(includesWebActions: boolean): Promise<'shared' | 'too-large' | 'failed'> {
    const { clock, errorLog, files } = this.options.platform;
    const createdAtMs = clock.getNowMs();
    const localTime = new Date(toWallClockMs(createdAtMs, clock)).toISOString();
    try {
      const backup = createBackup(this.options.database, { createdAtMs, includesWebActions });
      await files.shareTextFile({
        name: `smartband-backup-${localTime.slice(0, ISO_DATE_LENGTH)}.json`,
        mimeType: 'application/json',
        text: serializeBackup(backup),
      });
      return 'shared';
    } catch (error) {
      errorLog.logError('share-backup', error);
      return error instanceof BackupError ? 'too-large' : 'failed';
    }
  }

  /** Opens the file picker and changes no record. Never rejects: see `restoreState`. */
  async pickBackup(): Promise<void> {
    const readingState: RestoreState = { status: 'reading' };
    this.setRestoreState(readingState);
    const nextState = await this.readPickedFile().catch((error: unknown): RestoreState => {
      if (error instanceof BackupError) return { status: 'failed', errorCode: error.code };
      this.options.platform.errorLog.logError('read-backup', error);
      return { status: 'failed', errorCode: 'unreadable' };
    });
    const isCancelled = this.restoreState !== readingState;
    if (!isCancelled) this.setRestoreState(nextState);
  }

  confirmRestore(): void {
    const { restorePlan } = this;
    if (!restorePlan) return;
    this.setRestoreState({ status: 'restored' });
    this.runJournalWrite(() => this.journal.replaceStores(restorePlan.contents));
  }

  /** Completes a restore that a kill or a storage failure interrupted. */
  resumeRestore(): void {
    this.runJournalWrite(() => this.journal.replayJournal());
  }

  closeRestore(): void {
    this.setRestoreState({ status: 'idle' });
  }

  private async readPickedFile(): Promise<RestoreState> {
    const { files } = this.options.platform;
    const file = await files.pickFile();
    if (!file) return { status: 'idle' };
    try {
      return { status: 'previewing', backup: await readBackupFile(file) };
    } finally {
      files.deleteTemporaryFile(file.uri);
    }
  }

  private runJournalWrite(write: () => void): void {
    try {
      write();
    } catch (error) {
      this.options.platform.errorLog.logError('restore-backup', error);
      this.setRestoreState({ status: 'failed', errorCode: 'write-failed' });
    }
  }

  private setRestoreState(restoreState: RestoreState): void {
    this.restoreState = restoreState;
  }
}
