import { type ReactNode, useMemo, useState } from 'react';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { SplitColumns } from '@/components/ui/split-columns';
import { Stepper } from '@/components/ui/stepper';
import { GRADIENTS } from '@/constants/colors';
import { getYearKey, type LocalDate } from '@/domain/local-date';
import { findLastActiveMonth } from '@/domain/reading/activity';
import { hasReading } from '@/domain/reading/reading-totals';
import { listSelectableYears } from '@/domain/stats/selectable-years';
import { calculateYearStatistics } from '@/domain/stats/year-statistics';
import type { LibraryState } from '@/store/library-state';

import { MonthlyCard } from './monthly-card';
import { PaceCard } from './pace-card';
import { RankingCard } from './ranking-card';
import { SeriesCompletionCard } from './series-completion-card';
import { describeEmptyYear, formatYearTotals } from '../chart-text';

interface YearDetailsProps extends Pick<LibraryState, 'activity' | 'books' | 'series'> {
  today: LocalDate;
}

/** The Pro statistics of one year, below a control that selects the year. */
export function YearDetails({ activity, books, series, today }: YearDetailsProps): ReactNode {
  const [yearKey, setYearKey] = useState(() => getYearKey(findLastActiveMonth(activity) ?? today));
  const statistics = useMemo(
    () => calculateYearStatistics({ activity, books, series }, yearKey),
    [activity, books, series, yearKey],
  );

  return (
    <>
      <Stepper
        unitName="year"
        title={`${yearKey} in detail`}
        description={formatYearTotals(statistics.totals)}
        values={listSelectableYears(activity, today)}
        value={yearKey}
        onChange={setYearKey}
      />
      {hasReading(statistics.totals) ? (
        <SplitColumns
          left={
            <>
              <MonthlyCard statistics={statistics} today={today} />
              <PaceCard statistics={statistics} />
            </>
          }
          right={
            <>
              <RankingCard noun="genre" ranking={statistics.genres} color={GRADIENTS.purple[0]} />
              <RankingCard noun="author" ranking={statistics.authors} color={GRADIENTS.blue[0]} />
              <SeriesCompletionCard statistics={statistics} />
            </>
          }
        />
      ) : (
        <Card>
          <EmptyState
            pose="sleeping"
            isCompact
            title={`Nothing recorded in ${yearKey}`}
            message={describeEmptyYear(statistics.undatedCount)}
          />
        </Card>
      )}
    </>
  );
}
