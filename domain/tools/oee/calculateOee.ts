import type { OeeInputs, OeeOutputs } from "./oeeSchemas";

const PERFORMANCE_TOLERANCE = 1e-9;

export function calculateOee(inputs: OeeInputs): OeeOutputs {
  const {
    plannedMinutes,
    downtimeMinutes,
    idealCycleTime,
    totalCount,
    goodCount,
  } = inputs;
  const runMinutes = plannedMinutes - downtimeMinutes;
  const cycleMinutes =
    inputs.cycleTimeUnit === "seconds" ? idealCycleTime / 60 : idealCycleTime;
  const availability = runMinutes / plannedMinutes;
  const uncappedPerformance = (cycleMinutes * totalCount) / runMinutes;
  const performance =
    uncappedPerformance > 1 - PERFORMANCE_TOLERANCE ? 1 : uncappedPerformance;
  const quality = goodCount / totalCount;
  return {
    availability,
    performance,
    quality,
    oee: availability * performance * quality,
    uncappedPerformance,
    isPerformanceCapped: uncappedPerformance > 1 + PERFORMANCE_TOLERANCE,
    productiveMinutes: runMinutes * performance * quality,
    lossMinutes: {
      downtime: downtimeMinutes,
      speed: runMinutes * (1 - performance),
      quality: runMinutes * performance * (1 - quality),
    },
  };
}
