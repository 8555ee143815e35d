/** Gives completed seconds as `04:08`, or `1:04:08` from one hour. */
export function formatStopwatch(elapsedMs: number): string {
  const totalSeconds = Math.floor(elapsedMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map((value) => String(value).padStart(2, '0'))
    .join(':');
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
}
