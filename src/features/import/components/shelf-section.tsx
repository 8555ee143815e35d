import type { ReactNode } from 'react';

import { ChipGroup } from '@/components/ui/chip-group';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { Row } from '@/components/ui/stack';
import { Tag } from '@/components/ui/tag';
import { DEFAULT_SHELF_LIMIT } from '@/domain/import/import-choices';
import { formatCount, formatNumber } from '@/domain/text/format-number';

import { Question } from './question';
import type { ImportDraft } from '../hooks/use-import-draft';

const MAX_LISTED_SHELVES = 8;

/** Shows the shelves that the import creates, and lets the reader limit a long list of tags. */
export function ShelfSection({ draft }: { draft: ImportDraft }): ReactNode {
  const { tags } = draft.analysis;
  if (tags.length === 0) return null;
  const shelfTags = tags.slice(0, draft.choices.shelfLimit);
  const unlistedCount = shelfTags.length - MAX_LISTED_SHELVES;
  const noteTagCount = tags.length - shelfTags.length;

  return (
    <Section title="Shelves and tags">
      <ListCard>
        <Question
          title={`${formatCount(shelfTags.length, 'shelf', 'shelves')} on your Shelf tab`}
          hint={
            noteTagCount === 0
              ? 'They follow Wishlist, TBR, Reading and Finished.'
              : `${formatCount(noteTagCount, 'other tag is', 'other tags are')} kept in the books' notes.`
          }
        >
          {tags.length > DEFAULT_SHELF_LIMIT && (
            <ChipGroup
              label="Tags that become shelves"
              isSegmented
              options={[
                { value: DEFAULT_SHELF_LIMIT, label: `Top ${DEFAULT_SHELF_LIMIT}` },
                { value: tags.length, label: `All ${formatNumber(tags.length)}` },
                { value: 0, label: 'None' },
              ]}
              value={shelfTags.length}
              onChange={(shelfLimit) => draft.updateChoices({ shelfLimit })}
            />
          )}
          {shelfTags.length > 0 && (
            <Row gap="sm" isWrapping>
              {shelfTags.slice(0, MAX_LISTED_SHELVES).map(({ name }) => (
                <Tag key={name} label={name} />
              ))}
              {unlistedCount > 0 && (
                <Tag label={`${formatNumber(unlistedCount)} more`} tone="neutral" />
              )}
            </Row>
          )}
        </Question>
      </ListCard>
    </Section>
  );
}
