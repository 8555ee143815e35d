import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { showInfoToast } from '@/lib/toast';

import { ImportPreview } from '../components/import-preview';
import { ImportProgress } from '../components/import-progress';
import { ImportStart } from '../components/import-start';
import { ImportSummary } from '../components/import-summary';
import { usePickTable } from '../hooks/use-pick-table';
import { useRunImport } from '../hooks/use-run-import';

export function ImportScreen(): ReactNode {
  const picking = usePickTable();
  const { startImport, progress, result, clearResult } = useRunImport();
  const pickFile = (): void => picking.mutate();

  // Leaving would lose the summary and its Undo.
  usePreventRemove(progress !== null, () => showInfoToast('The import is nearly done'));

  function renderStage(): ReactNode {
    if (progress !== null) return <ImportProgress fraction={progress} />;
    if (result) return <ImportSummary result={result} onReturnToPreview={clearResult} />;
    if (picking.data) {
      return <ImportPreview picked={picking.data} onPickFile={pickFile} onImport={startImport} />;
    }
    return <ImportStart error={picking.error} isReading={picking.isPending} onPickFile={pickFile} />;
  }

  return (
    <Screen>
      <ScreenHeader title="Import" />
      {renderStage()}
    </Screen>
  );
}
