import { FakeKeyValueStorage } from '../../../dev/fake-platform/fake-key-value-storage';
import { DAY_MS } from '../../scheduler/durations';
import { Database } from '../../storage/database';
import { HistoryLog } from './history-log';

function buildEntry(id) {
  const fields = { occurredAt: 0, occurrenceCount: 1, outcome: 'sent', title: '', body: '' };
  return { type: 'alert', kind: 'status', id, ...fields };
}

function createFixture(entryCount) {
  const process = { isAlive: true };
  const storage = new FakeKeyValueStorage(process);
  const time = { nowMs: 0 };
  const openLog = () => new HistoryLog(new Database(storage), { getNowMs: () => time.nowMs });
  const log = openLog();
  for (let index = 0; index < entryCount; index += 1) log.putEntry(buildEntry(`entry-${index}`));
  return { process, storage, time, log, openLog };
}

function listIds(log) {
  return log.listEntries(-Infinity).map((entry) => entry.id);
}

test('the 5,001st entry replaces the oldest one in storage', () => {
  const { log, storage } = createFixture(5_001);

  expect(listIds(log).at(-1)).toBe('entry-1');
  expect(storage.stores.get('history-entries').size).toBe(5_000);
  expect(storage.stores.get('history-index').size).toBe(5_000);
});

test('appending to a full log takes at most 16 storage operations', () => {
  const { storage, openLog } = createFixture(5_000);
  Object.assign(storage, { readCount: 0, writeCount: 0 });

  openLog().putEntry(buildEntry('next'));

  expect(storage.readCount + storage.writeCount).toBeLessThanOrEqual(16);
});

test('the expiry check reads only the bounds record while nothing has expired', () => {
  const { storage, openLog } = createFixture(100);
  storage.readCount = 0;

  openLog().removeExpiredEntries();

  expect(storage.readCount).toBe(1);
});

test('an entry is removed from storage after 7 days', () => {
  const { log, storage, time } = createFixture(3);
  time.nowMs = DAY_MS;
  log.putEntry(buildEntry('recent'));

  time.nowMs = 7 * DAY_MS;
  log.removeExpiredEntries();

  expect([...storage.stores.get('history-index').keys()]).toEqual(['recent']);
  expect(storage.stores.get('history-entries').size).toBe(1);
});

test.each([0, 1, 2])(
  'an append that is repeated after a kill at write %i gives one entry',
  (writeIndex) => {
    const { process, storage, log, openLog } = createFixture(1);
    storage.remainingWritesBeforeKill = writeIndex;
    log.putEntry(buildEntry('next'));

    process.isAlive = true;
    const restartedLog = openLog();
    restartedLog.putEntry(buildEntry('next'));

    expect(listIds(restartedLog)).toEqual(['next', 'entry-0']);
  },
);

test.each([0, 1, 2, 3])('expiry resumes after a kill at write %i', (writeIndex) => {
  const { process, storage, time, log, openLog } = createFixture(2);
  time.nowMs = 8 * DAY_MS;
  storage.remainingWritesBeforeKill = writeIndex;
  log.removeExpiredEntries();

  process.isAlive = true;
  openLog().removeExpiredEntries();

  expect(storage.stores.get('history-entries').size).toBe(0);
  expect(storage.stores.get('history-index').size).toBe(0);
});

test('a damaged bounds record loses no entry', () => {
  const { storage, openLog } = createFixture(2);
  storage.stores.get('history-bounds').set('value', '{');

  const log = openLog();
  log.putEntry(buildEntry('next'));

  expect(listIds(log)).toEqual(['next', 'entry-1', 'entry-0']);
});

test('a damaged entry hides no other entry', () => {
  const { storage, openLog } = createFixture(3);
  storage.stores.get('history-entries').set('1', '{');

  expect(listIds(openLog())).toEqual(['entry-2', 'entry-0']);
});
