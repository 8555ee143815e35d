import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { Chip } from '@/components/ui/chip';
import { Row } from '@/components/ui/stack';
import { listCustomShelves } from '@/domain/shelves/segments';
import { useLibrary } from '@/providers/library-provider';

import { FieldGroup } from './field-group';
import type { BookFieldProps } from '../../hooks/use-book-form';

/** Renders nothing until the reader has a custom shelf. */
export function ShelvesField({ control }: BookFieldProps): ReactNode {
  const { field } = useController({ control, name: 'shelfIds' });
  const shelves = listCustomShelves(useLibrary((state) => state.shelves));
  if (shelves.length === 0) return null;

  function toggleShelf(shelfId: string): void {
    const otherIds = field.value.filter((id) => id !== shelfId);
    field.onChange(field.value.includes(shelfId) ? otherIds : [...otherIds, shelfId]);
  }

  return (
    <FieldGroup label="Shelves">
      <Row gap="sm" isWrapping>
        {shelves.map((shelf) => (
          <Chip
            key={shelf.id}
            role="checkbox"
            label={shelf.name}
            icon={field.value.includes(shelf.id) ? 'checkmark' : 'add'}
            isSelected={field.value.includes(shelf.id)}
            onPress={() => toggleShelf(shelf.id)}
          />
        ))}
      </Row>
    </FieldGroup>
  );
}
