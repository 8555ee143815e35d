import { TASK_SCREEN_OPTIONS } from '@/constants/screen-options';
import type { ScreenConfigs } from '@/types/navigation';

import { GoalEditorScreen } from './screens/goal-editor-screen';
import { GoalsScreen } from './screens/goals-screen';

export { GoalCards } from './components/goal-cards';

export const goalScreens = {
  Goals: { screen: GoalsScreen },
  GoalEditor: { screen: GoalEditorScreen, options: TASK_SCREEN_OPTIONS },
} satisfies ScreenConfigs;
