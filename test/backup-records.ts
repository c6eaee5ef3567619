import type { AppHarness } from '../dev/app-harness';
import { BACKUP_REGISTRY } from '../src/features/backup/backup-registry';

/** The records that a backup covers, by store name and id. An unset value reads as its default. */
export function readBackedUpRecords({ services }: AppHarness) {
  return Object.fromEntries(
    BACKUP_REGISTRY.map(({ definition, defaultRecords }) => {
      const records = [...defaultRecords, ...services.database.openCollection(definition).getAll()];
      const entries = records.map((record) => [definition.getId(record), record]);
      return [definition.name, Object.fromEntries(entries)];
    }),
  );
}
