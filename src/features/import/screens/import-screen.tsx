import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

import { FileImport } from '../components/file-import';
import { ImportStart } from '../components/import-start';
import { type PickedTable, usePickTable } from '../hooks/use-pick-table';

export function ImportScreen(): ReactNode {
  const picking = usePickTable();
  const [picked, setPicked] = useState<PickedTable | null>(null);

  function pickFile(): void {
    picking.mutate(undefined, {
      // Cancelling the picker keeps the current file.
      onSuccess: (nextPicked) => setPicked(nextPicked ?? picked),
      onError: () => setPicked(null),
    });
  }

  return (
    <Screen>
      <ScreenHeader title="Import" />
      {picked ? (
        <FileImport key={picked.id} picked={picked} onPickFile={pickFile} />
      ) : (
        <ImportStart error={picking.error} isReading={picking.isPending} onPickFile={pickFile} />
      )}
    </Screen>
  );
}
