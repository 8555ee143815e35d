import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { SelectionMark } from '@/components/ui/selection-mark';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { TEXT_VARIANTS } from '@/constants/typography';
import { joinSelectedLines } from '@/domain/quotes/join-lines';
import { formatCount } from '@/domain/text/format-number';
import { createThemedStyles } from '@/providers/theme-context';

interface LinePickerProps {
  lines: readonly string[];
  onSubmit: (text: string) => void;
  onRetake: () => void;
}

export function LinePicker({ lines, onSubmit, onRetake }: LinePickerProps): ReactNode {
  const styles = useStyles();
  const [selectedIndexes, setSelectedIndexes] = useState<ReadonlySet<number>>(new Set());

  function toggleLine(index: number): void {
    const nextIndexes = new Set(selectedIndexes);
    if (nextIndexes.has(index)) nextIndexes.delete(index);
    else nextIndexes.add(index);
    setSelectedIndexes(nextIndexes);
  }

  return (
    <>
      <ScrollContent>
        <Text color="textMuted">Tap the lines you want. You can tidy the text next.</Text>
        <Card style={styles.page}>
          {lines.map((line, index) => (
            <Touchable
              key={index}
              role="checkbox"
              aria-label={line}
              aria-checked={selectedIndexes.has(index)}
              haptic="selection"
              onPress={() => toggleLine(index)}
              style={[styles.line, selectedIndexes.has(index) && styles.selectedLine]}
            >
              <SelectionMark isSelected={selectedIndexes.has(index)} />
              <Text variant="quote" style={styles.lineText}>
                {line}
              </Text>
            </Touchable>
          ))}
        </Card>
      </ScrollContent>
      <ScreenFooter>
        <Row gap="sm">
          <Button label="Retake" icon="camera-outline" variant="tonal" onPress={onRetake} />
          <Button
            label={`Use ${formatCount(selectedIndexes.size, 'line')}`}
            isFlexible
            isDisabled={selectedIndexes.size === 0}
            onPress={() => onSubmit(joinSelectedLines(lines, selectedIndexes))}
          />
        </Row>
      </ScreenFooter>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: { gap: SPACING.xs, padding: SPACING.sm },
  line: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.iconButton,
  },
  selectedLine: { backgroundColor: colors.primaryContainer },
  lineText: {
    flex: 1,
    fontSize: TEXT_VARIANTS.body.fontSize,
    lineHeight: TEXT_VARIANTS.body.lineHeight,
  },
}));
