import type { ReactNode } from 'react';

import { BarChart } from '@/components/charts/bar-chart';
import type { Ranking } from '@/domain/stats/rankings';
import { formatCount } from '@/domain/text/format-number';

import { ChartCard } from './chart-card';
import { describeMissingData, describeRanking } from '../chart-text';

const MAX_BAR_COUNT = 5;

interface RankingCardProps {
  noun: 'genre' | 'author';
  ranking: Ranking;
  color: string;
}

export function RankingCard({ noun, ranking, color }: RankingCardProps): ReactNode {
  const title = `Top ${noun}s`;
  const [topEntry] = ranking.entries;
  return (
    <ChartCard
      title={title}
      description={describeRanking(ranking, noun)}
      missingDataText={describeMissingData(ranking.missingCount, noun)}
    >
      {topEntry && (
        <BarChart
          name={title}
          color={color}
          bars={ranking.entries.slice(0, MAX_BAR_COUNT).map(({ name, finishedCount }) => ({
            label: name,
            valueText: formatCount(finishedCount, 'book'),
            fraction: finishedCount / topEntry.finishedCount,
          }))}
        />
      )}
    </ChartCard>
  );
}
