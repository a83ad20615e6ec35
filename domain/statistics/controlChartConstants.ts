interface ControlChartConstants {
  d2: number;
  A2: number;
  D3: number;
  D4: number;
}

export const MAX_SUBGROUP_SIZE = 10;

/** 3/d2 for n = 2, as the standard tables print it. */
export const INDIVIDUALS_LIMIT_FACTOR = 2.66;

/** Shewhart chart constants, keyed by subgroup size from 2 to 10. */
export const CONTROL_CHART_CONSTANTS: Record<number, ControlChartConstants> = {
  2: { d2: 1.128, A2: 1.88, D3: 0, D4: 3.267 },
  3: { d2: 1.693, A2: 1.023, D3: 0, D4: 2.574 },
  4: { d2: 2.059, A2: 0.729, D3: 0, D4: 2.282 },
  5: { d2: 2.326, A2: 0.577, D3: 0, D4: 2.114 },
  6: { d2: 2.534, A2: 0.483, D3: 0, D4: 2.004 },
  7: { d2: 2.704, A2: 0.419, D3: 0.076, D4: 1.924 },
  8: { d2: 2.847, A2: 0.373, D3: 0.136, D4: 1.864 },
  9: { d2: 2.97, A2: 0.337, D3: 0.184, D4: 1.816 },
  10: { d2: 3.078, A2: 0.308, D3: 0.223, D4: 1.777 },
};
