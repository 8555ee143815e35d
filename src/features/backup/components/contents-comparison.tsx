import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ListCard } from '@/components/ui/list-card';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '@/constants/typography';
import { countContents, type LibraryContents } from '@/domain/backup/count-contents';
import type { Book } from '@/domain/books/book';
import { formatNumber } from '@/domain/text/format-number';

const ROWS: { label: string; key: keyof LibraryContents }[] = [
  { label: 'Books', key: 'bookCount' },
  { label: 'Sessions', key: 'sessionCount' },
  { label: 'Quotes', key: 'quoteCount' },
  { label: 'Notes', key: 'noteCount' },
];

interface ContentsComparisonProps {
  currentBooks: readonly Book[];
  backupBooks: readonly Book[];
}

export function ContentsComparison({
  currentBooks,
  backupBooks,
}: ContentsComparisonProps): ReactNode {
  const current = countContents(currentBooks);
  const backup = countContents(backupBooks);
  return (
    <ListCard>
      <Row aria-hidden justify="flex-end" style={styles.row}>
        <Cell variant="overline" color="textMuted" align="right">
          Now
        </Cell>
        <Cell variant="overline" color="primary" align="right">
          Backup
        </Cell>
      </Row>
      {ROWS.map(({ label, key }) => (
        <Row
          key={key}
          accessible
          role="group"
          aria-label={`${label}: ${current[key]} now, ${backup[key]} in the backup`}
          style={styles.row}
        >
          <Cell variant="bodyStrong">{label}</Cell>
          <Cell color="textMuted" align="right">
            {formatNumber(current[key])}
          </Cell>
          <Cell variant="heading" color="primary" align="right">
            {formatNumber(backup[key])}
          </Cell>
        </Row>
      ))}
    </ListCard>
  );
}

function Cell(textProps: ComponentProps<typeof Text>): ReactNode {
  return <Text {...textProps} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.cell} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
  cell: { width: '33.3%' },
});
