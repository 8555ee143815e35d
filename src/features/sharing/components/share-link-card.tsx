import { type ReactNode, useMemo } from 'react';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { BORDER_WIDTH, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/layout';
import { formatShareCode } from '@/domain/sharing/share-code';
import { hasPendingUpload, type ShareLink } from '@/domain/sharing/share-link';
import { countShareableBooksByShelfId } from '@/domain/sharing/snapshot';
import { ALL_BOOKS_SHELF_ID } from '@/domain/shelves/shelf';
import { formatCount, formatNumber } from '@/domain/text/format-number';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import { useTextSharing } from '@/hooks/use-text-sharing';
import { useLibrary } from '@/providers/library-provider';
import { createThemedStyles } from '@/providers/theme-context';

import { useUploadBlocker } from '../hooks/use-upload-blocker';
import { ALL_BOOKS_LABEL } from '../sharing-text';
import { ShareQrCode } from './share-qr-code';

export function ShareLinkCard({ link }: { link: ShareLink }): ReactNode {
  const styles = useStyles();
  const isTwoPane = useIsTwoPane();
  const { copyText } = useTextSharing();
  const codeText = formatShareCode(link.code);
  return (
    <Card style={styles.card}>
      <StatusTag link={link} />
      <ShareQrCode url={link.url} size={isTwoPane ? 420 : 164} />
      <Touchable
        aria-label={`Copy code ${codeText}`}
        onPress={() => copyText(link.code, 'Code copied')}
        style={styles.codeButton}
      >
        <Text variant="shareCode" style={styles.code}>
          {codeText}
        </Text>
        <Icon name="copy-outline" size={18} color="textMuted" />
      </Touchable>
      <ShelfCounts shelfIds={link.shelfIds} />
    </Card>
  );
}

function StatusTag({ link }: { link: ShareLink }): ReactNode {
  const blocker = useUploadBlocker(link.shelfIds);
  if (blocker !== null) return <Tag icon="pause-circle" tone="accent" label="Updates paused" />;
  if (hasPendingUpload(link)) return <Tag icon="time" tone="accent" label="Update pending" />;
  return (
    <Tag
      icon="checkmark-circle"
      label={`Up to date · ${formatCount(link.uploadedBookCount, 'book')}`}
    />
  );
}

function ShelfCounts({ shelfIds }: { shelfIds: readonly string[] }): ReactNode {
  const styles = useStyles();
  const books = useLibrary((state) => state.books);
  const shelves = useLibrary((state) => state.shelves).filter(({ id }) => shelfIds.includes(id));
  const countsByShelfId = useMemo(() => countShareableBooksByShelfId(books), [books]);
  return (
    <Row gap="sm" justify="center" isWrapping>
      {shelves.map(({ id, name }) => (
        <Row key={id} gap="sm" style={styles.shelf}>
          <Text variant="label" numberOfLines={1} style={styles.shelfName}>
            {id === ALL_BOOKS_SHELF_ID ? ALL_BOOKS_LABEL : name}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatNumber(countsByShelfId[id] ?? 0)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.gutter },
  codeButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  code: { flexShrink: 1 },
  shelf: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.chip,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
  shelfName: { flexShrink: 1 },
}));
