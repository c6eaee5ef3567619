import type { ReadableFile } from '../../../platform/files';
import type { BandModel } from '../../band-models';
import type { RecognizedFile } from '../../upload/upload-types';
import { UPLOAD_TYPES } from '../messages/upload-messages';
import type { WatchfaceHeader } from './file-header';

const MAX_ASPECT_RATIO_DEVIATION = 0.02;

/** A preview may be scaled down, as on Smart Band 8, but it keeps the shape of the screen. */
function fitsScreen({ previewWidth, previewHeight }: WatchfaceHeader, model: BandModel): boolean {
  const { widthPixels, heightPixels } = model.screen;
  const relativeAspectRatio = previewWidth / previewHeight / (widthPixels / heightPixels);
  return (
    previewWidth <= widthPixels &&
    previewHeight <= heightPixels &&
    Math.abs(relativeAspectRatio - 1) <= MAX_ASPECT_RATIO_DEVIATION
  );
}

function formatVersionCode(versionCode: number): string {
  return [versionCode >>> 16, (versionCode >>> 8) & 0xff, versionCode & 0xff].join('.');
}

/** The header has no model field and no checksum, and several models share a screen size. */
export function describeWatchface(
  file: ReadableFile,
  header: WatchfaceHeader,
  model: BandModel,
): RecognizedFile {
  const { watchfaceId, versionCode } = header;
  const version = versionCode === 0 ? null : formatVersionCode(versionCode);
  const typeCode = UPLOAD_TYPES.watchface;
  return {
    isRecognized: true,
    payload: { kind: 'watchface', file, typeCode, version, watchfaceId, versionCode },
    displayName: header.name ?? watchfaceId,
    modelCheck: fitsScreen(header, model) ? 'uncertain' : 'mismatch',
    targetModelId: null,
    integrityCheck: 'unverifiable',
    requiredFirmwareVersion: null,
  };
}
