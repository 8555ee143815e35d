import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { contentStyles } from '@/components/ui/content-styles';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Column, Row } from '@/components/ui/stack';
import { SPACING } from '@/constants/layout';
import { getDestination } from '@/domain/book-entry/book-fields';
import { useInnerStep } from '@/hooks/use-inner-step';
import { useIsTwoPane } from '@/hooks/use-is-two-pane';
import type { ScreenProps } from '@/types/navigation';

import { NewBookPane } from '../components/new-book-pane';
import { ScanPane } from '../components/scan/scan-pane';
import { SearchPane } from '../components/search/search-pane';
import { useDraftForm } from '../hooks/use-draft-form';

type AddBookTab = 'search' | 'scan' | 'manual';

const TABS: ChipOption<AddBookTab>[] = [
  { value: 'search', label: 'Search', icon: 'search' },
  { value: 'scan', label: 'Scan', icon: 'barcode-outline' },
  { value: 'manual', label: 'Manual', icon: 'create-outline' },
];

/** Holds the query and the form, so that both outlive a change of tab and a rotation. */
export function AddBookScreen({ route }: ScreenProps<'AddBook'>): ReactNode {
  const shelfId = route.params?.shelfId;
  const isTwoPane = useIsTwoPane();
  const [tab, setTab] = useState<AddBookTab>('search');
  const [query, setQuery] = useState('');
  const { form, draft, selectDraft } = useDraftForm(getDestination(shelfId));

  // With one pane, a selected result covers the tabs until the reader goes back.
  const isReviewingDraft = draft !== null && !isTwoPane;
  useInnerStep(() => selectDraft(null), isReviewingDraft);

  if (isReviewingDraft) {
    return (
      <Screen>
        <ScreenHeader title="Book details" onBack={() => selectDraft(null)} />
        <NewBookPane form={form} draft={draft} />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title="Add Book" backKind="close" />
      <Column style={[contentStyles.column, styles.tabs]}>
        <ChipGroup
          role="tab"
          label="How to add"
          options={TABS}
          value={tab}
          onChange={setTab}
          isSegmented
        />
      </Column>
      <Row align="stretch" isFlexible>
        {tab === 'search' && (
          <SearchPane
            shelfId={shelfId}
            query={query}
            onQueryChange={setQuery}
            onDraft={selectDraft}
          />
        )}
        {tab === 'scan' && (
          <Column isFlexible>
            <ScanPane shelfId={shelfId} onDraft={selectDraft} />
          </Column>
        )}
        {(tab === 'manual' || isTwoPane) && (
          <NewBookPane form={form} draft={draft} isSingleColumn={tab !== 'manual'} />
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingBottom: SPACING.md },
});
