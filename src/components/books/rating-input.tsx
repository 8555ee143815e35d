import { type ReactNode, useRef, useState } from 'react';
import {
  type AccessibilityActionEvent,
  type GestureResponderEvent,
  StyleSheet,
} from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { playHaptic } from '@/lib/haptics';

import { Icon, type IconName } from '../ui/icon';
import { Column, Row } from '../ui/stack';

const STAR_NUMBERS = [1, 2, 3, 4, 5];
const MAX_RATING = STAR_NUMBERS.length;
const RATING_STEP = 0.5;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface RatingInputProps {
  value: number | null;
  onChange: (rating: number | null) => void;
  starSize?: number;
}

/** A slider of half stars, set by a tap or a drag. Tapping the current rating clears it. */
export function RatingInput({ value, onChange, starSize = 28 }: RatingInputProps): ReactNode {
  const [draftRating, setDraftRating] = useState<number | null>(null);
  const gestureStart = useRef({ originX: 0, rating: 0 });
  const starWidth = starSize + SPACING.xs;
  const shownRating = draftRating ?? value ?? 0;

  function getTouchedRating({ nativeEvent }: GestureResponderEvent): number {
    return roundUpToRating((nativeEvent.pageX - gestureStart.current.originX) / starWidth);
  }

  function commitRating(rating: number): void {
    playHaptic('selection');
    onChange(rating < RATING_STEP ? null : Math.min(MAX_RATING, rating));
  }

  function handleGrant({ nativeEvent: { pageX, locationX } }: GestureResponderEvent): void {
    const rating = roundUpToRating(locationX / starWidth);
    gestureStart.current = { originX: pageX - locationX, rating };
    setDraftRating(rating);
  }

  function handleRelease(event: GestureResponderEvent): void {
    const rating = getTouchedRating(event);
    const isTapOnValue = rating === value && gestureStart.current.rating === value;
    setDraftRating(null);
    commitRating(isTapOnValue ? 0 : rating);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? RATING_STEP : -RATING_STEP;
    commitRating((value ?? 0) + step);
  }

  return (
    <Row
      accessible
      accessibilityRole="adjustable"
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      aria-label="Rating"
      // The native range holds integers, so it counts half stars.
      aria-valuemin={0}
      aria-valuemax={MAX_RATING / RATING_STEP}
      aria-valuenow={(value ?? 0) / RATING_STEP}
      aria-valuetext={value === null ? 'Not rated' : `${value} of ${MAX_RATING} stars`}
      onAccessibilityAction={handleAccessibilityAction}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={(event) => setDraftRating(getTouchedRating(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setDraftRating(null)}
      style={[styles.slider, { width: starWidth * MAX_RATING }]}
    >
      {STAR_NUMBERS.map((starNumber) => (
        <Column key={starNumber} align="center" isFlexible style={styles.star}>
          <Icon
            name={getStarIcon(starNumber, shownRating)}
            size={starSize}
            color={shownRating > starNumber - 1 ? 'star' : 'outline'}
          />
        </Column>
      ))}
    </Row>
  );
}

function roundUpToRating(starCount: number): number {
  const rating = Math.ceil(starCount / RATING_STEP) * RATING_STEP;
  return Math.min(MAX_RATING, Math.max(RATING_STEP, rating));
}

function getStarIcon(starNumber: number, rating: number): IconName {
  if (rating >= starNumber) return 'star';
  return rating > starNumber - 1 ? 'star-half' : 'star-outline';
}

const styles = StyleSheet.create({
  slider: { minHeight: MIN_TOUCH_SIZE },
  // Makes the slider the touch target, so that `locationX` is relative to it.
  star: { pointerEvents: 'none' },
});
