import { forEachChunk } from '../../band/upload/file-reader';
import { isZipFile, openZipArchive } from '../../band/upload/zip-archive';
import type { ZipEntry } from '../../band/upload/zip-directory';
import type { ReadableFile } from '../../platform/files';
import { LogKeyScanner } from './log-key-scanner';

const LOG_NAME_PATTERN = /(XiaomiFit\.(main|device)|Transfer\.device)\.log/i;

/** The current logs, then the rotated ones, which may hold the key of an earlier pairing. */
function groupLogEntries(entries: readonly ZipEntry[]): ZipEntry[][] {
  const logEntries = entries.filter(({ name }) => LOG_NAME_PATTERN.test(name));
  const isCurrent = ({ name }: ZipEntry) => /\.log$/i.test(name);
  return [logEntries.filter(isCurrent), logEntries.filter((entry) => !isCurrent(entry))];
}

/**
 * Streams a Mi Fitness log, or the ZIP that holds it, and resolves with the key in hex or with null.
 * `onProgress` receives the fraction read after each chunk, and can throw to stop the read.
 */
export async function readLogKey(
  file: ReadableFile,
  onProgress: (fraction: number) => void,
): Promise<string | null> {
  const archive = (await isZipFile(file)) ? await openZipArchive(file) : null;
  const entryGroups = groupLogEntries(archive?.entries ?? []);
  const totalByteCount = archive
    ? entryGroups.flat().reduce((sum, entry) => sum + entry.sizeBytes, 0)
    : file.sizeBytes;
  const scanner = new LogKeyScanner();
  let scannedByteCount = 0;
  const scanChunk = (chunk: Uint8Array) => {
    scanner.scanChunk(chunk);
    scannedByteCount += chunk.length;
    onProgress(scannedByteCount / totalByteCount);
  };

  if (!archive) {
    await forEachChunk(file, scanChunk);
    scanner.finishFile();
    return scanner.authKeyHex;
  }
  for (const entries of entryGroups) {
    for (const entry of entries) {
      await archive.streamEntry(entry, scanChunk);
      scanner.finishFile();
    }
    if (scanner.authKeyHex !== null) break;
  }
  return scanner.authKeyHex;
}
