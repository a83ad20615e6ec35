import { area, curveLinear, line, type CurveFactory } from "d3-shape";

/** Each function draws a whole series as one path, so the element count is independent of the data. */
export type Point = [x: number, y: number];

interface Bar {
  left: number;
  right: number;
  top: number;
}

const PATH_DIGITS = 1;
const BAR_RADIUS = 3;

export function buildLinePath(
  points: Point[],
  curve: CurveFactory = curveLinear,
): string {
  return line().curve(curve).digits(PATH_DIGITS)(points) ?? "";
}

export function buildAreaPath(
  points: Point[],
  baseline: number,
  curve: CurveFactory = curveLinear,
): string {
  return area().curve(curve).y0(baseline).digits(PATH_DIGITS)(points) ?? "";
}

export function buildDotsPath(points: Point[], radius: number): string {
  const circle = `m${-radius} 0a${radius} ${radius} 0 1 0 ${2 * radius} 0a${radius} ${radius} 0 1 0 ${-2 * radius} 0`;
  return points
    .map(
      ([x, y]) =>
        `M${x.toFixed(PATH_DIGITS)} ${y.toFixed(PATH_DIGITS)}${circle}`,
    )
    .join("");
}

/** Draws bars that rise from `baseline`, with rounded top corners. */
export function buildBarsPath(bars: Bar[], baseline: number): string {
  return bars
    .filter(({ top }) => top < baseline)
    .map(({ left, right, top }) => {
      const radius = Math.min(BAR_RADIUS, (right - left) / 2, baseline - top);
      return `M${left} ${baseline}V${top + radius}Q${left} ${top} ${left + radius} ${top}H${right - radius}Q${right} ${top} ${right} ${top + radius}V${baseline}Z`;
    })
    .join("");
}
