import { type ReactNode, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Icon } from '@/components/ui/icon';
import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';

import { CopyFields } from './copy-fields';
import { GenreField } from './genre-field';
import { SeriesField } from './series-field';
import type { BookFieldProps } from '../../hooks/use-book-form';

const DETAIL_FIELDS = [
  'seriesName',
  'seriesNumber',
  'genre',
  'format',
  'durationMinutes',
  'estMinutes',
  'owned',
] as const;

interface MoreDetailsProps extends BookFieldProps {
  isAlwaysOpen: boolean;
}

/** The optional fields, behind one row. An edited field is never hidden, so neither is its error. */
export function MoreDetails({ control, isAlwaysOpen }: MoreDetailsProps): ReactNode {
  const { dirtyFields } = useFormState({ control });
  const [seriesName, genre] = useWatch({ control, name: ['seriesName', 'genre'] });
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen && DETAIL_FIELDS.some((name) => dirtyFields[name])) setIsOpen(true);

  if (isOpen || isAlwaysOpen) {
    return (
      <>
        <SeriesField control={control} />
        <GenreField control={control} />
        <CopyFields control={control} />
      </>
    );
  }
  const summary = [seriesName, genre].filter((text) => text !== '').join(' · ');
  return (
    <ListCard>
      <TouchableRow
        icon="options"
        title="More details"
        description={summary === '' ? 'Series, genre and format' : summary}
        trailing={<Icon name="chevron-down" size={18} color="textMuted" />}
        onPress={() => setIsOpen(true)}
      />
    </ListCard>
  );
}
