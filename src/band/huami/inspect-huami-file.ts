import type { ReadableFile } from '../../platform/files';
import { BAND_MODELS, type BandModel } from '../band-models';
import { compareFirmwareVersions } from '../firmware-version';
import { computeFileCrc16 } from '../upload/checksums';
import { catchFormatError, FileFormatError } from '../upload/file-format-error';
import type { FileInspector, InspectionContext, RecognizedFile } from '../upload/upload-types';
import { detectFileType, type FileType } from './file-signatures';
import { findKnownFile, type KnownFile } from './known-files';
import { type ImageSize, readImageSizes } from './watchface-images';

// The oldest upload procedure has a 24-bit size field.
const MAX_FILE_BYTES = 0xffffff;

// A Mi Band 2 below this version must install it before any later one.
const MI_BAND_2_INTERMEDIATE_FIRMWARE = '1.0.0.53';

const HUAMI_MODELS = Object.values(BAND_MODELS).filter((model) => model.family === 'huami');

type ModelResult = Pick<RecognizedFile, 'modelCheck' | 'targetModelId'>;

interface Candidate {
  model: BandModel;
  fileType: FileType;
}

export const inspectHuamiFile: FileInspector = (file, context) =>
  catchFormatError(recognizeFile(file, context));

async function recognizeFile(
  file: ReadableFile,
  context: InspectionContext,
): Promise<RecognizedFile> {
  const candidates = await listCandidates(file);
  const candidate = candidates.find(({ model }) => model.id === context.model.id) ?? candidates[0];
  if (!candidate) throw new FileFormatError('unknown-format', 'File has no Huami signature');
  if (file.sizeBytes > MAX_FILE_BYTES) {
    throw new FileFormatError('too-large', `File is too large: sizeBytes=${file.sizeBytes}`);
  }

  const { kind, typeCode } = candidate.fileType;
  const models = candidates.map(({ model }) => model);
  const crcMatch = findKnownFile(kind, await computeFileCrc16(file));
  const knownFile = models.some((model) => model.id === crcMatch?.modelId) ? crcMatch : null;
  const version = candidate.fileType.version ?? knownFile?.version ?? null;
  const modelResult =
    kind === 'watchface'
      ? checkWatchfaceModel(await readImageSizes(file), models, context.model)
      : checkModel(knownFile, models, context);
  return {
    isRecognized: true,
    payload: { kind, file, typeCode, version, watchfaceId: null, versionCode: 0 },
    displayName: null,
    ...modelResult,
    integrityCheck: knownFile ? 'verified' : 'unverifiable',
    requiredFirmwareVersion: findRequiredFirmware(knownFile, context),
  };
}

/** The models whose signatures the file has. */
async function listCandidates(file: ReadableFile): Promise<Candidate[]> {
  const candidates: Candidate[] = [];
  for (const model of HUAMI_MODELS) {
    const fileType = await detectFileType(file, model.id);
    if (fileType) candidates.push({ model, fileType });
  }
  return candidates;
}

function checkModel(
  knownFile: KnownFile | null,
  candidateModels: readonly BandModel[],
  { model, hardwareVersion }: InspectionContext,
): ModelResult {
  if (!knownFile) return checkCandidateModels(candidateModels, model);
  const { modelId: targetModelId, matchHardware } = knownFile;
  if (targetModelId !== model.id) return { modelCheck: 'mismatch', targetModelId };
  if (!matchHardware) return { modelCheck: 'match', targetModelId };
  if (hardwareVersion === null) return { modelCheck: 'uncertain', targetModelId };
  return matchHardware(hardwareVersion)
    ? { modelCheck: 'match', targetModelId }
    : { modelCheck: 'mismatch', targetModelId: null };
}

function checkCandidateModels(
  candidateModels: readonly BandModel[],
  connectedModel: BandModel,
): ModelResult {
  const targetModelId = candidateModels.length === 1 ? (candidateModels[0]?.id ?? null) : null;
  const isCandidate = candidateModels.some((model) => model.id === connectedModel.id);
  if (!isCandidate) return { modelCheck: 'mismatch', targetModelId };
  return { modelCheck: targetModelId ? 'match' : 'uncertain', targetModelId };
}

/** Amazfit watches use the same formats, so only a full-screen image identifies a model. */
function checkWatchfaceModel(
  imageSizes: readonly ImageSize[],
  candidateModels: readonly BandModel[],
  connectedModel: BandModel,
): ModelResult {
  const compatibleModels = candidateModels.filter(({ screen }) =>
    imageSizes.every((imageSize) => isWithinSize(imageSize, screen)),
  );
  const targetModel = compatibleModels.find(({ screen }) =>
    imageSizes.some((imageSize) => isWithinSize(screen, imageSize)),
  );
  const targetModelId = targetModel?.id ?? null;
  if (targetModelId === connectedModel.id) return { modelCheck: 'match', targetModelId };
  return compatibleModels.some((model) => model.id === connectedModel.id)
    ? { modelCheck: 'uncertain', targetModelId: null }
    : { modelCheck: 'mismatch', targetModelId };
}

function isWithinSize(size: ImageSize, maxSize: ImageSize): boolean {
  return size.widthPixels <= maxSize.widthPixels && size.heightPixels <= maxSize.heightPixels;
}

function findRequiredFirmware(
  knownFile: KnownFile | null,
  { model, firmwareVersion }: InspectionContext,
): string | null {
  if (model.id !== 'mi-band-2' || knownFile?.modelId !== model.id) return null;
  const requiredVersion = MI_BAND_2_INTERMEDIATE_FIRMWARE;
  const isFileNewer = compareFirmwareVersions(knownFile.version, requiredVersion) > 0;
  const mayBandBeOlder =
    firmwareVersion === null || compareFirmwareVersions(firmwareVersion, requiredVersion) < 0;
  return isFileNewer && mayBandBeOlder ? requiredVersion : null;
}
