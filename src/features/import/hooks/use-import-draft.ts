import { useMemo, useState } from 'react';

import { analyzeTable, type TableAnalysis } from '@/domain/import/analyze-table';
import type { ImportChoices } from '@/domain/import/import-choices';
import type { ImportField } from '@/domain/import/import-fields';
import { convertHeaderToRow, type ImportTable } from '@/domain/import/read-table';

export interface ImportDraft {
  /** With the reader's column mapping. */
  table: ImportTable;
  analysis: TableAnalysis;
  choices: ImportChoices;
  isFirstRowBook: boolean;
  setIsFirstRowBook: (isFirstRowBook: boolean) => void;
  /** Undefined leaves the field out. */
  setColumn: (field: ImportField, columnIndex: number | undefined) => void;
  updateChoices: (changes: Partial<ImportChoices>) => void;
}

/** Holds the reader's edits in the preview. Defaults follow the mapping until they are changed. */
export function useImportDraft(detectedTable: ImportTable): ImportDraft {
  const [mapping, setMapping] = useState(detectedTable.mapping);
  const [isFirstRowBook, setIsFirstRowBook] = useState(false);
  const [choiceOverrides, setChoiceOverrides] = useState<Partial<ImportChoices>>({});

  const table = useMemo(
    () => ({ ...(isFirstRowBook ? convertHeaderToRow(detectedTable) : detectedTable), mapping }),
    [detectedTable, isFirstRowBook, mapping],
  );
  const analysis = useMemo(() => analyzeTable(table), [table]);

  return {
    table,
    analysis,
    choices: { ...analysis.defaultChoices, ...choiceOverrides },
    isFirstRowBook,
    setIsFirstRowBook,
    setColumn: (field, columnIndex) => setMapping({ ...mapping, [field]: columnIndex }),
    updateChoices: (changes) => setChoiceOverrides({ ...choiceOverrides, ...changes }),
  };
}
