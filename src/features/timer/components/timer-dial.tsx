import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Fox } from '@/components/fox/fox';
import { ProgressRing } from '@/components/ui/progress-ring';
import { Text } from '@/components/ui/text';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { MS_PER_HOUR } from '@/domain/local-date';
import { calculateBookPace } from '@/domain/reading/reading-time';
import { estimatePagesRead } from '@/domain/reading/timer-session';
import { formatCount } from '@/domain/text/format-number';
import { useLibrary } from '@/providers/library-provider';

import { StopwatchDigits } from './stopwatch-digits';
import type { ActiveTimer } from '../hooks/use-active-timer';
import { useElapsedMs } from '../hooks/use-elapsed-ms';

const MIN_SIZE = 220;
const MAX_SIZE = 360;
// The height that the header, the book card and the buttons need.
const RESERVED_HEIGHT = 400;

/** The elapsed time inside a ring that fills once an hour. */
export function TimerDial({ timer, book }: ActiveTimer): ReactNode {
  const { width, height } = useWindowDimensions();
  const libraryTotals = useLibrary((state) => state.activity.allTime);
  const elapsedMs = useElapsedMs(timer);
  const size = Math.max(MIN_SIZE, Math.min(MAX_SIZE, width * 0.8, height - RESERVED_HEIGHT));
  const readPageCount = estimatePagesRead(book, calculateBookPace(book, libraryTotals), elapsedMs);
  const runningCaption =
    readPageCount > 0 ? `about ${formatCount(readPageCount, 'page')}` : 'enjoy your book';

  return (
    <ProgressRing fraction={(elapsedMs / MS_PER_HOUR) % 1} size={size} strokeWidth={10}>
      <Fox pose={timer.running ? 'reading' : 'sleeping'} size={size * 0.4} />
      <StopwatchDigits
        elapsedMs={elapsedMs}
        fontSize={size * (elapsedMs < MS_PER_HOUR ? 0.18 : 0.15)}
      />
      <Text
        variant={timer.running ? 'caption' : 'overline'}
        color={timer.running ? 'textMuted' : 'accent'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={{ marginBottom: size * 0.04 }}
      >
        {timer.running ? runningCaption : 'Paused'}
      </Text>
    </ProgressRing>
  );
}
