import type { ReactNode } from 'react';

import { BookRow } from '@/components/books/book-row';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Tag } from '@/components/ui/tag';
import { STATUS_LABELS } from '@/domain/books/book-labels';
import type { ImportChoices } from '@/domain/import/import-choices';
import { parseRow } from '@/domain/import/parse-row';
import type { ParsedBook } from '@/domain/import/parsed-row';
import type { ImportTable } from '@/domain/import/read-table';
import { createParseContext } from '@/domain/import/row-reader';
import type { LocalDate } from '@/domain/local-date';
import { formatShortDate } from '@/domain/text/format-date';
import { useToday } from '@/hooks/use-today';

const SAMPLE_ROW_COUNT = 3;

interface SampleSectionProps {
  table: ImportTable;
  choices: ImportChoices;
}

/** The first rows as they will be imported with the current mapping and answers. */
export function SampleSection({ table, choices }: SampleSectionProps): ReactNode {
  const today = useToday();
  const context = createParseContext(table, choices, today);
  const rows = table.rows.slice(0, SAMPLE_ROW_COUNT).map((row) => parseRow(row, context));
  return (
    <Section title="The first rows">
      <Card>
        {rows.map((row) =>
          row.kind === 'book' ? (
            <BookRow
              key={row.rowNumber}
              book={row}
              detail={describeStatus(row, today)}
              accessory={
                row.rating !== null && <Tag icon="star" label={String(row.rating)} tone="accent" />
              }
            />
          ) : (
            <ListRow
              key={row.rowNumber}
              icon="close-circle"
              tone="error"
              title={`Row ${row.rowNumber}`}
              description={row.cause}
            />
          ),
        )}
      </Card>
    </Section>
  );
}

function describeStatus({ status, reads }: ParsedBook, today: LocalDate): string {
  const finishDate = status === 'finished' ? reads.at(-1)?.endedOn : null;
  const label = STATUS_LABELS[status];
  return finishDate ? `${label} ${formatShortDate(finishDate, today)}` : label;
}
