import type { ComponentProps, ReactNode } from 'react';

import { FoxHeading } from '@/components/fox/fox-heading';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/stack';
import { GRADIENTS } from '@/constants/colors';
import { formatCount } from '@/domain/text/format-number';
import { MissingDetailsOffer } from '@/features/missing-details';
import type { ImportResult } from '@/store/actions/import-actions';

import { CountTile } from './count-tile';
import { EarnedBadges } from './earned-badges';

interface SummaryHeaderProps {
  result: ImportResult;
  onRetry: () => void;
}

export function SummaryHeader({ result, onRetry }: SummaryHeaderProps): ReactNode {
  const { addedBookIds, duplicates, failures, unsavedCount, earnedBadgeCodes } = result;
  return (
    <>
      <FoxHeading {...describeOutcome(result)} />
      <Row gap="sm" align="stretch">
        <CountTile
          label="added"
          count={addedBookIds.length}
          icon="library"
          gradient={GRADIENTS.green}
        />
        <CountTile
          label="skipped"
          count={duplicates.length}
          icon="copy"
          gradient={GRADIENTS.blue}
        />
        <CountTile
          label="failed"
          count={failures.length}
          icon="alert-circle"
          gradient={GRADIENTS.orange}
        />
      </Row>
      {unsavedCount > 0 && (
        <Notice
          icon="alert-circle"
          tone="error"
          title={`${formatCount(unsavedCount, 'book')} didn't save`}
          message="Your phone may be out of space. Free some up, then import the file again."
        >
          <Button label="Try again" variant="outlined" isCompact onPress={onRetry} />
        </Notice>
      )}
      {unsavedCount === 0 && <MissingDetailsOffer bookIds={addedBookIds} />}
      {earnedBadgeCodes.length > 0 && <EarnedBadges codes={earnedBadgeCodes} />}
    </>
  );
}

function describeOutcome(result: ImportResult): ComponentProps<typeof FoxHeading> {
  if (result.unsavedCount > 0) {
    return { pose: 'sleeping', title: 'Import stopped', message: 'The books you had are safe.' };
  }
  if (result.addedBookIds.length > 0) {
    return { pose: 'celebrating', title: 'Welcome home', message: 'Your books are on the shelf.' };
  }
  const message =
    result.failures.length === 0
      ? 'Every book in this file is already in your library.'
      : 'No row in this file gave a new book.';
  return { pose: 'searching', title: 'Nothing new', message };
}
