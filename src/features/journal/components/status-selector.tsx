import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { STATUS_ICONS } from '@/components/books/status-icons';
import { ActionSheet } from '@/components/ui/action-sheet';
import { useButtonVariantStyles } from '@/components/ui/button-variants';
import { Icon } from '@/components/ui/icon';
import type { ListRowProps } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import type { Book, BookStatus } from '@/domain/books/book';
import { STATUS_LABELS } from '@/domain/books/book-labels';
import { isRereadPending, isResumePending } from '@/domain/books/book-status';
import { listStatusActions, type StatusAction } from '@/domain/books/status-actions';

import { useStatusAction } from '../hooks/use-status-action';

const ACTION_ROWS: Record<StatusAction, ListRowProps> = {
  wishlist: buildStatusRow('wishlist', 'A book you would like to have'),
  tbr: buildStatusRow('tbr', 'Save it for later'),
  reading: buildStatusRow('reading', 'Start reading today'),
  finished: buildStatusRow('finished', 'You reached the end'),
  dnf: buildStatusRow('dnf', 'Set it aside and keep your place'),
  readAgain: {
    title: 'Read again',
    icon: 'refresh',
    description: 'Start afresh and keep your history',
  },
  resume: { title: 'Resume', icon: 'play', description: 'Carry on from where you stopped' },
  markFinished: {
    title: 'Mark finished',
    icon: STATUS_ICONS.finished,
    description: 'You have read it already',
  },
};

export function StatusSelector({ book }: { book: Book }): ReactNode {
  const { outlined } = useButtonVariantStyles();
  const runStatusAction = useStatusAction(book.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const actions = listStatusActions(book).map((action) => ({
    ...getActionRow(book, action),
    onPress: () => runStatusAction(action),
  }));

  return (
    <>
      <Touchable
        aria-label={`Status: ${STATUS_LABELS[book.status]}`}
        haptic="selection"
        onPress={() => setIsSheetOpen(true)}
        style={[outlined, styles.button]}
      >
        <Icon name={STATUS_ICONS[book.status]} size={17} color="primary" />
        <Text variant="label" style={styles.label}>
          {STATUS_LABELS[book.status]}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {isSheetOpen && (
        <ActionSheet
          title="Change status"
          actions={actions}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function getActionRow(book: Book, action: StatusAction): ListRowProps {
  if (action === 'markFinished' && isRereadPending(book)) {
    return { ...ACTION_ROWS.markFinished, description: 'Put it back without adding a read' };
  }
  if (action === 'reading' && isResumePending(book)) {
    return { ...ACTION_ROWS.reading, description: ACTION_ROWS.resume.description };
  }
  return ACTION_ROWS[action];
}

function buildStatusRow(status: BookStatus, description: string): ListRowProps {
  return { title: STATUS_LABELS[status], icon: STATUS_ICONS[status], description };
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
  },
  label: { flexShrink: 1 },
});
