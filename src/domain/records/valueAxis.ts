const AXIS_STEPS = [1, 2, 5, 10, 20, 50];
const LARGEST_AXIS_STEP = 100;
const MAX_STEPS_IN_VALUE_RANGE = 4;
const AXIS_MARGIN_IN_STEPS = 0.1;

export interface ValueAxis {
  min: number;
  max: number;
  /** From `max` down to `min`. */
  ticks: number[];
}

/** Returns round ticks that enclose `values` with a margin, also when all of them are equal. */
export function calculateValueAxis(
  values: number[],
  maxStepCount: number = MAX_STEPS_IN_VALUE_RANGE,
): ValueAxis {
  const lowest = Math.min(...values);
  const highest = Math.max(...values);
  const step =
    AXIS_STEPS.find((size) => highest - lowest <= size * maxStepCount) ?? LARGEST_AXIS_STEP;
  const min = Math.floor(lowest / step - AXIS_MARGIN_IN_STEPS) * step;
  const max = Math.ceil(highest / step + AXIS_MARGIN_IN_STEPS) * step;
  const ticks = Array.from({ length: (max - min) / step + 1 }, (_, index) => max - index * step);
  return { min, max, ticks };
}
