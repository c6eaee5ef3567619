import { compareStructural } from 'mobx';

import type { Localization } from '../../i18n/localization';
import type { Database } from '../../storage/database';
import { BUTTON_BINDINGS, type ButtonBinding } from '../button-actions/binding-store';
import type { Gesture } from '../button-actions/gesture';
import type { Backup, BackupContent } from './backup';
import type { BackupCategory } from './backup-registry';
import { isWebBinding } from './web-bindings';

export const CHANGE_TYPES = ['added', 'changed', 'removed'] as const;

export type ChangeType = (typeof CHANGE_TYPES)[number];

export interface RestoreChange {
  category: BackupCategory;
  type: ChangeType;
  label: string;
}

export interface RestorePlan {
  /** The new content of each store that differs from the phone's. */
  contents: BackupContent[];
  changes: RestoreChange[];
  /** Web actions on the phone that stay, because the backup was made without web actions. */
  keptWebBindings: ButtonBinding[];
  /** Web actions on the phone whose gesture has another action in such a backup. */
  replacedWebBindings: ButtonBinding[];
  /** Gestures whose web action is neither in the backup nor on the phone. */
  missingGestures: Gesture[];
}

export function planRestore(
  backup: Backup,
  database: Database,
  localization: Localization,
): RestorePlan {
  const webActionPlan = planWebActions(backup, database);
  const contents: BackupContent[] = [];
  let changes: RestoreChange[] = [];
  for (const { records, ...entry } of backup.contents) {
    const keptRecords = entry.definition === BUTTON_BINDINGS ? webActionPlan.keptWebBindings : [];
    const content = { ...entry, records: [...records, ...keptRecords] };
    const phoneRecords = database.openCollection(entry.definition).getAll();
    const storeChanges = listChanges(content, phoneRecords, localization);
    if (storeChanges.length > 0) contents.push(content);
    changes = changes.concat(storeChanges);
  }
  return { contents, changes, ...webActionPlan };
}

function planWebActions(backup: Backup, database: Database) {
  const webBindings = backup.includesWebActions
    ? []
    : database.openCollection(BUTTON_BINDINGS).getAll().filter(isWebBinding);
  const restoredGestures = backup.contents
    .filter(({ definition }) => definition === BUTTON_BINDINGS)
    .flatMap(({ definition, records }) => records.map((record) => definition.getId(record)));
  return {
    keptWebBindings: webBindings.filter(({ gesture }) => !restoredGestures.includes(gesture)),
    replacedWebBindings: webBindings.filter(({ gesture }) => restoredGestures.includes(gesture)),
    missingGestures: backup.omittedGestures.filter(
      (gesture) => !webBindings.some((binding) => binding.gesture === gesture),
    ),
  };
}

function listChanges(content: BackupContent, phoneRecords: unknown[], localization: Localization) {
  const { category, definition, defaultRecords } = content;
  const indexRecords = (records: unknown[]) => {
    const effectiveRecords = records.length > 0 ? records : defaultRecords;
    return new Map(effectiveRecords.map((record) => [definition.getId(record), record]));
  };
  const previousRecords = indexRecords(phoneRecords);
  const nextRecords = indexRecords(content.records);
  const getLabel = (record: unknown) => content.getLabel(localization, record);

  const changes: RestoreChange[] = [];
  for (const id of new Set([...nextRecords.keys(), ...previousRecords.keys()])) {
    const previous = previousRecords.get(id);
    const next = nextRecords.get(id);
    if (compareStructural(previous, next)) continue;
    if (previous && next && getLabel(previous) === getLabel(next)) {
      changes.push({ category, type: 'changed', label: getLabel(next) });
      continue;
    }
    // To the owner, another time in the same alarm slot is one alarm removed and one added.
    if (next) changes.push({ category, type: 'added', label: getLabel(next) });
    if (previous) changes.push({ category, type: 'removed', label: getLabel(previous) });
  }
  return changes;
}
