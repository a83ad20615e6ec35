/** The AIAG constants of the average and range method. */
export const K1_BY_TRIAL_COUNT: Record<number, number> = {
  2: 0.8862,
  3: 0.5908,
};

/** K2 by operator count and K3 by part count, which are the same series. */
export const K2_K3_BY_COUNT: Record<number, number> = {
  2: 0.7071,
  3: 0.5231,
  4: 0.4467,
  5: 0.403,
  6: 0.3742,
  7: 0.3534,
  8: 0.3375,
  9: 0.3249,
  10: 0.3146,
  11: 0.3059,
  12: 0.2985,
  13: 0.2921,
  14: 0.2864,
  15: 0.2814,
};

/** Both edges are marginal. */
export const MARGINAL_PERCENT_RANGE = { minimum: 10, maximum: 30 };

export const MIN_NDC = 5;
