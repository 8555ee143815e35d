import { type ReactNode, useState } from 'react';

import { IsbnEntrySheet } from '@/components/scanner/isbn-entry-sheet';
import { ScannerScreen } from '@/components/scanner/scanner-screen';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { getDestination } from '@/domain/book-entry/book-fields';
import { formatCount } from '@/domain/text/format-number';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { showSuccessToast } from '@/lib/toast';
import type { ScreenProps } from '@/types/navigation';

import { BatchEntryList } from '../components/scan/batch-entry-list';
import { SCAN_CAPTIONS } from '../components/scan/scan-captions';
import { StatusChips } from '../components/status-chips';
import { useAnnounceAdditions } from '../hooks/use-announce-additions';
import { useBatchScan } from '../hooks/use-batch-scan';

export function BatchScanScreen({ route }: ScreenProps<'BatchScan'>): ReactNode {
  const navigation = useRootNavigation();
  const announceAdditions = useAnnounceAdditions();
  const [destination, setDestination] = useState(() => getDestination(route.params.shelfId));
  const [isEntryOpen, setIsEntryOpen] = useState(false);
  const { entries, warning, handleScan, undoAddition } = useBatchScan(destination);
  const additions = entries.filter((entry) => entry.kind === 'added');
  const summary = `${formatCount(additions.length, 'book')} added`;
  useAnnouncement(additions.length > 0 ? summary : undefined);

  function finishScanning(): void {
    const hasPendingScans = entries.some(({ kind }) => kind !== 'added' && kind !== 'duplicate');
    navigation.popToTop();
    if (hasPendingScans) navigation.navigate('PendingIsbns');
    if (additions.length > 0) showSuccessToast(summary);
    announceAdditions(additions);
  }

  return (
    <ScannerScreen
      title="Scan several books"
      barcodeKind="ean13"
      caption={SCAN_CAPTIONS[warning ?? 'ready']}
      isPaused={isEntryOpen}
      onScan={handleScan}
      hasList
    >
      <Row justify="space-between" gap="sm" isWrapping>
        <Text variant="overline" color="textMuted">
          Next scan goes to
        </Text>
        <Text variant="label" color="primary">
          {additions.length > 0 && summary}
        </Text>
      </Row>
      <StatusChips
        value={destination.status}
        onChange={(status) => setDestination({ ...destination, status })}
        isCompact
      />
      <BatchEntryList entries={entries} onUndo={undoAddition} />
      <Row gap="sm">
        <Button
          label="Type the ISBN"
          variant="tonal"
          isFlexible
          onPress={() => setIsEntryOpen(true)}
        />
        <Button label="Done" isFlexible onPress={finishScanning} />
      </Row>
      {isEntryOpen && (
        <IsbnEntrySheet onSubmit={handleScan} onClose={() => setIsEntryOpen(false)} />
      )}
    </ScannerScreen>
  );
}
