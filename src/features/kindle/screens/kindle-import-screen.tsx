import type { ReactNode } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

import { KindlePreview } from '../components/kindle-preview';
import { KindleStart } from '../components/kindle-start';
import { usePickClippings } from '../hooks/use-pick-clippings';

export function KindleImportScreen(): ReactNode {
  const { data: result, isError, isPending, mutate: pickFile } = usePickClippings();
  return (
    <Screen>
      <ScreenHeader title="Kindle highlights" />
      {result?.status === 'parsed' ? (
        <KindlePreview parsed={result.parsed} onPickFile={() => pickFile()} />
      ) : (
        <KindleStart
          status={isError ? 'readFailed' : result?.status}
          isLoading={isPending}
          onPickFile={() => pickFile()}
        />
      )}
    </Screen>
  );
}
