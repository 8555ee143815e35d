import { formatStopwatch } from '../format-stopwatch';

it.each([
  [999, '00:00'],
  [1_448_000, '24:08'],
  [3_848_000, '1:04:08'],
])('formats %i ms as %s', (elapsedMs, expectedText) => {
  expect(formatStopwatch(elapsedMs)).toBe(expectedText);
});
