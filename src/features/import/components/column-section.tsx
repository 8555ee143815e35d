import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { getCell, getColumnName } from '@/domain/import/column-mapping';
import { IMPORT_FIELD_NAMES, IMPORT_FIELDS, type ImportField } from '@/domain/import/import-fields';
import { getExcerpt } from '@/domain/import/normalize-text';
import type { ImportTable } from '@/domain/import/read-table';

import { ChoiceRow } from './choice-row';
import { type Choice, ChoiceSheet } from './choice-sheet';
import type { ImportDraft } from '../hooks/use-import-draft';

const MAIN_FIELDS: ImportField[] = [
  'title',
  'author',
  'isbn13',
  'status',
  'rating',
  'finishDate',
  'pageCount',
];
const EXAMPLE_ROW_COUNT = 50;

interface ColumnSectionProps {
  table: ImportTable;
  onSetColumn: ImportDraft['setColumn'];
}

export function ColumnSection({ table, onSetColumn }: ColumnSectionProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedField, setEditedField] = useState<ImportField | null>(null);
  return (
    <Section title="Columns">
      <ListCard>
        {(isExpanded ? IMPORT_FIELD_NAMES : MAIN_FIELDS).map((field) => (
          <ChoiceRow
            key={field}
            label={IMPORT_FIELDS[field].label}
            {...describeColumn(table, field)}
            onPress={() => setEditedField(field)}
          />
        ))}
        <Button
          label={isExpanded ? 'Show fewer' : 'Show reviews, series and more'}
          variant="text"
          isCompact
          onPress={() => setIsExpanded(!isExpanded)}
        />
      </ListCard>
      {editedField !== null && (
        <ChoiceSheet
          title={`Column for “${IMPORT_FIELDS[editedField].label}”`}
          choices={listColumnChoices(table)}
          selectedValue={table.mapping[editedField]}
          onSelect={(columnIndex) => onSetColumn(editedField, columnIndex)}
          onClose={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}

function describeColumn(
  { header, mapping }: ImportTable,
  field: ImportField,
): { value: string; valueColor?: 'accent' | 'textMuted' } {
  const columnIndex = mapping[field];
  if (columnIndex !== undefined) return { value: getColumnName(header, columnIndex) };
  return field === 'title'
    ? { value: 'Choose', valueColor: 'accent' }
    : { value: 'None', valueColor: 'textMuted' };
}

/** Omits the unnamed, empty columns that a spreadsheet appends. */
function listColumnChoices({ header, rows }: ImportTable): Choice<number | undefined>[] {
  const exampleRows = rows.slice(0, EXAMPLE_ROW_COUNT);
  const columns = header.flatMap((name, columnIndex) => {
    const example = exampleRows.map(({ cells }) => getCell(cells, columnIndex)).find(Boolean);
    if (name === '' && example === undefined) return [];
    const title = getColumnName(header, columnIndex);
    return { value: columnIndex, title, description: example && getExcerpt(example) };
  });
  return [{ value: undefined, title: 'None' }, ...columns];
}
