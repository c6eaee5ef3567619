import { z } from 'zod';

import type { ReadableFile } from '../../platform/files';
import { catchFormatError, FileFormatError } from '../upload/file-format-error';
import { readJsonEntry } from '../upload/read-json-entry';
import { TYPE_CODE_FIRMWARE } from '../upload/upload-channel';
import type { FileInspector, InspectionContext, RecognizedFile } from '../upload/upload-types';
import { isZipFile, openZipArchive, type ZipArchive } from '../upload/zip-archive';
import { isFirmwareContainer, openFirmwareContainer } from './files/firmware-container';
import { inspectFirmware } from './files/inspect-firmware';
import { inspectWatchface } from './files/inspect-watchface';
import { checkPlatforms, platformsSchema } from './files/platforms';

const TYPE_CODE_FIRMWARE_CONTAINER = 0xfd;

// A .zab bundle holds .zpk packages, and a package holds device.zip.
const MAX_NESTING_DEPTH = 2;

const packageSchema = z.object({ name: z.string(), platforms: platformsSchema });
const bundleManifestSchema = z.object({ zpks: z.tuple([packageSchema], packageSchema) });

interface ZipContext extends InspectionContext {
  nestingDepth: number;
}

export const inspectZeppOsFile: FileInspector = async (file, context) =>
  catchFormatError(
    (await isFirmwareContainer(file))
      ? inspectContainer(file, context)
      : inspectZip(file, { ...context, nestingDepth: 0 }),
  );

async function inspectContainer(
  file: ReadableFile,
  context: InspectionContext,
): Promise<RecognizedFile> {
  const archive = await openVerifiedArchive(await openFirmwareContainer(file));
  const upload = { file, typeCode: TYPE_CODE_FIRMWARE_CONTAINER };
  const firmware = await inspectFirmware(archive, upload, context);
  if (!firmware) throw new FileFormatError('unknown-format', 'UIHH holds no firmware image');
  return firmware;
}

async function inspectZip(file: ReadableFile, context: ZipContext): Promise<RecognizedFile> {
  const archive = await openVerifiedArchive(file);
  const firmware = await inspectFirmware(archive, { file, typeCode: TYPE_CODE_FIRMWARE }, context);
  if (firmware) return firmware;
  if (archive.findEntry('app.json')) return inspectWatchface(archive, file, context.model.id);
  if (archive.findEntry('manifest.json')) return inspectBundle(archive, context);
  return inspectNestedZip(archive, 'device.zip', context);
}

/** Inspects the package for the band's edition, or for its model, or else the first one. */
async function inspectBundle(archive: ZipArchive, context: ZipContext): Promise<RecognizedFile> {
  const { zpks: packages } = await readJsonEntry(archive, 'manifest.json', bundleManifestSchema);
  const checkPackage = ({ platforms }: z.infer<typeof packageSchema>) =>
    checkPlatforms(platforms, context.model.id);
  const editionPackage = packages.find(({ platforms }) =>
    platforms.some(({ deviceSource }) => deviceSource === context.sourceId),
  );
  const selectedPackage =
    editionPackage ??
    packages.find((candidate) => checkPackage(candidate).modelCheck === 'match') ??
    packages[0];
  const content = await inspectNestedZip(archive, selectedPackage.name, context);
  const { modelCheck, targetModelId } = checkPackage(selectedPackage);
  if (modelCheck !== 'match') return { ...content, modelCheck: 'mismatch', targetModelId };
  const isForOtherEdition = context.sourceId !== null && !editionPackage;
  if (isForOtherEdition && content.payload.kind === 'firmware') {
    return { ...content, modelCheck: 'mismatch', targetModelId: null };
  }
  // The manifest can identify the model of a watchface. Firmware must identify its own.
  const needsManifest = content.payload.kind === 'watchface' && content.modelCheck === 'uncertain';
  return needsManifest ? { ...content, modelCheck, targetModelId } : content;
}

async function inspectNestedZip(
  archive: ZipArchive,
  entryName: string,
  context: ZipContext,
): Promise<RecognizedFile> {
  const entry = archive.findEntry(entryName);
  const nestingDepth = context.nestingDepth + 1;
  if (!entry || nestingDepth > MAX_NESTING_DEPTH) {
    throw new FileFormatError(
      'unknown-format',
      `Nested ZIP is missing or too deep: nestingDepth=${nestingDepth}`,
    );
  }
  const file = await archive.extractEntry(entry, context.temporaryFiles);
  return inspectZip(file, { ...context, nestingDepth });
}

async function openVerifiedArchive(file: ReadableFile): Promise<ZipArchive> {
  if (!(await isZipFile(file))) throw new FileFormatError('unknown-format', 'No ZIP signature');
  const archive = await openZipArchive(file);
  await archive.verifyEntries();
  return archive;
}
