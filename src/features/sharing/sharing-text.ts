import type { UploadBlocker } from '@/domain/sharing/share-link';
import { MAX_SNAPSHOT_BOOK_COUNT } from '@/domain/sharing/snapshot';
import { formatNumber } from '@/domain/text/format-number';

/** Names the shelf of all books, which in a snapshot lacks the borrowed ones. */
export const ALL_BOOKS_LABEL = 'Wishlist and all I own';

export const UPLOAD_BLOCKER_TEXT: Record<UploadBlocker, { title: string; message: string }> = {
  incompleteLibrary: {
    title: "Part of your library can't be read",
    message:
      'An incomplete list would mislead people, so none is sent. Restore a backup from Profile.',
  },
  missingShelf: {
    title: 'A shared shelf is no longer on this phone',
    message: 'People still see the last list. To change it, stop sharing and make a new link.',
  },
  tooManyBooks: {
    title: 'Too many books for one link',
    message: `A link holds up to ${formatNumber(MAX_SNAPSHOT_BOOK_COUNT)} books. Make one with fewer shelves.`,
  },
};
