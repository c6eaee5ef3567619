import { z } from 'zod';

import type { RecordFormat } from './record-definition';

export const recordEnvelopeSchema = z.object({ version: z.int().min(1), data: z.unknown() });

export type RecordEnvelope = z.infer<typeof recordEnvelopeSchema>;

export function getFormatVersion(format: RecordFormat<unknown>): number {
  return (format.migrations?.length ?? 0) + 1;
}

export function wrapRecord<Data>(format: RecordFormat<Data>, data: Data): RecordEnvelope {
  return { version: getFormatVersion(format), data };
}

/** Migrates and validates a record. Throws if it is invalid or comes from a later release. */
export function unwrapRecord<Data>(format: RecordFormat<Data>, envelope: unknown): Data {
  const { version, data } = recordEnvelopeSchema.parse(envelope);
  const currentVersion = getFormatVersion(format);
  if (version > currentVersion) {
    throw new RangeError(
      `Record version must be at most ${currentVersion}, received ${version}: name=${format.name}`,
    );
  }
  const pendingMigrations = format.migrations?.slice(version - 1) ?? [];
  return format.schema.parse(pendingMigrations.reduce((value, migrate) => migrate(value), data));
}
