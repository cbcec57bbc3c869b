import { mergeMocParts } from './mocParts';

const buildPart = (partItemId, colorId, quantity) => ({
  item: { id: partItemId },
  partItemId,
  colorId,
  quantity,
});

it('adds up rows of the same part and color at the first one', () => {
  const parts = [buildPart('brick', 4, 2), buildPart('plate', 4, 1), buildPart('brick', 4, 3)];

  expect(mergeMocParts(parts, 9999)).toEqual([buildPart('brick', 4, 5), buildPart('plate', 4, 1)]);
});

it('keeps different colors of a part apart', () => {
  const parts = [buildPart('brick', 0, 2), buildPart('brick', 4, 3)];

  expect(mergeMocParts(parts, 9999)).toEqual(parts);
});

it('limits a merged quantity', () => {
  const parts = [buildPart('brick', 4, 9000), buildPart('brick', 4, 9000)];

  expect(mergeMocParts(parts, 9999)).toEqual([buildPart('brick', 4, 9999)]);
});

it('keeps the identity of rows that did not merge', () => {
  const part = buildPart('brick', 4, 2);

  expect(mergeMocParts([part], 9999)[0]).toBe(part);
});
