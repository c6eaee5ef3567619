import { setUpSampleDay } from '../../../dev/samples/sample-history';
import { createTestContext } from '../../../test/create-test-context';
import { filterItems, groupByDay } from './history-list-rows';

const context = createTestContext();

function findItems(filter) {
  const { historyStore, localization } = context.services;
  const completeFilter = { statusGroup: null, query: '', ...filter };
  return filterItems(historyStore.listItems(), completeFilter, localization.t);
}

beforeAll(() => setUpSampleDay(context));

test('a query matches regardless of letter case, spacing and word order', () => {
  expect(findItems({ query: '  STOVE   hike ' })).toMatchObject([
    { entry: { notification: { body: 'Jonas: Who is bringing the stove?' } } },
  ]);
});

test('statusGroup narrows the matches of a query', () => {
  expect(findItems({ query: 'mail', statusGroup: 'muted' })).toMatchObject([
    { entry: { notification: { title: 'Trail Gear' } } },
  ]);
});

test('groupByDay puts one heading before each local day', () => {
  const rows = groupByDay(findItems({ query: 'hike' }), context.platform.clock);

  expect(rows.map((row) => row.type)).toEqual(['day', 'entry', 'entry', 'entry', 'day', 'entry']);
});
