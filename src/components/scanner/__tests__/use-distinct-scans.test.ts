import { renderHook } from '@testing-library/react-native';

import { useDistinctScans } from '../use-distinct-scans';

function renderScanHandler(isPaused = false) {
  jest.useFakeTimers();
  const onScan = jest.fn();
  const hook = renderHook((isNowPaused: boolean) => useDistinctScans(onScan, isNowPaused), {
    initialProps: isPaused,
  });

  function scanAfter(delayMs: number, text: string) {
    jest.advanceTimersByTime(delayMs);
    hook.result.current(text);
  }

  return { onScan, scanAfter, setPaused: hook.rerender };
}

it('reports a barcode once however long it stays in view', () => {
  const { onScan, scanAfter } = renderScanHandler();

  scanAfter(0, 'first');
  scanAfter(2000, 'first');
  scanAfter(2000, 'first');

  expect(onScan.mock.calls).toEqual([['first']]);
});

it('reports two alternating barcodes once each', () => {
  const { onScan, scanAfter } = renderScanHandler();

  scanAfter(0, 'first');
  scanAfter(100, 'second');
  scanAfter(100, 'first');

  expect(onScan.mock.calls).toEqual([['first'], ['second']]);
});

it('reports a barcode that came into view during a pause when the pause ends', () => {
  const { onScan, scanAfter, setPaused } = renderScanHandler(true);
  scanAfter(0, 'first');

  setPaused(false);
  scanAfter(100, 'first');

  expect(onScan.mock.calls).toEqual([['first']]);
});
