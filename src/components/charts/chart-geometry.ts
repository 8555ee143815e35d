export const CHART_HEIGHT = 164;

/** The y coordinate of 0. The category labels are below it. */
export const BASELINE_Y = CHART_HEIGHT - 24;

// Leaves room above the highest value for its label.
const PLOT_HEIGHT = BASELINE_Y - 24;

export function scaleHeight(value: number, maxValue: number): number {
  return maxValue === 0 ? 0 : (value / maxValue) * PLOT_HEIGHT;
}

/** Gives at most four characters below a million: `620`, `1.2k`, `48k`. */
export function formatChartValue(value: number): string {
  if (value < 1000) return String(Math.round(value));
  return value < 10_000 ? `${Math.round(value / 100) / 10}k` : `${Math.round(value / 1000)}k`;
}
