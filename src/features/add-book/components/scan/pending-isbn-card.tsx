import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/layout';
import { STATUS_LABELS } from '@/domain/books/book-labels';
import type { PendingIsbn } from '@/domain/books/pending-isbn';
import { getTimestampDate } from '@/domain/local-date';
import { formatRelativeDate } from '@/domain/text/format-date';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';
import { showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { removePendingIsbn, savePendingIsbn } from '@/store/actions/pending-isbn-actions';
import { attemptWrite } from '@/store/attempt-write';

import type { PendingLookups } from '../../hooks/use-pending-lookups';
import { LOOKUP_FAILURE_TITLES } from '../../lookup-failure-titles';

interface PendingIsbnCardProps {
  pendingIsbn: PendingIsbn;
  lookups: PendingLookups;
  isOnline: boolean;
}

export function PendingIsbnCard({
  pendingIsbn,
  lookups,
  isOnline,
}: PendingIsbnCardProps): ReactNode {
  const store = useLibraryStore();
  const navigation = useRootNavigation();
  const today = useToday();
  const { isbn13, status, scannedAt } = pendingIsbn;
  const isMissing = lookups.missingIsbns.includes(isbn13);
  const isBusy = lookups.activeIsbn !== null;
  const scanDate = formatRelativeDate(getTimestampDate(scannedAt), today);

  function removeScan(): void {
    attemptWrite(() => {
      removePendingIsbn(store, isbn13);
      const restoreScan = (): boolean => attemptWrite(() => savePendingIsbn(store, pendingIsbn));
      showSuccessToast('Scan removed', { action: { label: 'Undo', onPress: restoreScan } });
    });
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon={isMissing ? 'help' : 'barcode-outline'}
        tone={isMissing ? 'accent' : 'primary'}
        title={isbn13}
        description={
          isMissing ? LOOKUP_FAILURE_TITLES.missing : `${scanDate} · for ${STATUS_LABELS[status]}`
        }
        trailing={
          <IconButton
            icon="trash-outline"
            label={`Remove ${isbn13}`}
            variant="destructiveText"
            isDisabled={isBusy}
            onPress={removeScan}
          />
        }
      />
      <Row gap="sm">
        {!isMissing && (
          <Button
            label="Look up"
            accessibilityLabel={`Look up ${isbn13}`}
            icon="search"
            variant="tonal"
            isCompact
            isFlexible
            isLoading={lookups.activeIsbn === isbn13}
            isDisabled={isBusy || !isOnline}
            onPress={() => lookups.lookUpIsbns([pendingIsbn])}
          />
        )}
        <Button
          label="Add details"
          accessibilityLabel={`Add details for ${isbn13}`}
          icon="create-outline"
          variant="outlined"
          isCompact
          isFlexible
          isDisabled={isBusy}
          onPress={() => navigation.navigate('CompletePendingIsbn', { isbn13 })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: SPACING.xs },
});
