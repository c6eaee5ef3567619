import { z } from 'zod';

import type { ReadableFile } from '../../../platform/files';
import type { BandModelId } from '../../band-models';
import { truncateToLength } from '../../text-truncation';
import { readJsonEntry } from '../../upload/read-json-entry';
import type { RecognizedFile } from '../../upload/upload-types';
import type { ZipArchive } from '../../upload/zip-archive';
import { checkPlatforms, platformsSchema } from './platforms';

const TYPE_CODE_WATCHFACE = 0x08;
const MAX_LABEL_LENGTH = 64;

// A watchface installs without its name or version, so an unusable one becomes null.
const labelSchema = z
  .string()
  .trim()
  .min(1)
  .transform((text) => truncateToLength(text, MAX_LABEL_LENGTH))
  .nullable()
  .catch(null);

const appManifestSchema = z.object({
  app: z.object({
    appType: z.literal('watchface'),
    appId: z.coerce.number().pipe(z.uint32()),
    appName: labelSchema,
    version: z.object({ name: labelSchema }).optional(),
  }),
  platforms: platformsSchema,
});

/** `archive` is the content of `file`. The caller has verified its entries. */
export async function inspectWatchface(
  archive: ZipArchive,
  file: ReadableFile,
  modelId: BandModelId,
): Promise<RecognizedFile> {
  const { app, platforms } = await readJsonEntry(archive, 'app.json', appManifestSchema);
  return {
    isRecognized: true,
    payload: {
      kind: 'watchface',
      file,
      typeCode: TYPE_CODE_WATCHFACE,
      version: app.version?.name ?? null,
      watchfaceId: String(app.appId),
      versionCode: 0,
    },
    displayName: app.appName,
    ...checkPlatforms(platforms, modelId),
    integrityCheck: 'verified',
    requiredFirmwareVersion: null,
  };
}
