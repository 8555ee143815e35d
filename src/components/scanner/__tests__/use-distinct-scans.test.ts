import { renderHook } from '@testing-library/react-native';

import { useDistinctScans } from '../use-distinct-scans';

function renderScanHandler(isPaused = false) {
  jest.useFakeTimers();
  const onScan = jest.fn();
  const hook = renderHook((isNowPaused: boolean) => useDistinctScans(onScan, isNowPaused), {
    initialProps: isPaused,
  });

  function scanAfterDelay(delayMs: number, text: string) {
    jest.advanceTimersByTime(delayMs);
    hook.result.current(text);
  }

  return { onScan, scanAfterDelay, setPaused: hook.rerender };
}

it('reports a barcode once however long it stays in view', () => {
  const { onScan, scanAfterDelay } = renderScanHandler();

  scanAfterDelay(0, 'first');
  scanAfterDelay(2000, 'first');
  scanAfterDelay(2000, 'first');

  expect(onScan.mock.calls).toEqual([['first']]);
});

it('reports two alternating barcodes once each', () => {
  const { onScan, scanAfterDelay } = renderScanHandler();

  scanAfterDelay(0, 'first');
  scanAfterDelay(100, 'second');
  scanAfterDelay(100, 'first');

  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});

it('reports no barcode during a pause', () => {
  const { onScan, scanAfterDelay } = renderScanHandler(true);

  scanAfterDelay(0, 'first');

  expect(onScan).not.toHaveBeenCalled();
});

it('reports a barcode that came into view during a pause when the pause ends', () => {
  const { onScan, scanAfterDelay, setPaused } = renderScanHandler(true);
  scanAfterDelay(0, 'first');
  onScan.mockClear();

  setPaused(false);
  scanAfterDelay(100, 'first');

  expect(onScan.mock.calls).toEqual([['first']]);
});
