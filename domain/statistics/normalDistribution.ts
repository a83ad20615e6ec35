import { normal } from "jstat";

/** Φ(z). Compute an upper tail as Φ(−z); 1 − Φ(z) loses all precision beyond z = 8. */
export function calculateNormalCdf(z: number): number {
  return normal.cdf(z, 0, 1);
}

/** Φ⁻¹(probability). */
export function calculateNormalQuantile(probability: number): number {
  return normal.inv(probability, 0, 1);
}

export function calculateNormalDensity(
  value: number,
  mean: number,
  sigma: number,
): number {
  return normal.pdf(value, mean, sigma);
}

/** Expected z of each of `count` sorted values, from Benard's median ranks (i − 0.3)/(N + 0.4). */
export function calculateNormalScores(count: number): number[] {
  return Array.from({ length: count }, (_, index) =>
    calculateNormalQuantile((index + 0.7) / (count + 0.4)),
  );
}
