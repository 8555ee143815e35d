import type { ReactNode } from 'react';

import { getMainTitle } from '@/domain/books/book-labels';

import { Text } from '../ui/text';

const MAX_LARGE_TITLE_LENGTH = 36;
const SUBTITLE_SEPARATOR = ': ';

/** A screen's main book title, with any subtitle smaller below it. */
export function BookTitle({ title, align }: { title: string; align?: 'center' }): ReactNode {
  const mainTitle = getMainTitle(title);
  const subtitle = title.slice(mainTitle.length + SUBTITLE_SEPARATOR.length);
  const variant = mainTitle.length > MAX_LARGE_TITLE_LENGTH ? 'bookTitle' : 'bookTitleLarge';
  return (
    <>
      <Text role="heading" variant={variant} align={align}>
        {mainTitle}
      </Text>
      {subtitle !== '' && (
        <Text variant="label" align={align}>
          {subtitle}
        </Text>
      )}
    </>
  );
}
