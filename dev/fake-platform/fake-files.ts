import { concatBytes } from '@noble/hashes/utils.js';

import type { Files, ReadableFile, TemporaryFileWriter } from '../../src/platform/files';

export function createMemoryFile(name: string, bytes: Uint8Array): ReadableFile {
  return {
    uri: `memory:///${name}`,
    name,
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => bytes.slice(offset, offset + length),
  };
}

export class FakeFiles implements Files {
  /** What the picker returns. Null cancels it. */
  nextPickedFile: ReadableFile | null = null;
  readonly temporaryUris = new Set<string>();
  readonly sharedFiles: { name: string; mimeType: string; text: string }[] = [];

  async pickFile(): Promise<ReadableFile | null> {
    if (this.nextPickedFile) this.temporaryUris.add(this.nextPickedFile.uri);
    return this.nextPickedFile;
  }

  createTemporaryFile(name: string): TemporaryFileWriter {
    const chunks: Uint8Array[] = [];
    return {
      appendBytes: (bytes) => chunks.push(bytes.slice()),
      finishWriting: () => {
        const file = createMemoryFile(name, concatBytes(...chunks));
        this.temporaryUris.add(file.uri);
        return file;
      },
    };
  }

  deleteTemporaryFile(uri: string): void {
    this.temporaryUris.delete(uri);
  }

  async shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void> {
    this.sharedFiles.push(file);
  }
}
