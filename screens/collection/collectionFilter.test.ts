import { buildCopy } from '@/dev/testing/buildCopy';
import { buildItem } from '@/dev/testing/buildItem';

import { EMPTY_FILTER, filterCopies } from './collectionFilter';

const COPIES = [
  buildCopy({ id: 'sealed', sealed: true, location: 'Attic' }),
  buildCopy({ id: 'worn', wearGrade: 3, location: 'Study', notes: 'From Grandpa' }),
  buildCopy({
    id: 'figure',
    item: buildItem({ type: 'minifig', number: 'fig-1', name: 'Café Owner', theme: 'City' }),
  }),
];

it.each([
  [{}, ['sealed', 'worn', 'figure']],
  [{ type: 'minifig' }, ['figure']],
  [{ theme: 'Icons' }, ['sealed', 'worn']],
  [{ condition: 'new_sealed' }, ['sealed']],
  [{ condition: 'used' }, ['worn', 'figure']],
  [{ condition: 3 }, ['worn']],
  [{ condition: 'unrecorded' }, ['figure']],
  [{ location: 'Attic' }, ['sealed']],
  [{ location: '' }, ['figure']],
  [{ query: 'owner cafe' }, ['figure']],
  [{ query: '10497' }, ['sealed', 'worn']],
  [{ query: 'grandpa' }, ['worn']],
  [{ theme: 'Icons', condition: 'used' }, ['worn']],
])('filters by %j', (filter, expectedIds) => {
  expect(filterCopies(COPIES, { ...EMPTY_FILTER, ...filter }).map(({ id }) => id)).toEqual(
    expectedIds,
  );
});
