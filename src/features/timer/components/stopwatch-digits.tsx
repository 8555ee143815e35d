import type { ReactNode } from 'react';

import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { formatStopwatch } from '@/domain/text/format-stopwatch';

const DIGIT_WIDTH_EM = 0.68;
const COLON_WIDTH_EM = 0.3;
const LINE_HEIGHT_EM = 1.3;

interface StopwatchDigitsProps {
  elapsedMs: number;
  fontSize: number;
}

/** Poppins has no tabular figures, so each character gets a fixed width to keep the text still. */
export function StopwatchDigits({ elapsedMs, fontSize }: StopwatchDigitsProps): ReactNode {
  const text = formatStopwatch(elapsedMs);
  return (
    <Row accessible role="timer" aria-label={text}>
      {[...text].map((character, index) => (
        <Text
          key={index}
          variant="display"
          align="center"
          allowFontScaling={false}
          style={{
            width: fontSize * (character === ':' ? COLON_WIDTH_EM : DIGIT_WIDTH_EM),
            fontSize,
            lineHeight: fontSize * LINE_HEIGHT_EM,
          }}
        >
          {character}
        </Text>
      ))}
    </Row>
  );
}
