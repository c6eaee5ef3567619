import { action, makeObservable, observable, observableRef, runInAction } from 'mobx';

import { BAND_MODELS } from '../../band/band-models';
import type { Band } from '../../band/band-record';
import type { FileInspection } from '../../band/upload/upload-types';
import type { Files, ReadableFile, TemporaryFileWriter } from '../../platform/files';
import { inspectFile } from './inspect-file';
import { checkFile, findRefusal } from './upload-checks';

/** A picked file, its inspection, and the temporary files that belong to it. */
export class SelectedFile {
  inspection: FileInspection | null = null;
  /** False after the temporary files have been deleted. */
  isAvailable = true;
  private readonly temporaryUris: string[];

  constructor(
    private readonly files: Files,
    private readonly file: ReadableFile,
  ) {
    this.temporaryUris = [file.uri];
    makeObservable(this, {
      inspection: observableRef,
      isAvailable: observable,
      deleteTemporaryFiles: action,
    });
  }

  /** Keeps the files only if they pass their checks. Rejects if the phone's storage fails. */
  async inspectContent({
    modelId,
    firmwareVersion,
    hardwareVersion,
    sourceId,
  }: Band): Promise<void> {
    let isAccepted = false;
    try {
      const inspection = await inspectFile(this.file, {
        model: BAND_MODELS[modelId],
        firmwareVersion,
        hardwareVersion,
        sourceId,
        temporaryFiles: { createTemporaryFile: (name) => this.createTemporaryFile(name) },
      });
      isAccepted = findRefusal(checkFile(inspection)) === null;
      runInAction(() => (this.inspection = inspection));
    } finally {
      // A deletion during the inspection missed the files that were created after it.
      if (!isAccepted || !this.isAvailable) this.deleteTemporaryFiles();
    }
  }

  deleteTemporaryFiles(): void {
    this.isAvailable = false;
    for (const uri of this.temporaryUris.splice(0)) this.files.deleteTemporaryFile(uri);
  }

  private createTemporaryFile(name: string): TemporaryFileWriter {
    const writer = this.files.createTemporaryFile(name);
    return {
      appendBytes: (bytes) => writer.appendBytes(bytes),
      finishWriting: () => {
        const file = writer.finishWriting();
        this.temporaryUris.push(file.uri);
        return file;
      },
    };
  }
}
