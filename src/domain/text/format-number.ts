/** Formats an integer with thousands separators: `48,310`. */
export function formatNumber(value: number): string {
  return Math.round(value).toLocaleString('en-US');
}

/** `formatCount(1, 'book')` is `1 book`, and `formatCount(1200, 'book')` is `1,200 books`. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Formats a fraction from 0 to 1. Only 1 gives `100%`. */
export function formatPercent(fraction: number): string {
  return `${fraction >= 1 ? 100 : Math.min(99, Math.round(fraction * 100))}%`;
}

/** Gives `32 min`, `2 h` or `4 h 24 m`. */
export function formatMinutes(totalMinutes: number): string {
  const roundedMinutes = Math.round(totalMinutes);
  const hours = Math.floor(roundedMinutes / 60);
  const minutes = roundedMinutes % 60;
  if (hours === 0) return `${minutes} min`;
  return minutes === 0 ? `${formatNumber(hours)} h` : `${formatNumber(hours)} h ${minutes} m`;
}
