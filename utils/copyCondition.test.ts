import { buildCopy } from '@/dev/testing/buildCopy';
import { buildItem } from '@/dev/testing/buildItem';

import { applySealedRule, getConditionSummary, getGradeLabel } from './copyCondition';

const MISSING_PARTS = [
  { itemId: 'brick', colorId: 4, quantity: 2 },
  { itemId: 'plate', colorId: 0, quantity: 1 },
];

it.each([
  ['Sealed', { sealed: true }],
  ['Wear 3', { wearGrade: 3 }],
  ['Used', {}],
])('labels the grade "%s"', (expectedLabel, fields) => {
  expect(getGradeLabel(buildCopy(fields))).toBe(expectedLabel);
});

it.each([
  ['Mint box · Complete', { boxCondition: 'mint', completeness: 'complete' }],
  ['No box · Incomplete', { boxCondition: 'none', completeness: 'incomplete' }],
  ['3 missing', { completeness: 'incomplete', missingParts: MISSING_PARTS }],
  ['Good box · Yellowed', { boxCondition: 'good', yellowing: true }],
  ['Light wear', { wearGrade: 2 }],
  ['Not recorded', {}],
])('summarizes a set as "%s"', (expectedSummary, fields) => {
  expect(getConditionSummary(buildCopy(fields))).toBe(expectedSummary);
});

it('summarizes a lot by color and quantity', () => {
  const lot = buildCopy({ item: buildItem({ type: 'part' }), quantity: 250 });

  expect(getConditionSummary(lot, 'Red')).toBe('Red · 250 pieces');
});

it('makes a sealed copy complete and clears its wear and stickers', () => {
  const copy = buildCopy({
    sealed: true,
    completeness: 'incomplete',
    missingParts: MISSING_PARTS,
    wearGrade: 4,
    stickersApplied: true,
  });

  expect(applySealedRule(copy)).toMatchObject({
    completeness: 'complete',
    missingParts: [],
    wearGrade: null,
    stickersApplied: null,
  });
});
