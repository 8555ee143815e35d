import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

import { FileImport } from '../components/file-import';
import { ImportStart } from '../components/import-start';
import { type PickedTable, usePickTable } from '../hooks/use-pick-table';

export function ImportScreen(): ReactNode {
  const pickMutation = usePickTable();
  const [pickedTable, setPickedTable] = useState<PickedTable | null>(null);

  function pickFile(): void {
    pickMutation.mutate(undefined, {
      // Cancelling the picker keeps the current file.
      onSuccess: (nextTable) => setPickedTable(nextTable ?? pickedTable),
      onError: () => setPickedTable(null),
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Import" />
      {pickedTable ? (
        <FileImport key={pickedTable.id} pickedTable={pickedTable} onPickFile={pickFile} />
      ) : (
        <ImportStart
          error={pickMutation.error}
          isReading={pickMutation.isPending}
          onPickFile={pickFile}
        />
      )}
    </Screen>
  );
}
