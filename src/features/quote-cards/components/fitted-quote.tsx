import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, type TextStyle, View } from 'react-native';

import { CanvasText } from '@/features/image-sharing';

import type { CardTemplate } from '../templates/card-template';

/** In canvas points. The smallest is 34 pixels in the image, which a phone's feed still shows legibly. */
const FONT_SIZES = [46, 41, 37, 33, 29, 26, 23, 21, 19, 17];
const OVERFLOW_FONT_SIZE = 26;
const RIGHT_TO_LEFT_START_PATTERN = /^[^A-Za-z]*[\u0590-\u08ff]/;

interface FittedQuoteProps {
  text: string;
  template: CardTemplate;
  /** Reports whether `text` is too long even at the smallest size. */
  onOverflowChange?: (isOverflowing: boolean) => void;
}

/**
 * Draws `text` at the largest size that fits. It measures an invisible copy at each size, so the
 * result holds for any script and fallback font.
 */
export function FittedQuote({ text, template, onOverflowChange }: FittedQuoteProps): ReactNode {
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [heightByFontSize, setHeightByFontSize] = useState<Record<number, number>>({});
  const fontSize = FONT_SIZES.find((size) => (heightByFontSize[size] ?? 0) <= availableHeight);
  const isMeasured = FONT_SIZES.every((size) => size in heightByFontSize);
  const isOverflowing = fontSize === undefined;

  useEffect(() => onOverflowChange?.(isOverflowing), [isOverflowing, onOverflowChange]);

  function recordHeight(size: number, height: number): void {
    setHeightByFontSize((heights) => ({ ...heights, [size]: height }));
  }

  return (
    <View
      testID="quote-area"
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      style={styles.area}
    >
      <View aria-hidden style={styles.measurementArea}>
        {FONT_SIZES.map((size) => (
          <CanvasText
            key={size}
            testID="quote-measurement"
            onLayout={({ nativeEvent }) => recordHeight(size, nativeEvent.layout.height)}
            style={[getTextStyle(text, template, size), styles.measurement]}
          >
            {text}
          </CanvasText>
        ))}
      </View>
      <View
        style={[
          StyleSheet.absoluteFill,
          { justifyContent: template.typography.verticalAlign, opacity: isMeasured ? 1 : 0 },
        ]}
      >
        <CanvasText style={getTextStyle(text, template, fontSize ?? OVERFLOW_FONT_SIZE)}>
          {isOverflowing ? 'Your excerpt goes here' : text}
        </CanvasText>
      </View>
    </View>
  );
}

function getTextStyle(
  text: string,
  { typography, palette }: CardTemplate,
  fontSize: number,
): TextStyle {
  const startEdge = RIGHT_TO_LEFT_START_PATTERN.test(text) ? 'right' : 'left';
  return {
    color: palette.text,
    fontFamily: typography.fontFamily,
    fontSize,
    lineHeight: Math.round(fontSize * typography.lineHeight),
    textAlign: typography.isCentered ? 'center' : startEdge,
    textTransform: typography.isUpperCase ? 'uppercase' : 'none',
  };
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  // Taller than any card, because text is measured only up to the height of its parent.
  measurementArea: {
    position: 'absolute',
    width: '100%',
    height: 2000,
    opacity: 0,
    overflow: 'hidden',
  },
  measurement: { position: 'absolute', width: '100%' },
});
