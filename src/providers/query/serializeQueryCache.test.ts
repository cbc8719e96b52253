import { MAX_CACHE_LENGTH, serializeQueryCache } from './serializeQueryCache';

function createQuery(queryKey, data, dataUpdatedAt = 1) {
  return { queryKey, queryHash: queryKey.join(), state: { data, dataUpdatedAt, status: 'success' } };
}

function getStoredQueries(queries) {
  const client = { buster: '', timestamp: 1, clientState: { mutations: [], queries } };
  return JSON.parse(serializeQueryCache(client)).clientState.queries;
}

it('stores only the first page of a list', () => {
  const list = createQuery(['company', 'list'], { pages: ['first', 'second'], pageParams: [null, 'cursor'] });

  expect(getStoredQueries([list])[0].state.data).toEqual({ pages: ['first'], pageParams: [null] });
});

it('drops the oldest company data, and never the company list, when the limit is reached', () => {
  const largeData = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);

  const queries = getStoredQueries([
    createQuery(['companies'], largeData, 1),
    createQuery(['company', 'older'], largeData, 2),
    createQuery(['company', 'newer'], largeData, 3),
  ]);

  expect(queries.map(({ queryKey }) => queryKey)).toEqual([['companies'], ['company', 'newer']]);
});
