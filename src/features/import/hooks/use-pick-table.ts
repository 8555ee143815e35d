import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { assertImportSize } from '@/domain/import/import-limits';
import { type ImportTable, readTable } from '@/domain/import/read-table';
import { useServices } from '@/providers/services-context';

export interface PickedTable {
  /** Differs for each pick, also of the same file. */
  id: string;
  fileName: string;
  table: ImportTable;
}

/** Its data is null when the reader cancels the file picker. */
export function usePickTable(): UseMutationResult<PickedTable | null, Error, void> {
  const { createId, filePicker } = useServices();
  return useMutation({
    mutationFn: async () => {
      const file = await filePicker.pickFile();
      if (file === null) return null;
      assertImportSize(file.size);
      return { id: createId(), fileName: file.name, table: readTable(await file.readText()) };
    },
    gcTime: 0,
  });
}
