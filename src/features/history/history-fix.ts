export interface HistoryFix {
  /** Its texts are `history.fixes.<code>`. */
  code:
    | 'enableApp'
    | 'disableApp'
    | 'allowChat'
    | 'muteChat'
    | 'unmuteKeyword'
    | 'ignoreDnd'
    | 'removeInterval'
    | 'resumeAlerts'
    | 'allowSimilar';
  applyFix: () => void;
  undoFix: () => void;
}

interface UpdatableValue<Data> {
  get(): Data;
  update(changes: Partial<Data>): void;
}

/** Returns `resolved` if `value` already has `changes`. Undo restores only the changed fields. */
export function createUpdateFix<Data extends object>(
  code: HistoryFix['code'],
  value: UpdatableValue<Data>,
  changes: Partial<Data>,
): HistoryFix | 'resolved' {
  const previousFields: Partial<Data> = {};
  for (const name of Object.keys(changes) as (keyof Data)[]) {
    previousFields[name] = value.get()[name];
  }
  if (JSON.stringify(previousFields) === JSON.stringify(changes)) return 'resolved';
  return {
    code,
    applyFix: () => value.update(changes),
    undoFix: () => value.update(previousFields),
  };
}

export function combineFixes(fixes: readonly HistoryFix[]): HistoryFix | 'resolved' {
  const [firstFix] = fixes;
  if (!firstFix) return 'resolved';
  return {
    code: fixes.every((fix) => fix.code === firstFix.code) ? firstFix.code : 'allowSimilar',
    applyFix: () => fixes.forEach((fix) => fix.applyFix()),
    undoFix: () => fixes.forEach((fix) => fix.undoFix()),
  };
}
