import type { ReactNode } from 'react';

import { Fox } from '@/components/fox/fox';
import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { JournalEntryKind } from '@/types/routes/journal-routes';

const MESSAGES: Record<JournalEntryKind, string> = {
  sessions: 'Each time you log pages or use the timer, it shows up here.',
  quotes: 'Found a line you love? Keep it with the quote button above.',
  notes: 'Thoughts, theories, who is who. Only you can see them.',
};

export function EmptyEntriesCard({ kind }: { kind: JournalEntryKind }): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <Fox pose="reading" size={64} />
        <Column isFlexible>
          <Text variant="bodyStrong">No {kind} yet</Text>
          <Text variant="caption" color="textMuted">
            {MESSAGES[kind]}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
