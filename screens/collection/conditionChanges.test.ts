import { buildCopy } from '@/dev/testing/buildCopy';
import { buildItem } from '@/dev/testing/buildItem';

import { applyConditionChanges, NO_CONDITION_CHANGES } from './conditionChanges';

const applyChanges = (fields, changes) =>
  applyConditionChanges(buildCopy(fields), { ...NO_CONDITION_CHANGES, ...changes });

it('keeps the fields that are not changed', () => {
  expect(applyChanges({ boxCondition: 'fair', wearGrade: 1 }, { wearGrade: 4 })).toMatchObject({
    boxCondition: 'fair',
    wearGrade: 4,
  });
});

it('gives no wear grade to a copy that stays sealed', () => {
  expect(applyChanges({ sealed: true }, { wearGrade: 4 }).wearGrade).toBeNull();
});

it('gives no box to a lot of parts', () => {
  expect(
    applyChanges({ item: buildItem({ type: 'part' }) }, { boxCondition: 'mint' }).boxCondition,
  ).toBeNull();
});

it('clears the missing parts of a copy that becomes complete', () => {
  const missingParts = [{ itemId: 'part', colorId: 0, quantity: 1 }];

  expect(applyChanges({ missingParts }, { completeness: 'complete' }).missingParts).toEqual([]);
});
