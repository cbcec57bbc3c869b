import { buildBagCodeEntry } from '@/dev/testing/buildBagCodeEntry';

import { addOwnership, buildSeriesProgress, countOwnedCopies } from './seriesProgress';

const DETECTIVE = buildBagCodeEntry('6472866', 'Film Noir Detective');
const HARPY = buildBagCodeEntry('6471963', 'Harpy');
const NOTHING_OWNED = new Map<string, number>();

function buildBoxes(entries) {
  return entries.map((entry, index) => ({ entry, text: `box ${index}`, boxNumber: index + 1 }));
}

it('counts copies of the figure and of its boxed set', () => {
  const ownedCounts = new Map([
    [DETECTIVE.item.id, 1],
    [DETECTIVE.boxedSet!.id, 2],
  ]);

  expect(countOwnedCopies(DETECTIVE, ownedCounts)).toBe(3);
});

it('lists a figure with several codes once', () => {
  const entries = [DETECTIVE, { ...DETECTIVE, code: '6471965' }, HARPY];

  const [progress] = buildSeriesProgress(entries, NOTHING_OWNED);

  expect(progress?.checklist.map(({ entry }) => entry.item)).toEqual([DETECTIVE.item, HARPY.item]);
});

it('counts a figure owned twice as one collected', () => {
  const [progress] = buildSeriesProgress([DETECTIVE, HARPY], new Map([[HARPY.item.id, 2]]));

  expect(progress?.collectedCount).toBe(1);
});

it('lists the newest series first', () => {
  const series = { number: '71046', name: 'Series 26' };

  const allProgress = buildSeriesProgress([DETECTIVE, { ...HARPY, series }], NOTHING_OWNED);

  expect(allProgress.map((progress) => progress.series.name)).toEqual(['Series 26', 'Series 25']);
});

it('flags the later boxes of a figure as duplicates, whichever code they carry', () => {
  const boxes = buildBoxes([DETECTIVE, HARPY, { ...DETECTIVE, code: '6471965' }]);

  const flags = addOwnership(boxes, NOTHING_OWNED).map((box) => box.isDuplicate);

  expect(flags).toEqual([false, false, true]);
});

it('needs only the first box of a figure that is not owned', () => {
  const boxes = buildBoxes([DETECTIVE, DETECTIVE, HARPY]);

  const flags = addOwnership(boxes, new Map([[HARPY.item.id, 1]])).map((box) => box.isNeeded);

  expect(flags).toEqual([true, false, false]);
});
