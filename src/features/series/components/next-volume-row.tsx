import type { ReactNode } from 'react';

import { BookCover } from '@/components/books/book-cover';
import { IconTile } from '@/components/ui/icon-tile';
import { RowContent } from '@/components/ui/row-content';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import type { NextVolume } from '@/domain/series/next-volume';

interface NextVolumeRowProps {
  nextVolume: NextVolume | undefined;
  accessory?: ReactNode;
}

export function NextVolumeRow({ nextVolume, accessory }: NextVolumeRowProps): ReactNode {
  const { overline, title } = describeNextVolume(nextVolume);
  return (
    <Row gap="md">
      {nextVolume === undefined && <IconTile icon="checkmark-done" />}
      {nextVolume?.book === null && <IconTile icon="help" tone="accent" />}
      {nextVolume?.book && <BookCover book={nextVolume.book} width={32} />}
      <RowContent accessory={accessory}>
        <Text variant="overline" color="primary">
          {overline}
        </Text>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
      </RowContent>
    </Row>
  );
}

function describeNextVolume(nextVolume: NextVolume | undefined): {
  overline: string;
  title: string;
} {
  if (nextVolume === undefined) return { overline: 'All caught up', title: 'Nothing left to read' };
  const { book, seriesNumber } = nextVolume;
  const prefix = book?.status === 'reading' ? 'Reading' : 'Next';
  return {
    overline: seriesNumber === null ? prefix : `${prefix} · Book ${seriesNumber}`,
    title: book?.title ?? 'Not in your library',
  };
}
