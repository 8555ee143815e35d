import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

import { FileImport } from '../components/file-import';
import { ImportStart } from '../components/import-start';
import { usePickTable } from '../hooks/use-pick-table';

export function ImportScreen(): ReactNode {
  const picking = usePickTable();
  const pickFile = (): void => picking.mutate();
  return (
    <Screen>
      <ScreenHeader title="Import" />
      {picking.data ? (
        <FileImport key={picking.submittedAt} picked={picking.data} onPickFile={pickFile} />
      ) : (
        <ImportStart error={picking.error} isReading={picking.isPending} onPickFile={pickFile} />
      )}
    </Screen>
  );
}
