import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScreenHeader } from '@/components/ui/screen-header';
import { ScrollContent } from '@/components/ui/scroll-content';
import type { GoalFields } from '@/domain/goals/goal';
import { createGoalFormValues, goalFormSchema } from '@/domain/goals/goal-form';
import { formatGoalTarget } from '@/domain/goals/goal-labels';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useSaveOnce } from '@/hooks/use-save-once';
import { useToday } from '@/hooks/use-today';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { addGoal, updateGoal } from '@/store/actions/goal-actions';
import type { ScreenProps } from '@/types/navigation';

import { GoalFormFields } from '../components/goal-form-fields';
import { GoalPreview } from '../components/goal-preview';
import { useDeleteGoal } from '../hooks/use-delete-goal';

export function GoalEditorScreen({ route }: ScreenProps<'GoalEditor'>): ReactNode {
  const { goalId, replacedGoalId } = route.params ?? {};
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const today = useToday();
  const goals = useLibrary((state) => state.goals);
  const editedGoal = goals.find((goal) => goal.id === goalId);
  const replacedGoal = goals.find((goal) => goal.id === replacedGoalId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(goalFormSchema),
    defaultValues: createGoalFormValues(editedGoal),
  });
  const { allowLeaving } = useDiscardGuard(formState.isDirty);
  const saveOnce = useSaveOnce();
  const requestDeletion = useDeleteGoal();

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  function saveGoal(fields: GoalFields): void {
    saveOnce(() => {
      if (editedGoal) updateGoal(store, editedGoal.id, fields);
      else addGoal(store, fields, replacedGoalId);
      closeEditor();
    });
  }

  return (
    <Screen>
      <ScreenHeader
        title={goalId === undefined ? 'New goal' : 'Edit goal'}
        backKind="close"
        actions={
          editedGoal && (
            <IconButton
              icon="trash-outline"
              label="Delete goal"
              variant="destructive"
              onPress={() => requestDeletion(editedGoal.id, closeEditor)}
            />
          )
        }
      />
      <ScrollContent>
        {replacedGoal && (
          <Notice icon="swap-horizontal" title={`Replaces ${formatGoalTarget(replacedGoal)}`} />
        )}
        <GoalFormFields control={control} />
        <GoalPreview control={control} today={today} />
      </ScrollContent>
      <ScreenFooter>
        <Button label="Save goal" onPress={() => void handleSubmit(saveGoal)()} />
      </ScreenFooter>
    </Screen>
  );
}
