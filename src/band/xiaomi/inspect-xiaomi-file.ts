import type { ReadableFile } from '../../platform/files';
import { catchFormatError, FileFormatError } from '../upload/file-format-error';
import {
  type FileInspector,
  type InspectionContext,
  MAX_FILE_BYTES,
  type RecognizedFile,
} from '../upload/upload-types';
import { isZipFile, openZipArchive } from '../upload/zip-archive';
import { readFileHeader } from './files/file-header';
import {
  inspectFirmwareImage,
  inspectFirmwarePackage,
  SYSTEM_IMAGE_NAME,
} from './files/firmware-file';
import { describeWatchface } from './files/watchface-file';

const REFUSED_ENTRY_NAMES = [
  // An app package.
  'manifest.json',
  // An incremental update. It fits one base version, and no known field says which.
  'vela_ap.patch',
];

export const inspectXiaomiFile: FileInspector = async (file, context) => {
  if (file.sizeBytes > MAX_FILE_BYTES) return { isRecognized: false, cause: 'too-large' };
  return catchFormatError(recognizeFile(file, context));
};

async function recognizeFile(
  file: ReadableFile,
  context: InspectionContext,
): Promise<RecognizedFile> {
  if (await isZipFile(file)) return recognizeArchive(file, context);
  const header = await readFileHeader(file);
  if (!header) throw new FileFormatError('unknown-format', 'File has no Xiaomi signature');
  return header.kind === 'watchface'
    ? describeWatchface(file, header, context.model)
    : inspectFirmwareImage(file, header.version, context.model);
}

async function recognizeArchive(
  file: ReadableFile,
  { model, temporaryFiles }: InspectionContext,
): Promise<RecognizedFile> {
  const archive = await openZipArchive(file);
  const refusedName = REFUSED_ENTRY_NAMES.find((name) => archive.findEntry(name));
  if (refusedName) throw new FileFormatError('unknown-format', `Archive contains ${refusedName}`);
  if (archive.findEntry(SYSTEM_IMAGE_NAME)) return inspectFirmwarePackage(file, archive, model);

  const entry = archive.entries.find(({ name }) => name.toLowerCase().endsWith('.bin'));
  const watchfaceFile = entry && (await archive.extractEntry(entry, temporaryFiles));
  const header = watchfaceFile && (await readFileHeader(watchfaceFile));
  if (!watchfaceFile || header?.kind !== 'watchface') {
    throw new FileFormatError('unknown-format', 'Archive contains no firmware and no watchface');
  }
  return { ...describeWatchface(watchfaceFile, header, model), integrityCheck: 'verified' };
}
