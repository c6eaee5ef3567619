import type { ZodType } from 'zod';

export interface RecordFormat<Data> {
  /** Names the store on disk, so it never changes after a release. */
  name: string;
  schema: ZodType<Data>;
  /**
   * `migrations[n]` converts version n + 1 to version n + 2, so the current version is
   * `migrations.length + 1`. Append one for each change that a schema default cannot cover.
   */
  migrations?: readonly ((data: unknown) => unknown)[];
}

export interface CollectionDefinition<Data> extends RecordFormat<Data> {
  getId(record: Data): string;
}

export interface ValueDefinition<Data> extends RecordFormat<Data> {
  defaultValue: Data;
}
