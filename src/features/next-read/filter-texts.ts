import type { IconName } from '@/components/ui/icon';
import type { FilterName } from '@/domain/suggestions/next-read-filters';

interface FilterText {
  label: string;
  question: string;
  icon: IconName;
  /** Shown when no TBR book has a value for the filter. */
  emptyState: { title: string; message: string };
}

export const FILTER_TEXTS: Record<FilterName, FilterText> = {
  mood: {
    label: 'Mood',
    question: 'What are you in the mood for?',
    icon: 'happy-outline',
    emptyState: {
      title: 'No moods on your TBR yet',
      message: "Open a book's journal and choose Mood, and I can pick by feeling.",
    },
  },
  time: {
    label: 'Time',
    question: 'How much time do you have?',
    icon: 'time-outline',
    emptyState: {
      title: 'No page counts on your TBR yet',
      message: 'Add one with Edit, or choose Fill in details under Profile.',
    },
  },
  genre: {
    label: 'Genre',
    question: 'Which genre?',
    icon: 'pricetag-outline',
    emptyState: {
      title: 'No genres on your TBR yet',
      message: 'Add one with Edit, or choose Fill in details under Profile.',
    },
  },
};
