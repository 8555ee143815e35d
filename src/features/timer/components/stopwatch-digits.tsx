import type { ReactNode } from 'react';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatStopwatch } from '@/domain/text/format-stopwatch';

const SECONDS_WIDTH_EM = 1.32;
const LINE_HEIGHT_EM = 1.3;

interface StopwatchDigitsProps {
  elapsedMs: number;
  fontSize: number;
}

/** Poppins has no tabular figures, so the seconds reserve their widest size to keep the text still. */
export function StopwatchDigits({ elapsedMs, fontSize }: StopwatchDigitsProps): ReactNode {
  const text = formatStopwatch(elapsedMs);
  const sizeStyle = { fontSize, lineHeight: fontSize * LINE_HEIGHT_EM };
  return (
    <Row accessible role="timer" aria-label={text}>
      <Text variant="display" allowFontScaling={false} style={sizeStyle}>
        {text.slice(0, -2)}
      </Text>
      <Text
        variant="display"
        allowFontScaling={false}
        style={[sizeStyle, { minWidth: fontSize * SECONDS_WIDTH_EM }]}
      >
        {text.slice(-2)}
      </Text>
    </Row>
  );
}
