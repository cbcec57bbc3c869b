import { buildItem } from '@/dev/testing/buildItem';

import { sortEntries } from './collectionSort';

const ENTRIES = [
  { item: buildItem({ name: 'Zoo', number: '928-1', year: null }), date: '2026-02-01', amount: 0 },
  {
    item: buildItem({ name: 'École', number: '10497-1', year: 2022 }),
    date: '2026-03-01',
    amount: null,
  },
  {
    item: buildItem({ name: 'airport', number: '6392-1', year: 1985 }),
    date: '2026-01-01',
    amount: 90,
  },
];

it.each([
  ['recent', ['École', 'Zoo', 'airport']],
  ['value', ['airport', 'Zoo', 'École']],
  ['name', ['airport', 'École', 'Zoo']],
  ['number', ['Zoo', 'airport', 'École']],
  ['year', ['École', 'airport', 'Zoo']],
])('sorts by %s', (sortOrder, expectedNames) => {
  expect(sortEntries(ENTRIES, sortOrder).map(({ item }) => item.name)).toEqual(expectedNames);
});
