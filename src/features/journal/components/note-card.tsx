import type { ReactNode } from 'react';

import { TouchableCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { Note } from '@/domain/books/book';
import { getTimestampDate } from '@/domain/local-date';
import { formatShortDate } from '@/domain/text/format-date';
import { formatNumber } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';

export function NoteCard({ bookId, note }: { bookId: string; note: Note }): ReactNode {
  const navigation = useRootNavigation();
  const dateText = formatShortDate(getTimestampDate(note.createdAt), useToday());
  return (
    <TouchableCard
      accessibilityHint="Edits the note"
      onPress={() => navigation.navigate('NoteEditor', { bookId, noteId: note.id })}
    >
      <Text numberOfLines={8}>{note.body}</Text>
      <Row justify="space-between">
        <Text variant="caption" color="textMuted">
          {note.page === null ? dateText : `Page ${formatNumber(note.page)} · ${dateText}`}
        </Text>
        <Icon name="create-outline" size={18} color="primary" />
      </Row>
    </TouchableCard>
  );
}
