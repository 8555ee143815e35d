import type { ScreenConfigs } from '@/types/navigation';

export { SESSION_COVER_WIDTH, SessionRow } from './components/session-row';
export { useFinishBook } from './hooks/use-finish-book';

export const progressScreens = {} satisfies ScreenConfigs;
