import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useLibraryStore } from '@/providers/library-provider';
import { updateSeries } from '@/store/actions/series-actions';
import { attemptWrite } from '@/store/attempt-write';

interface TotalVolumesNoticeProps {
  seriesId: string;
  totalVolumes: number;
}

export function TotalVolumesNotice({ seriesId, totalVolumes }: TotalVolumesNoticeProps): ReactNode {
  const store = useLibraryStore();
  return (
    <Notice icon="layers" tone="primary" title={`The catalogue goes up to book ${totalVolumes}`}>
      <Button
        label={`Set the total to ${totalVolumes}`}
        variant="outlined"
        isCompact
        onPress={() => attemptWrite(() => updateSeries(store, seriesId, { totalVolumes }))}
      />
    </Notice>
  );
}
