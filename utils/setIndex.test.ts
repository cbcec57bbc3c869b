import { buildSetIndexPage } from '@/dev/testing/buildCatalogItem';
import { buildItem } from '@/dev/testing/buildItem';
import { DEFAULT_CATALOG_FILTERS } from '@/utils/catalogFilters';
import { searchSetIndex, unpackSetIndex } from '@/utils/setIndex';

const SETS = [
  buildItem({
    number: '75355-1',
    name: 'X-Wing Starfighter',
    theme: 'Star Wars',
    year: 2023,
  }),
  buildItem({ number: '10362-1', name: 'French Café', year: 2025 }),
  buildItem({ number: '1036-1', name: 'Bricks 2 x 4', year: 1985 }),
];
const indexedSets = unpackSetIndex([buildSetIndexPage(SETS)]);

function searchNumbers(query: string, filters = {}) {
  const items = searchSetIndex(indexedSets, query, { ...DEFAULT_CATALOG_FILTERS, ...filters });
  return items.map(({ number }) => number);
}

it('restores the summaries from overlapping pages', () => {
  const pages = [buildSetIndexPage(SETS.slice(0, 2)), buildSetIndexPage(SETS.slice(1))];

  expect(unpackSetIndex(pages).map(({ item }) => item)).toEqual(SETS);
});

it.each([
  ['lego 75355', '75355-1'],
  ['75355-1', '75355-1'],
  ['starwars xwing', '75355-1'],
  ['cafe FRENCH', '10362-1'],
  ['2x4', '1036-1'],
])('finds "%s"', (query, expectedNumber) => {
  expect(searchNumbers(query)).toEqual([expectedNumber]);
});

it('puts an exact number first', () => {
  expect(searchNumbers('1036')).toEqual(['1036-1', '10362-1']);
});

it('applies the theme and year filters', () => {
  expect(searchNumbers('', { theme: 'Icons', yearRange: { from: 2020, to: 2029 } })).toEqual([
    '10362-1',
  ]);
});

it('applies the sort order', () => {
  expect(searchNumbers('', { sort: 'oldest' })).toEqual(['1036-1', '75355-1', '10362-1']);
});
