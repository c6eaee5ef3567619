import type * as DocumentPicker from 'expo-document-picker';
import type * as FileSystem from 'expo-file-system';
import type * as Sharing from 'expo-sharing';

import type { BackgroundRuntimeModule } from '../../../../modules/background-runtime';
import type { Files, ReadableFile, TemporaryFileWriter } from '../../files';
import type { SecureRandom } from '../../secure-random';

// A read blocks the JavaScript thread, so this bounds the time between two yields.
const READ_CHUNK_BYTES = 256 * 1024;
// Above every size limit in the app. A larger file is not copied, so that it is refused at once.
const MAX_COPY_BYTES = 256 * 1024 * 1024;

interface FilesDependencies {
  fileSystem: Pick<typeof FileSystem, 'Directory' | 'File' | 'FileMode' | 'Paths'>;
  documentPicker: Pick<typeof DocumentPicker, 'getDocumentAsync'>;
  sharing: Pick<typeof Sharing, 'shareAsync'>;
  runtimeModule: Pick<BackgroundRuntimeModule, 'yieldToEventLoop'>;
  secureRandom: Pick<SecureRandom, 'createUuid'>;
}

export class AndroidFiles implements Files {
  private readonly temporaryDirectory: FileSystem.Directory;

  constructor(private readonly dependencies: FilesDependencies) {
    const { Directory, Paths } = dependencies.fileSystem;
    this.temporaryDirectory = new Directory(Paths.cache, 'temporary-files');
    // A killed process can leave a backup, or a log that holds the band's key.
    if (this.temporaryDirectory.exists) this.temporaryDirectory.delete();
  }

  async pickFile(): Promise<ReadableFile | null> {
    const { documentPicker, fileSystem } = this.dependencies;
    // The picker's own copy runs on the main thread, where a large file freezes the app.
    const { assets } = await documentPicker.getDocumentAsync({ copyToCacheDirectory: false });
    const asset = assets?.[0];
    if (!asset) return null;
    const original = new fileSystem.File(asset.uri);
    if (original.size > MAX_COPY_BYTES) return this.createReadableFile(original, asset.name);
    const copy = this.reserveFile();
    try {
      await original.copy(copy);
    } catch (error) {
      this.deleteTemporaryFile(copy.uri);
      throw error;
    }
    return this.createReadableFile(copy, asset.name);
  }

  createTemporaryFile(name: string): TemporaryFileWriter {
    // `name` can come from a ZIP entry, so it is never part of the path.
    const file = this.reserveFile();
    file.create();
    return {
      appendBytes: (bytes) => file.write(bytes, { append: true }),
      finishWriting: () => this.createReadableFile(file, name),
    };
  }

  deleteTemporaryFile(uri: string): void {
    if (!uri.startsWith(this.temporaryDirectory.uri)) return;
    const file = new this.dependencies.fileSystem.File(uri);
    if (file.exists) file.delete();
  }

  // The receiving app reads the file after the share sheet closes, so it stays until a restart.
  async shareTextFile(textFile: { name: string; mimeType: string; text: string }): Promise<void> {
    const file = this.reserveFile(textFile.name);
    file.create({ overwrite: true });
    file.write(textFile.text);
    await this.dependencies.sharing.shareAsync(file.uri, { mimeType: textFile.mimeType });
  }

  private reserveFile(fileName = this.dependencies.secureRandom.createUuid()): FileSystem.File {
    this.temporaryDirectory.create({ idempotent: true });
    return new this.dependencies.fileSystem.File(this.temporaryDirectory, fileName);
  }

  private createReadableFile(file: FileSystem.File, name: string): ReadableFile {
    const sizeBytes = file.size;
    return {
      uri: file.uri,
      name,
      sizeBytes,
      readBytes: (offset, length) =>
        this.readRange(file, offset, Math.max(0, Math.min(length, sizeBytes - offset))),
    };
  }

  private async readRange(
    file: FileSystem.File,
    offset: number,
    length: number,
  ): Promise<Uint8Array> {
    const { fileSystem, runtimeModule } = this.dependencies;
    const bytes = new Uint8Array(length);
    const handle = file.open(fileSystem.FileMode.ReadOnly);
    try {
      handle.offset = offset;
      for (let position = 0; position < length; position += READ_CHUNK_BYTES) {
        bytes.set(handle.readBytes(Math.min(READ_CHUNK_BYTES, length - position)), position);
        await runtimeModule.yieldToEventLoop();
      }
    } finally {
      handle.close();
    }
    return bytes;
  }
}
