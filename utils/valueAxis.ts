import type { Bounds } from '@/utils/valueRanges';

export interface ValueAxis {
  /** Evenly spaced round amounts, from the start of the axis to its end. */
  ticks: number[];
  /** Returns the position of `amount`, from 0 at the first tick to 1 at the last. */
  getFraction: (amount: number) => number;
}

const INTERVAL_COUNT = 3;
const ROUND_STEPS = Array.from({ length: 16 }, (_, index) => 10 ** (index - 2)).flatMap(
  (magnitude) => [1, 2, 3, 5].map((multiplier) => multiplier * magnitude),
);
// From 10 upwards, tick labels have no fraction.
const MIN_WHOLE_STEP_AMOUNT = 10;

/** Returns the axis with the smallest round step that contains all of `allBounds`. */
export function createValueAxis(allBounds: readonly Bounds[]): ValueAxis {
  const minimum = Math.min(...allBounds.map(({ low }) => low));
  const maximum = Math.max(...allBounds.map(({ high }) => high));
  const minimumStep = maximum >= MIN_WHOLE_STEP_AMOUNT ? 1 : 0;
  const getStart = (step: number) => Math.floor(minimum / step) * step;
  const step =
    ROUND_STEPS.find(
      (candidate) =>
        candidate >= minimumStep && getStart(candidate) + INTERVAL_COUNT * candidate >= maximum,
    ) ?? maximum;
  const start = getStart(step);
  return {
    ticks: Array.from({ length: INTERVAL_COUNT + 1 }, (_, index) =>
      Number((start + index * step).toFixed(2)),
    ),
    getFraction: (amount) => (amount - start) / (INTERVAL_COUNT * step),
  };
}
