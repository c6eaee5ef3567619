import type { z } from 'zod';

import { decodeUtf8 } from '../bytes';
import { FileFormatError } from './file-format-error';
import type { ZipArchive } from './zip-archive';

const MAX_JSON_BYTES = 1024 * 1024;

/** Resolves with null if the entry is missing, is not JSON or does not match `schema`. */
export async function findJsonEntry<Value>(
  archive: ZipArchive,
  entryName: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const entry = archive.findEntry(entryName);
  if (!entry) return null;
  const text = decodeUtf8(await archive.readEntry(entry, MAX_JSON_BYTES));
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

export async function readJsonEntry<Value>(
  archive: ZipArchive,
  entryName: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const value = await findJsonEntry(archive, entryName, schema);
  if (value !== null) return value;
  throw new FileFormatError('unknown-format', `Missing or invalid JSON: entryName=${entryName}`);
}
