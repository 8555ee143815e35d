import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Sheet } from '@/components/ui/sheet';
import { Column } from '@/components/ui/stack';
import {
  createSeriesFormSchema,
  type SeriesFields,
  type SeriesFormValues,
} from '@/domain/series/series-form';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useSaveAndClose } from '@/hooks/use-save-and-close';
import { useSeries } from '@/hooks/use-series';
import { useConfirmation } from '@/providers/confirmation-context';
import { useLibrary, useLibraryStore } from '@/providers/library-provider';
import { deleteSeries, updateSeries } from '@/store/actions/series-actions';
import type { ScreenProps } from '@/types/navigation';

export function SeriesEditorScreen({ route }: ScreenProps<'SeriesEditor'>): ReactNode {
  const { seriesId } = route.params;
  const navigation = useRootNavigation();
  const store = useLibraryStore();
  const requestConfirmation = useConfirmation();
  const series = useSeries(seriesId);
  const otherSeries = useLibrary((state) => state.series).filter(({ id }) => id !== seriesId);
  const { control, handleSubmit, formState } = useForm<SeriesFormValues, unknown, SeriesFields>({
    resolver: zodResolver(createSeriesFormSchema(otherSeries)),
    defaultValues: { name: series?.name, totalVolumes: String(series?.totalVolumes ?? '') },
  });
  const saveAndClose = useSaveAndClose(formState.isDirty);
  if (series === undefined) return null;

  function saveSeries(fields: SeriesFields): void {
    saveAndClose(() => updateSeries(store, seriesId, fields));
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this series?',
      message: 'Its books stay in your library, without a series name or number.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => saveAndClose(() => deleteSeries(store, seriesId)),
    });
  }

  return (
    <Sheet title="Edit series" onClose={() => navigation.goBack()}>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="words" />
      <FormTextField
        control={control}
        name="totalVolumes"
        label="Total volumes"
        hint="Leave it empty if you don't know yet."
        inputMode="numeric"
      />
      <Column gap="xs">
        <Button label="Save" onPress={() => void handleSubmit(saveSeries)()} />
        <Button label="Delete series" variant="destructiveText" onPress={confirmDeletion} />
      </Column>
    </Sheet>
  );
}
