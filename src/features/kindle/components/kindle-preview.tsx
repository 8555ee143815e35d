import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ChipGroup } from '@/components/ui/chip-group';
import { EmptyState } from '@/components/ui/empty-state';
import { MetricRow } from '@/components/ui/metric-row';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { VirtualList } from '@/components/ui/virtual-list';
import type { KindleBookChoices } from '@/domain/kindle/apply-clippings';
import type { ParsedClippings } from '@/domain/kindle/parse-clippings';
import { planKindleImport } from '@/domain/kindle/plan-kindle-import';
import { formatNumber } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useSaveOnce } from '@/hooks/use-save-once';
import { showSuccessToast } from '@/lib/toast';
import { useLibraryStore } from '@/providers/library-provider';
import { importKindleClippings } from '@/store/actions/kindle-actions';

import { BookClippingsCard } from './book-clippings-card';
import { describeAdditions, describeSkippedEntries } from '../clipping-counts';

const STATUS_OPTIONS = [
  { value: 'tbr', label: 'TBR' },
  { value: 'finished', label: 'Finished, no date' },
] as const;

const OWNERSHIP_OPTIONS = [
  { value: 'notOwned', label: 'Not owned' },
  { value: 'owned', label: 'I own them' },
] as const;

// The file also lists personal documents and loans, and a share link publishes owned titles.
const DEFAULT_CHOICES: KindleBookChoices = { status: 'tbr', owned: false };

interface KindlePreviewProps {
  parsed: ParsedClippings;
  onPickFile: () => void;
}

export function KindlePreview({ parsed, onPickFile }: KindlePreviewProps): ReactNode {
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const saveOnce = useSaveOnce();
  const [plan] = useState(() => planKindleImport(parsed.clippings, store.getState().books));
  const [choices, setChoices] = useState(DEFAULT_CHOICES);
  const newBookCount = plan.additions.filter(({ libraryBook }) => libraryBook === undefined).length;
  const skippedText = describeSkippedEntries(parsed, plan);

  function importClippings(): void {
    const badgeCodes = importKindleClippings(store, parsed.clippings, choices);
    showSuccessToast(`Added ${describeAdditions(plan.quoteCount, plan.noteCount)}`);
    navigation.popTo('Tabs', { screen: 'Quotes' });
    if (badgeCodes.length > 0) navigation.navigate('Celebration', { badgeCodes });
  }

  if (plan.additions.length === 0) {
    return (
      <ScrollContent>
        <EmptyState pose="sleeping" title="Nothing new in this file" message={skippedText}>
          <Button label="Choose another file" variant="tonal" onPress={onPickFile} />
        </EmptyState>
      </ScrollContent>
    );
  }

  const header = (
    <>
      <Card>
        <MetricRow
          metrics={[
            { value: formatNumber(plan.quoteCount), label: 'Quotes' },
            { value: formatNumber(plan.noteCount), label: 'Notes' },
            { value: formatNumber(newBookCount), label: 'New books' },
          ]}
        />
        <Text variant="caption" color="textMuted" align="center">
          {skippedText}
        </Text>
      </Card>
      {newBookCount > 0 && (
        <>
          <Section title="Shelve new books as">
            <ChipGroup
              label="Shelve new books as"
              options={STATUS_OPTIONS}
              value={choices.status}
              onChange={(status) => setChoices({ ...choices, status })}
              isSegmented
            />
          </Section>
          <Section title="Do you own the new books?">
            <ChipGroup
              label="Do you own the new books?"
              options={OWNERSHIP_OPTIONS}
              value={choices.owned ? 'owned' : 'notOwned'}
              onChange={(ownership) => setChoices({ ...choices, owned: ownership === 'owned' })}
              isSegmented
            />
            <Text variant="caption" color="textMuted">
              Titles you own can appear on your share links. Check the list for loans and personal
              documents.
            </Text>
          </Section>
        </>
      )}
    </>
  );

  return (
    <>
      <VirtualList
        items={plan.additions}
        getKey={({ kindleBook }) => kindleBook.externalId ?? kindleBook.title}
        renderItem={(addition) => <BookClippingsCard {...addition} />}
        header={header}
      />
      <ScreenFooter>
        <Button label="Import" icon="download-outline" onPress={() => saveOnce(importClippings)} />
      </ScreenFooter>
    </>
  );
}
