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
  /** What the picker returns. Null cancels it, and undefined leaves it to `getDefaultFile`. */
  nextPickedFile: ReadableFile | null | undefined = undefined;
  getDefaultFile: () => ReadableFile | null = () => null;
  readonly temporaryUris = new Set<string>();
  readonly sharedFiles: { name: string; mimeType: string; text: string }[] = [];
  private createdFileCount = 0;

  async pickFile(): Promise<ReadableFile | null> {
    const file = this.nextPickedFile === undefined ? this.getDefaultFile() : this.nextPickedFile;
    return file && this.createTemporaryCopy(file);
  }

  createTemporaryFile(name: string): TemporaryFileWriter {
    const chunks: Uint8Array[] = [];
    return {
      appendBytes: (bytes) => chunks.push(bytes.slice()),
      finishWriting: () => this.createTemporaryCopy(createMemoryFile(name, concatBytes(...chunks))),
    };
  }

  deleteTemporaryFile(uri: string): void {
    this.temporaryUris.delete(uri);
  }

  async shareTextFile(file: { name: string; mimeType: string; text: string }): Promise<void> {
    this.sharedFiles.push(file);
  }

  /** As on a phone, each copy has its own URI and cannot be read after its deletion. */
  private createTemporaryCopy(file: ReadableFile): ReadableFile {
    this.createdFileCount += 1;
    const uri = `memory:///temporary/${this.createdFileCount}`;
    this.temporaryUris.add(uri);
    const readBytes = async (offset: number, length: number) => {
      if (!this.temporaryUris.has(uri)) throw new Error(`File was deleted: uri=${uri}`);
      return file.readBytes(offset, length);
    };
    return { uri, name: file.name, sizeBytes: file.sizeBytes, readBytes };
  }
}
