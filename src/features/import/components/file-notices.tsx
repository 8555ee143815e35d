import { type ReactNode, useMemo } from 'react';

import { Notice } from '@/components/ui/notice';
import { countMisencodedRows, ENCODING_ADVICE } from '@/domain/import/encoding-errors';
import { IMPORT_ERROR_TEXTS } from '@/domain/import/import-error-texts';
import type { ImportTable } from '@/domain/import/read-table';
import { formatCount } from '@/domain/text/format-number';

/** What the reader should correct before importing. */
export function FileNotices({ table }: { table: ImportTable }): ReactNode {
  const misencodedCount = useMemo(() => countMisencodedRows(table), [table]);
  const { title, message } = IMPORT_ERROR_TEXTS.noTitleColumn;
  return (
    <>
      {table.mapping.title === undefined && (
        <Notice icon="help-circle" title={title} message={message} />
      )}
      {misencodedCount > 0 && (
        <Notice
          icon="warning"
          title={`${formatCount(misencodedCount, 'row has', 'rows have')} unreadable letters`}
          message={`${ENCODING_ADVICE} and choose it again, or those books are left out.`}
        />
      )}
    </>
  );
}
