import { z } from 'zod';

import { encodeUtf8 } from '../../band/bytes';
import type { ReadableFile } from '../../platform/files';
import { getFormatVersion, type RecordEnvelope, unwrapRecord } from '../../storage/record-codec';
import type { CollectionDefinition } from '../../storage/record-definition';
import { storeContentsSchema, wrapStoreContents } from '../../storage/replacement-journal';
import { gestureSchema } from '../button-actions/gesture';
import type { Backup } from './backup';
import { BackupError } from './backup-error';
import { BACKUP_REGISTRY } from './backup-registry';

export const MAX_BACKUP_MEGABYTES = 20;

const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
const FORMAT_NAME = 'smartband-notification-backup';
const FORMAT_VERSION = 1;

/** Every version of the format has these two fields. */
const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

const fileSchema = headerSchema.extend({
  createdAt: z.iso.datetime({ offset: true }),
  includesWebActions: z.boolean(),
  omittedGestures: z.array(gestureSchema),
  stores: storeContentsSchema,
});

/** Throws a BackupError if the result is too large for `readBackupFile`. */
export function serializeBackup(backup: Backup): string {
  const file: z.infer<typeof fileSchema> = {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt: new Date(backup.createdAtMs).toISOString(),
    includesWebActions: backup.includesWebActions,
    omittedGestures: backup.omittedGestures,
    stores: wrapStoreContents(backup.contents),
  };
  const text = `${JSON.stringify(file, null, 2)}\n`;
  assertFileSize(encodeUtf8(text).length);
  return text;
}

/** Validates and migrates every record. Rejects with a BackupError if any part is unusable. */
export async function readBackupFile(file: ReadableFile): Promise<Backup> {
  assertFileSize(file.sizeBytes);
  const text = decodeText(await file.readBytes(0, file.sizeBytes));
  const { createdAt, includesWebActions, omittedGestures, stores } = parseFile(text);
  const contents = BACKUP_REGISTRY.flatMap((entry) => {
    const envelopes = stores[entry.definition.name];
    return envelopes ? [{ ...entry, records: parseRecords(entry.definition, envelopes) }] : [];
  });
  if (contents.length < Object.keys(stores).length) {
    throw new BackupError('newer-version', 'stores has a name that is not in BACKUP_REGISTRY');
  }
  return { createdAtMs: Date.parse(createdAt), includesWebActions, omittedGestures, contents };
}

function assertFileSize(sizeBytes: number): void {
  if (sizeBytes === 0) throw new BackupError('empty', 'sizeBytes must be positive');
  if (sizeBytes > MAX_BACKUP_BYTES) {
    const message = `sizeBytes must be at most ${MAX_BACKUP_BYTES}, received ${sizeBytes}`;
    throw new BackupError('too-large', message);
  }
}

/** TextDecoder also removes a byte-order mark. */
function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new BackupError('not-utf8', 'File is not valid UTF-8');
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError('damaged', 'File is not valid JSON');
  }
}

function parseFile(text: string): z.infer<typeof fileSchema> {
  if (!text.includes(FORMAT_NAME)) throw new BackupError('not-a-backup', 'File has no format name');
  const json = parseJson(text);
  const version = headerSchema.safeParse(json).data?.version;
  if (version !== undefined && version > FORMAT_VERSION) {
    const message = `version must be at most ${FORMAT_VERSION}, received ${version}`;
    throw new BackupError('newer-version', message);
  }
  const result = fileSchema.safeParse(json);
  if (!result.success) throw new BackupError('invalid-value', 'File does not match fileSchema');
  return result.data;
}

function parseRecords(definition: CollectionDefinition<unknown>, envelopes: RecordEnvelope[]) {
  const records = envelopes.map((envelope) => parseRecord(definition, envelope));
  if (new Set(records.map((record) => definition.getId(record))).size < records.length) {
    throw new BackupError('invalid-value', `Record ids are not unique: name=${definition.name}`);
  }
  return records;
}

function parseRecord(definition: CollectionDefinition<unknown>, envelope: RecordEnvelope): unknown {
  if (envelope.version > getFormatVersion(definition)) {
    throw new BackupError('newer-version', `Record version is unknown: name=${definition.name}`);
  }
  try {
    return unwrapRecord(definition, envelope);
  } catch {
    throw new BackupError('invalid-value', `Record is invalid: name=${definition.name}`);
  }
}
