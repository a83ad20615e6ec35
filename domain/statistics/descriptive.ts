export type Sample = ArrayLike<number>;

export interface Extent {
  minimum: number;
  maximum: number;
}

export function calculateSum(values: Sample): number {
  let sum = 0;
  for (let index = 0; index < values.length; index++) sum += values[index];
  return sum;
}

/** Sums offsets from the first value, so a large common offset costs no precision. */
export function calculateMean(values: Sample): number {
  const origin = values[0];
  const count = values.length;
  let offsetSum = 0;
  for (let index = 1; index < count; index++)
    offsetSum += values[index] - origin;
  return origin + offsetSum / count;
}

/** Returns Σ(x − center)². */
export function sumSquaredDeviations(values: Sample, center: number): number {
  const count = values.length;
  let sum = 0;
  for (let index = 0; index < count; index++) {
    const deviation = values[index] - center;
    sum += deviation * deviation;
  }
  return sum;
}

/** Two-pass sample variance, with divisor N − 1. */
export function calculateVariance(values: Sample): number {
  return (
    sumSquaredDeviations(values, calculateMean(values)) / (values.length - 1)
  );
}

export function calculateStandardDeviation(values: Sample): number {
  return Math.sqrt(calculateVariance(values));
}

export function findExtent(values: Sample): Extent {
  let minimum = values[0];
  let maximum = values[0];
  for (let index = 1; index < values.length; index++) {
    const value = values[index];
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  return { minimum, maximum };
}

export function calculateRange(values: Sample): number {
  const { minimum, maximum } = findExtent(values);
  return maximum - minimum;
}

export function sortAscending(values: Sample): Float64Array {
  return new Float64Array(values).sort();
}
