import { z } from 'zod';

import { UPLOAD_KINDS } from '../../band/upload/upload-types';
import { REFUSAL_CODES } from './upload-checks';

const failureCodeSchema = z.enum([
  ...REFUSAL_CODES,
  // The band's own answers.
  'band-battery-low',
  'band-busy',
  'storage-full',
  'already-installed',
  'version-not-newer',
  'unsupported-file',
  'verification-failed',
  'refused',
  // Failures on the phone or the link.
  'unreadable',
  'disconnected',
  'transfer-failed',
  'interrupted',
  // Results of the version check after a firmware commit.
  'version-unchanged',
  'version-unconfirmed',
]);

export const uploadJobSchema = z.object({
  id: z.string(),
  /** The only band that the file may be uploaded to. */
  bandId: z.string(),
  fileUri: z.string(),
  fileName: z.string(),
  /** Null until the file is recognized. */
  kind: z.enum(UPLOAD_KINDS).nullable(),
  version: z.string().nullable(),
  sizeBytes: z.int().min(0),
  /** From 0 to 1, as of the last change of state. `UploadProgress` has the live value. */
  progress: z.number().min(0).max(1),
  /** `idle` is an inspected file whose upload has not started. */
  state: z.enum(['idle', 'validating', 'uploading', 'done', 'failed', 'cancelled']),
  errorCode: failureCodeSchema.nullable(),
  /** True from just before the irreversible write. */
  isCommitted: z.boolean(),
  /** The band's version before a firmware commit. */
  previousFirmwareVersion: z.string().nullable(),
});

export type UploadJob = z.infer<typeof uploadJobSchema>;
export type FailureCode = z.infer<typeof failureCodeSchema>;
