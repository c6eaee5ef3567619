import type { BandModel } from '../../band/band-models';
import { inspectHuamiFile } from '../../band/huami/inspect-huami-file';
import {
  type FileInspection,
  type FileInspector,
  MAX_FILE_BYTES,
} from '../../band/upload/upload-types';
import { inspectXiaomiFile } from '../../band/xiaomi/inspect-xiaomi-file';
import { inspectZeppOsFile } from '../../band/zepp-os/inspect-zepp-os-file';

const INSPECTORS: Record<BandModel['family'], FileInspector> = {
  huami: inspectHuamiFile,
  'zepp-os': inspectZeppOsFile,
  xiaomi: inspectXiaomiFile,
};

const TOO_LARGE: FileInspection = { isRecognized: false, cause: 'too-large' };

/** Inspects a file of any family. One for another family is always a `mismatch`. */
export const inspectFile: FileInspector = async (file, context) => {
  if (file.sizeBytes === 0) return { isRecognized: false, cause: 'empty' };
  if (file.sizeBytes > MAX_FILE_BYTES) return TOO_LARGE;
  const ownInspector = INSPECTORS[context.model.family];
  const inspection = await ownInspector(file, context);
  if (inspection.isRecognized) {
    // The payload may be an expanded ZIP entry.
    if (inspection.payload.file.sizeBytes > MAX_FILE_BYTES) return TOO_LARGE;
    if (inspection.modelCheck !== 'uncertain') return inspection;
  } else if (inspection.cause === 'expands-too-large') {
    return inspection;
  }

  // Families share signatures: UIHH starts both a Mi Band 6 watchface and Zepp OS firmware. Another
  // family's result therefore wins if it names a model, or if this family knows nothing of the file.
  const isUnknown = !inspection.isRecognized && inspection.cause === 'unknown-format';
  for (const inspector of Object.values(INSPECTORS)) {
    if (inspector === ownInspector) continue;
    const otherInspection = await inspector(file, context);
    if (otherInspection.isRecognized && (isUnknown || otherInspection.targetModelId !== null)) {
      return { ...otherInspection, modelCheck: 'mismatch', requiredFirmwareVersion: null };
    }
  }
  return inspection;
};
