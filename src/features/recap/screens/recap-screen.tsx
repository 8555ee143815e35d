import { type ReactNode, useMemo, useState } from 'react';

import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import { formatPeriod } from '@/domain/period';
import {
  calculateRecap,
  findDefaultRecapMonth,
  listRecapFigures,
  type Recap,
} from '@/domain/stats/recap';
import { listSelectableYears } from '@/domain/stats/selectable-years';
import { ImageCanvas, ImageSharingFooter, useImageSharing } from '@/features/image-sharing';
import { useFocusedLibrary } from '@/hooks/use-focused-library';
import { useToday } from '@/hooks/use-today';

import { PeriodSelector } from '../components/period-selector';
import { RecapArtwork } from '../components/recap-artwork';
import { RECAP_HEIGHT } from '../recap-layout';

export function RecapScreen(): ReactNode {
  const today = useToday();
  const { activity, books } = useFocusedLibrary();
  const [periodKey, setPeriodKey] = useState(() => findDefaultRecapMonth(activity, today));
  const recap = useMemo(
    () => calculateRecap(books, activity, periodKey),
    [books, activity, periodKey],
  );
  const { canvasRef, ...imageSharing } = useImageSharing({
    height: RECAP_HEIGHT,
    fileName: `reading-recap-${periodKey}.png`,
  });

  return (
    <Screen>
      <ScreenHeader title="Recap" backKind="close" />
      <ScrollContent>
        <PeriodSelector
          periodKey={periodKey}
          yearKeys={listSelectableYears(activity, today)}
          today={today}
          onChange={setPeriodKey}
        />
        <ImageCanvas ref={canvasRef} height={RECAP_HEIGHT} label={describeRecap(recap)}>
          <RecapArtwork recap={recap} />
        </ImageCanvas>
      </ScrollContent>
      <ImageSharingFooter {...imageSharing} />
    </Screen>
  );
}

function describeRecap(recap: Recap): string {
  const figureTexts = listRecapFigures(recap).map(({ value, label }) => `${value} ${label}`);
  return `Recap of ${formatPeriod(recap.periodKey)}: ${figureTexts.join(', ') || 'no reading'}`;
}
