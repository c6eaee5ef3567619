/**
 * Passes each History entry that reaches storage to `onEntry`, so an entry that a kill prevented
 * does not count. Call it before the app opens the store.
 */
export function observeHistory(phone, onEntry) {
  const writtenTexts = [];
  class ObservedStore extends Map {
    set(key, text) {
      writtenTexts.push(text);
      return super.set(key, text);
    }
  }
  phone.platform.keyValueStorage.stores.set('history-entries', new ObservedStore());
  phone.steps.subscribe(() => {
    for (const text of writtenTexts.splice(0)) onEntry(describeEntry(JSON.parse(text).data.entry));
  });
}

function describeEntry(entry) {
  const { title, body = '' } = entry.notification ?? entry;
  return { id: entry.id, text: `${title} ${body}`, status: getStatus(entry) };
}

/** History shows an entry that has no outcome, and no alert in the queue, as interrupted. */
function getStatus({ type, decision, outcome }) {
  if (type === 'reminderMissed') return 'missed';
  if (type === 'reminderFiredOnBand') return 'firedOnBand';
  if (decision?.steps.some(({ code }) => code === 'endedEarly')) return 'dismissed';
  if (decision?.isAllowed === false) return 'muted';
  return outcome ?? 'interrupted';
}
