import { listLocations, suggestLocations } from './locations';

it('lists each location once, the most used first', () => {
  const copies = ['Loft', 'Study', null, 'Study'].map((location) => ({ location }));

  expect(listLocations(copies)).toEqual(['Study', 'Loft']);
});

it('suggests the locations that contain the typed words', () => {
  expect(suggestLocations(['Study, top shelf', 'Loft'], 'shelf STU')).toEqual(['Study, top shelf']);
});

it('does not suggest the location that is already typed', () => {
  expect(suggestLocations(['Loft', 'Loft, box 2'], 'Loft')).toEqual(['Loft, box 2']);
});
