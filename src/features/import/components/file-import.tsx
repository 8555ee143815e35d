import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { showInfoToast } from '@/lib/toast';

import { ImportPreview } from './import-preview';
import { ImportProgress } from './import-progress';
import { ImportSummary } from './import-summary';
import { useImportDraft } from '../hooks/use-import-draft';
import type { PickedTable } from '../hooks/use-pick-table';
import { useRunImport } from '../hooks/use-run-import';

interface FileImportProps {
  pickedTable: PickedTable;
  onPickFile: () => void;
}

/** One file's preview, progress and summary. The reader's answers outlast an Undo or a failure. */
export function FileImport({ pickedTable, onPickFile }: FileImportProps): ReactNode {
  const draft = useImportDraft(pickedTable.table);
  const { startImport, progress, result, clearResult } = useRunImport();

  // Leaving would lose the summary and its Undo.
  usePreventRemove(progress !== null, () => showInfoToast('The import is nearly done'));

  if (progress !== null) return <ImportProgress fraction={progress} />;
  if (result) return <ImportSummary result={result} onReturnToPreview={clearResult} />;
  return (
    <ImportPreview
      pickedTable={pickedTable}
      draft={draft}
      onPickFile={onPickFile}
      onImport={startImport}
    />
  );
}
