import { createValueAxis } from './valueAxis';

it.each([
  [40, 95, [40, 60, 80, 100]],
  [0.014, 0.046, [0, 0.02, 0.04, 0.06]],
  [50, 50, [50, 51, 52, 53]],
  [0, 0, [0, 0.01, 0.02, 0.03]],
  [120_000, 480_000, [0, 200_000, 400_000, 600_000]],
])('covers %d to %d with round ticks', (low, high, expectedTicks) => {
  expect(createValueAxis([{ low, high }]).ticks).toEqual(expectedTicks);
});

it('positions an amount between the first and the last tick', () => {
  expect(createValueAxis([{ low: 40, high: 95 }]).getFraction(70)).toBe(0.5);
});
