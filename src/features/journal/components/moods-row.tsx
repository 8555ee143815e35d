import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { TouchableRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { Row } from '@/components/ui/stack';
import type { Book } from '@/domain/books/book';
import { formatMood, hasMood, listMoodOptions, toggleMood } from '@/domain/books/moods';
import { useBookUpdate } from '@/hooks/use-book-update';

export function MoodsRow({ book }: { book: Book }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <TouchableRow
        icon="happy"
        title="Mood"
        description={book.moods.map(formatMood).join(', ') || 'How does it feel?'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <MoodsSheet book={book} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function MoodsSheet({ book, onClose }: { book: Book; onClose: () => void }): ReactNode {
  const { applyUpdate } = useBookUpdate(book.id);
  // Fixed while the sheet is open, so that an imported mood can be selected again.
  const [moods] = useState(() => listMoodOptions(book));
  return (
    <Sheet title="This book feels…" onClose={onClose}>
      <Row gap="sm" isWrapping>
        {moods.map((mood) => (
          <Chip
            key={mood}
            role="checkbox"
            label={formatMood(mood)}
            isSelected={hasMood(book, mood)}
            onPress={() => applyUpdate((storedBook) => toggleMood(storedBook, mood))}
          />
        ))}
      </Row>
      <Button label="Done" onPress={onClose} />
    </Sheet>
  );
}
