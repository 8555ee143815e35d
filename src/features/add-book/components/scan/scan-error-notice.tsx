import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import type { BookDraft } from '@/domain/book-entry/book-fields';
import { getBookFields } from '@/domain/book-entry/edit-book';
import { STATUS_LABELS } from '@/domain/books/book-labels';
import { useBook } from '@/hooks/use-book';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';

import { SCAN_CAPTIONS } from './scan-captions';
import type { ScanError } from '../../hooks/use-single-scan';
import { LOOKUP_FAILURE_TITLES } from '../../lookup-failure-titles';

interface ScanErrorNoticeProps {
  scanError: ScanError;
  onRetry: (isbn13: string) => void;
  onDraft: (draft: BookDraft) => void;
}

export function ScanErrorNotice({ scanError, onRetry, onDraft }: ScanErrorNoticeProps): ReactNode {
  if (scanError.kind === 'duplicate')
    return <DuplicateNotice bookId={scanError.book.id} onDraft={onDraft} />;
  if (scanError.kind === 'notIsbn') {
    return (
      <Notice
        icon={SCAN_CAPTIONS.notIsbn.icon}
        title={SCAN_CAPTIONS.notIsbn.text}
        message="Look for one starting 978 or 979, perhaps inside the cover, or type the ISBN."
      />
    );
  }
  const { kind, isbn13, isSaved } = scanError;
  return (
    <Notice
      icon="cloud-offline"
      title={LOOKUP_FAILURE_TITLES[kind]}
      message={isSaved ? `${isbn13} is in your saved scans, to look up later.` : undefined}
    >
      <Button
        label="Add it manually"
        isCompact
        onPress={() => onDraft({ source: 'scan', isbn13 })}
      />
      {kind === 'unreachable' && (
        <Button label="Try again" variant="outlined" isCompact onPress={() => onRetry(isbn13)} />
      )}
    </Notice>
  );
}

interface DuplicateNoticeProps {
  bookId: string;
  onDraft: (draft: BookDraft) => void;
}

function DuplicateNotice({ bookId, onDraft }: DuplicateNoticeProps): ReactNode {
  const navigation = useRootNavigation();
  const allSeries = useLibrary((state) => state.series);
  const book = useBook(bookId);
  if (book === undefined) return null;
  return (
    <Notice
      icon="library"
      title="Already in your library"
      message={`${book.title} · ${STATUS_LABELS[book.status]}`}
    >
      <Button
        label="Open it"
        isCompact
        onPress={() => navigation.navigate('BookJournal', { bookId })}
      />
      <Button
        label="Add a second copy"
        variant="outlined"
        isCompact
        onPress={() =>
          onDraft({ ...getBookFields(book, allSeries), source: 'scan', copyOfBookId: bookId })
        }
      />
    </Notice>
  );
}
