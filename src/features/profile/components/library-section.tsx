import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { TouchableRow } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import {
  countDaysBetween,
  getTimestampDate,
  type LocalDate,
  type Timestamp,
} from '@/domain/local-date';
import { formatCount, formatNumber } from '@/domain/text/format-number';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useToday } from '@/hooks/use-today';
import type { LibraryState } from '@/store/library-state';

export function LibrarySection({
  series,
  lastExportedAt,
}: Pick<LibraryState, 'series' | 'lastExportedAt'>): ReactNode {
  const navigation = useRootNavigation();
  const today = useToday();
  const followedCount = series.filter(({ followed }) => followed).length;
  return (
    <Section title="Your library">
      <ListCard>
        <TouchableRow
          icon="download"
          title="Import"
          description="Goodreads, StoryGraph and more"
          onPress={() => navigation.navigate('Import')}
        />
        <TouchableRow
          icon="sparkles"
          title="Fill in details"
          description="Genres, page counts and covers"
          onPress={() => navigation.navigate('MissingDetails')}
        />
        <TouchableRow
          icon="archive"
          title="Export and backup"
          description={describeLastBackup(lastExportedAt, today)}
          onPress={() => navigation.navigate('Backup')}
        />
        <TouchableRow
          icon="layers"
          title="Series"
          description={
            followedCount === 0
              ? 'See which volume comes next'
              : `Following ${formatNumber(followedCount)}`
          }
          onPress={() => navigation.navigate('SeriesList')}
        />
      </ListCard>
    </Section>
  );
}

function describeLastBackup(lastExportedAt: Timestamp | null, today: LocalDate): string {
  const warning = "Signing in isn't a backup.";
  if (lastExportedAt === null) return `No copy has left this phone. ${warning}`;
  const dayCount = countDaysBetween(getTimestampDate(lastExportedAt), today);
  const age = dayCount <= 0 ? 'today' : `${formatCount(dayCount, 'day')} ago`;
  return `Last backup ${age}. ${warning}`;
}
