export interface ReadableFile {
  readonly uri: string;
  readonly name: string;
  readonly sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. Yields to the event loop. */
  readBytes(offset: number, length: number): Promise<Uint8Array>;
}

export interface TemporaryFileWriter {
  appendBytes(bytes: Uint8Array): void;
  finishWriting(): ReadableFile;
}

export interface TemporaryFiles {
  createTemporaryFile(name: string): TemporaryFileWriter;
}

export interface Files extends TemporaryFiles {
  /** Shows the system picker and resolves with a temporary copy, or null if the user cancels. */
  pickFile(): Promise<ReadableFile | null>;
  /** Deletes a temporary file or a picked file's copy, never the user's original. */
  deleteTemporaryFile(uri: string): void;
  shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
}
