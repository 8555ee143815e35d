import type { ReactNode } from 'react';

import { SnapshotBookRow } from '@/components/books/snapshot-book-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import type { SnapshotBook } from '@/domain/sharing/snapshot';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/providers/theme-context';

interface MatchedBookCardProps {
  book: SnapshotBook;
  warning?: string;
}

export function MatchedBookCard({ book, warning }: MatchedBookCardProps): ReactNode {
  const styles = useStyles();
  useAnnouncement(warning);
  return (
    <Card style={[styles.card, warning !== undefined && styles.warningCard]}>
      {warning !== undefined && (
        <Row gap="sm">
          <Icon name="warning" color="accent" />
          <Text role="alert" variant="bodyStrong" color="accent" style={styles.warning}>
            {warning}
          </Text>
        </Row>
      )}
      <SnapshotBookRow book={book} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: SPACING.sm, paddingVertical: SPACING.md, backgroundColor: colors.background },
  warningCard: { borderColor: colors.accent },
  warning: { flexShrink: 1 },
}));
