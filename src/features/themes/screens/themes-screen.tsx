import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ShelfSegments } from '@/components/books/shelf-segments';
import { ChipGroup, type ChipOption } from '@/components/ui/chip-group';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Section } from '@/components/ui/section';
import { SPACING } from '@/constants/layout';
import type { Preferences } from '@/domain/preferences';
import {
  countBooksByShelfId,
  listSegments,
  resolveSelectedSegment,
} from '@/domain/shelves/segments';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useLibraryStore } from '@/providers/library-provider';
import { updatePreferences } from '@/store/actions/preference-actions';
import { attemptWrite } from '@/store/attempt-write';
import type { ScreenProps } from '@/types/navigation';

import { ShelfThemePicker } from '../components/shelf-theme-picker';

const APPEARANCE_OPTIONS: ChipOption<Preferences['appearance']>[] = [
  { value: 'system', label: 'System', icon: 'contrast' },
  { value: 'light', label: 'Light', icon: 'sunny' },
  { value: 'dark', label: 'Dark', icon: 'moon' },
];

export function ThemesScreen({ route }: ScreenProps<'Themes'>): ReactNode {
  const store = useLibraryStore();
  const { books, preferences, shelves } = useFocusedLibrary();
  const [shelfId, setShelfId] = useState(route.params?.shelfId ?? preferences.selectedShelfId);
  const bookCounts = useMemo(() => countBooksByShelfId(books), [books]);
  const segments = listSegments(shelves, bookCounts);
  const shelf = resolveSelectedSegment(segments, bookCounts, shelfId);

  return (
    <Screen>
      <ScreenHeader title="Themes" />
      <ScrollContent isWide>
        <Section title="Appearance">
          <View style={styles.appearance}>
            <ChipGroup
              label="Appearance"
              options={APPEARANCE_OPTIONS}
              value={preferences.appearance}
              onChange={(appearance) =>
                attemptWrite(() => updatePreferences(store, { appearance }))
              }
              isSegmented
            />
          </View>
        </Section>
        <Section title="A theme for each shelf">
          <View style={styles.fullWidth}>
            <ShelfSegments segments={segments} selectedShelfId={shelf.id} onSelect={setShelfId} />
          </View>
          <ShelfThemePicker shelf={shelf} />
        </Section>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  appearance: { maxWidth: 420 },
  fullWidth: { marginHorizontal: -SPACING.gutter },
});
