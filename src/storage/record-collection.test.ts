import { autorun } from 'mobx';
import { z } from 'zod';

import { FakeKeyValueStorage } from '../../dev/fake-platform/fake-key-value-storage';
import { Database } from './database';

const NOTES = {
  name: 'notes',
  schema: z.object({ id: z.string(), text: z.string().max(10) }),
  getId: (note) => note.id,
};

function createStorage(entries = {}) {
  const storage = new FakeKeyValueStorage();
  storage.stores.set('notes', new Map(Object.entries(entries)));
  return storage;
}

const VALID_NOTE = '{"version":1,"data":{"id":"a","text":"first"}}';

test('a record is read back by a new Database on the same storage', () => {
  const storage = createStorage();
  new Database(storage).openCollection(NOTES).put({ id: 'a', text: 'first' });

  const notes = new Database(storage).openCollection(NOTES);

  expect(notes.get('a')).toEqual({ id: 'a', text: 'first' });
});

test('put keeps the previous record when the new one is invalid', () => {
  const notes = new Database(createStorage({ a: VALID_NOTE })).openCollection(NOTES);

  expect(() => notes.put({ id: 'a', text: 'longer than ten' })).toThrow(z.ZodError);
  expect(notes.get('a').text).toBe('first');
});

test('put reads no other record', () => {
  const storage = createStorage({ a: VALID_NOTE, b: VALID_NOTE, c: VALID_NOTE });

  new Database(storage).openCollection(NOTES).put({ id: 'd', text: 'new' });

  expect(storage.readCount).toBe(1);
});

describe.each([
  { damage: 'truncated JSON', storedText: '{"version":1,"da' },
  { damage: 'a wrong field type', storedText: '{"version":1,"data":{"id":"b","text":7}}' },
  { damage: 'a later version', storedText: '{"version":2,"data":{"id":"b","text":"x"}}' },
])('a record with $damage', ({ storedText }) => {
  test('does not prevent the other records from loading', () => {
    const database = new Database(createStorage({ b: storedText, a: VALID_NOTE }));

    expect(database.openCollection(NOTES).getAll()).toEqual([{ id: 'a', text: 'first' }]);
  });

  test('is kept unchanged in the quarantine', () => {
    const storage = createStorage({ b: storedText });

    new Database(storage).openCollection(NOTES).getAll();

    expect([...storage.stores.get('quarantine').values()]).toEqual([storedText]);
  });
});

test('migrations run in order from the stored version', () => {
  const appendText = (suffix) => (note) => ({ ...note, text: note.text + suffix });
  const storage = createStorage({ a: '{"version":2,"data":{"id":"a","text":"v"}}' });
  const definition = { ...NOTES, migrations: ['2', '3', '4'].map(appendText) };

  expect(new Database(storage).openCollection(definition).get('a').text).toBe('v34');
});

test('an observer of one record ignores a change to another', () => {
  const notes = new Database(createStorage({ a: VALID_NOTE })).openCollection(NOTES);
  const observedTexts = [];
  autorun(() => observedTexts.push(notes.get('a').text));

  notes.put({ id: 'b', text: 'other' });
  notes.put({ id: 'a', text: 'second' });

  expect(observedTexts).toEqual(['first', 'second']);
});

test('replaceAll removes the records that it is not given', () => {
  const notes = new Database(createStorage({ a: VALID_NOTE })).openCollection(NOTES);

  notes.replaceAll([{ id: 'b', text: 'only' }]);

  expect(notes.getAll()).toEqual([{ id: 'b', text: 'only' }]);
});
