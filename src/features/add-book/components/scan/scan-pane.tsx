import { type ReactNode, useState } from 'react';

import { IsbnEntrySheet } from '@/components/scanner/isbn-entry-sheet';
import { Scanner } from '@/components/scanner/scanner';
import { Button } from '@/components/ui/button';
import { ScrollContent } from '@/components/ui/scroll-content';
import { BORDER_WIDTH, RADII } from '@/constants/layout';
import { type BookDraft, getDestination } from '@/domain/book-entry/book-fields';
import { createThemedStyles } from '@/providers/theme-context';

import { SCAN_CAPTIONS } from './scan-captions';
import { useSingleScan } from '../../hooks/use-single-scan';
import { BulkAddOptions } from '../bulk-add-options';
import { ScanErrorNotice } from './scan-error-notice';

interface ScanPaneProps {
  shelfId: string | undefined;
  onDraft: (draft: BookDraft) => void;
}

export function ScanPane({ shelfId, onDraft }: ScanPaneProps): ReactNode {
  const styles = useStyles();
  const { isLookingUp, scanError, handleScan } = useSingleScan(getDestination(shelfId), onDraft);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  return (
    <ScrollContent>
      <Scanner
        barcodeKind="ean13"
        caption={isLookingUp ? SCAN_CAPTIONS.loading : SCAN_CAPTIONS.ready}
        isPaused={isLookingUp || isEntryOpen}
        onScan={handleScan}
        style={styles.scanner}
      />
      {scanError && (
        <ScanErrorNotice scanError={scanError} onRetry={handleScan} onDraft={onDraft} />
      )}
      <Button
        label="Type the ISBN"
        icon="keypad-outline"
        variant="tonal"
        isLoading={isLookingUp}
        onPress={() => setIsEntryOpen(true)}
      />
      <BulkAddOptions shelfId={shelfId} />
      {isEntryOpen && (
        <IsbnEntrySheet onSubmit={handleScan} onClose={() => setIsEntryOpen(false)} />
      )}
    </ScrollContent>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scanner: {
    minHeight: 270,
    borderRadius: RADII.sheet,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
}));
