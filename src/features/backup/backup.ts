import type { Database } from '../../storage/database';
import { BUTTON_BINDINGS } from '../button-actions/binding-store';
import type { Gesture } from '../button-actions/gesture';
import { BACKUP_REGISTRY, type RegistryEntry } from './backup-registry';
import { isWebBinding } from './web-bindings';

export interface BackupContent extends RegistryEntry {
  records: unknown[];
}

export interface Backup {
  createdAtMs: number;
  includesWebActions: boolean;
  /** The gestures whose web action was left out. */
  omittedGestures: Gesture[];
  /** Lacks a store that did not exist in the release that wrote the backup. */
  contents: BackupContent[];
}

export function createBackup(
  database: Database,
  options: Pick<Backup, 'createdAtMs' | 'includesWebActions'>,
): Backup {
  const bindings = database.openCollection(BUTTON_BINDINGS).getAll();
  const omittedBindings = options.includesWebActions ? [] : bindings.filter(isWebBinding);
  const contents = BACKUP_REGISTRY.map((entry) => ({
    ...entry,
    records:
      entry.definition === BUTTON_BINDINGS
        ? bindings.filter((binding) => !omittedBindings.includes(binding))
        : database.openCollection(entry.definition).getAll(),
  }));
  return { ...options, omittedGestures: omittedBindings.map(({ gesture }) => gesture), contents };
}
