import type { IconName } from '@/components/ui/icon';
import type { DetailField } from '@/domain/missing-details/missing-details';

interface DetailLabel {
  noun: string;
  purpose: string;
  icon: IconName;
}

export const DETAIL_LABELS: Record<DetailField, DetailLabel> = {
  genre: { noun: 'genre', purpose: 'For Top genres and Next Read', icon: 'pricetag' },
  pageCount: { noun: 'page count', purpose: 'For progress and page totals', icon: 'book' },
  coverUri: { noun: 'cover', purpose: 'For your shelf and recaps', icon: 'image' },
};
