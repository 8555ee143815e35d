import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListCard } from '@/components/ui/list-card';
import { ListRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { UNREADABLE_FILE_TEXT } from '@/constants/storage-texts';
import { MAX_CLIPPINGS_MEGABYTES } from '@/domain/kindle/parse-clippings';

const FAILURE_TEXTS = {
  tooLarge: {
    title: `This file is over ${MAX_CLIPPINGS_MEGABYTES} MB`,
    message: 'Split it in a text editor, and import the parts in turn.',
  },
  noClippings: {
    title: 'This file has no Kindle highlights',
    message: 'Choose My Clippings.txt as your Kindle wrote it, or save your copy as UTF-8.',
  },
  readFailed: UNREADABLE_FILE_TEXT,
};

interface KindleStartProps {
  /** The outcome of the previous attempt. */
  status: keyof typeof FAILURE_TEXTS | 'cancelled' | undefined;
  isLoading: boolean;
  onPickFile: () => void;
}

export function KindleStart({ status, isLoading, onPickFile }: KindleStartProps): ReactNode {
  return (
    <>
      <ScrollContent>
        <EmptyState
          pose="reading"
          isCompact
          title="Bring your highlights"
          message="Each one joins its book. You see a preview first, and nothing is added twice."
        />
        <ListCard>
          <ListRow
            icon="laptop"
            title="Connect your Kindle"
            description="Plug it into a computer"
          />
          <ListRow
            icon="folder-open"
            title="Find My Clippings.txt"
            description="It's in the documents folder"
          />
          <ListRow
            icon="phone-portrait"
            title="Send it to this phone"
            description="By mail, AirDrop or a cloud drive"
          />
        </ListCard>
      </ScrollContent>
      <ScreenFooter>
        {status && status !== 'cancelled' && (
          <Notice icon="alert-circle" tone="error" {...FAILURE_TEXTS[status]} />
        )}
        <Button
          label="Choose file"
          icon="document-text-outline"
          isLoading={isLoading}
          onPress={onPickFile}
        />
      </ScreenFooter>
    </>
  );
}
