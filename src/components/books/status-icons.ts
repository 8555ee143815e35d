import type { BookStatus } from '@/domain/books/book';

import type { IconName } from '../ui/icon';

export const STATUS_ICONS: Record<BookStatus, IconName> = {
  wishlist: 'gift',
  tbr: 'library',
  reading: 'book',
  finished: 'checkmark-circle',
  dnf: 'pause-circle',
};
