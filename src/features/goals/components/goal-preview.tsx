import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { EmptyState } from '@/components/ui/empty-state';
import { Section } from '@/components/ui/section';
import { createGoal, type GoalFields } from '@/domain/goals/goal';
import { goalFormSchema, type GoalFormValues } from '@/domain/goals/goal-form';
import type { LocalDate } from '@/domain/local-date';

import { ActiveGoalCard } from './active-goal-card';

interface GoalPreviewProps {
  control: Control<GoalFormValues, unknown, GoalFields>;
  today: LocalDate;
}

/** Shows the progress that the form's goal would have if it were saved. */
export function GoalPreview({ control, today }: GoalPreviewProps): ReactNode {
  const { data: fields } = goalFormSchema.safeParse(useWatch({ control }));
  if (fields === undefined) {
    return (
      <EmptyState
        pose="reading"
        isCompact
        title="Pick a number you'll enjoy"
        message="You can change it whenever you like."
      />
    );
  }
  return (
    <Section title="Where you stand">
      <ActiveGoalCard goal={createGoal('preview', fields, today)} today={today} />
    </Section>
  );
}
