export const RULE_IDS = ["R1", "R2", "R3"] as const;
export type RuleId = (typeof RULE_IDS)[number];

const RUN_POINT_COUNT = 8;
const TREND_STEP_COUNT = 5;

function getDirection(difference: number, tolerance: number): number {
  if (difference > tolerance) return 1;
  return difference < -tolerance ? -1 : 0;
}

/** Returns each index at which at least `minimumLength` equal non-zero directions end. */
function findRunIndices(directions: number[], minimumLength: number): number[] {
  const indices: number[] = [];
  let runLength = 0;
  let previousDirection = 0;
  for (let index = 0; index < directions.length; index++) {
    const direction = directions[index];
    runLength = direction === previousDirection ? runLength + 1 : 1;
    if (direction !== 0 && runLength >= minimumLength) indices.push(index);
    previousDirection = direction;
  }
  return indices;
}

/** R1: indices of points strictly outside [lowerLimit, upperLimit]. */
export function findPointsBeyondLimits(
  points: number[],
  lowerLimit: number,
  upperLimit: number,
): number[] {
  const indices: number[] = [];
  for (let index = 0; index < points.length; index++) {
    if (points[index] < lowerLimit || points[index] > upperLimit)
      indices.push(index);
  }
  return indices;
}

/** R2: indices of the 8th and later consecutive points on one side of `centerLine`. */
export function findOneSidedRuns(
  points: number[],
  centerLine: number,
  tolerance: number,
): number[] {
  const sides = points.map((point) =>
    getDirection(point - centerLine, tolerance),
  );
  return findRunIndices(sides, RUN_POINT_COUNT);
}

/** R3: indices of the 6th and later strictly rising or strictly falling points. */
export function findTrends(points: number[], tolerance: number): number[] {
  const steps = points.map((point, index) =>
    index === 0 ? 0 : getDirection(point - points[index - 1], tolerance),
  );
  return findRunIndices(steps, TREND_STEP_COUNT);
}
