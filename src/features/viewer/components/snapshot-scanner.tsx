import { type ReactNode, useState } from 'react';

import { FoxHeading } from '@/components/fox/fox-heading';
import { IsbnEntrySheet } from '@/components/scanner/isbn-entry-sheet';
import { ScannerScreen } from '@/components/scanner/scanner-screen';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/stack';
import type { AvailableShelfCopy } from '@/domain/sharing/saved-shelf';
import { lookUpBarcode } from '@/domain/sharing/snapshot-lookup';
import { useRootNavigation } from '@/hooks/use-root-navigation';

import { MatchedBookCard } from './matched-book-card';
import { OtherEditionCheck } from './other-edition-check';
import { WishlistMatchCard } from './wishlist-match-card';
import { useCopyStatus } from '../hooks/use-copy-status';
import { useSharedShelfTitle } from '../hooks/use-saved-shelves';
import { announceScanResult, SCAN_HEADINGS } from '../scan-feedback';

interface SnapshotScannerProps {
  code: string;
  copy: AvailableShelfCopy;
  hasRefreshFailed: boolean;
}

/** The camera keeps scanning beneath a result, so a result never outlasts the book in view. */
export function SnapshotScanner({ code, copy, hasRefreshFailed }: SnapshotScannerProps): ReactNode {
  const navigation = useRootNavigation();
  const title = useSharedShelfTitle(code);
  const status = useCopyStatus(code, copy, hasRefreshFailed);
  const [barcode, setBarcode] = useState<string | null>(null);
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  // Derived on each render, so a live update of the shelf also corrects the result on screen.
  const result = barcode === null ? null : lookUpBarcode(copy.books, barcode);

  function handleScan(text: string): void {
    setBarcode(text);
    announceScanResult(lookUpBarcode(copy.books, text));
  }

  return (
    <ScannerScreen
      title={title}
      barcodeKind="ean13"
      caption={status}
      isPaused={isEntryOpen}
      onScan={handleScan}
    >
      {result === null ? (
        <FoxHeading
          pose="searching"
          title="Scan a book"
          message="Point at the barcode on the back cover."
        />
      ) : (
        <FoxHeading {...SCAN_HEADINGS[result.kind]} />
      )}
      {result?.kind === 'owned' && <MatchedBookCard book={result.book} />}
      {result?.kind === 'wishlist' && (
        <WishlistMatchCard books={copy.books} wishlistBook={result.book} />
      )}
      {result?.kind === 'notFound' && (
        <OtherEditionCheck books={copy.books} isbn13={result.isbn13} />
      )}
      <Column gap="xs">
        {result === null || result.kind === 'notIsbn' ? (
          <Button
            label="Type the ISBN"
            icon="keypad-outline"
            variant="tonal"
            onPress={() => setIsEntryOpen(true)}
          />
        ) : (
          <Button label="Scan another" icon="barcode-outline" onPress={() => setBarcode(null)} />
        )}
        <Button
          label="Search by title"
          variant="text"
          isCompact
          onPress={() => navigation.navigate('SharedShelfSearch', { code })}
        />
      </Column>
      {isEntryOpen && (
        <IsbnEntrySheet onSubmit={handleScan} onClose={() => setIsEntryOpen(false)} />
      )}
    </ScannerScreen>
  );
}
