import { useMutation } from '@tanstack/react-query';

import { exportLibraryCsv } from '@/domain/export/export-csv';
import { toLocalDate } from '@/domain/local-date';
import { showErrorToast } from '@/lib/toast';
import { yieldToEventLoop } from '@/lib/yield-to-event-loop';
import { useConfirmation } from '@/providers/confirmation-context';
import { useLibraryStore } from '@/providers/library-provider';
import { useServices } from '@/providers/services-context';
import { writeRecordBestEffort } from '@/store/library-writes';

import { describeSaveError } from '../backup-texts';
import { createArchive } from '../create-archive';

interface FileExport {
  startExport: () => void;
  isExporting: boolean;
}

export function useExportArchive(): FileExport {
  const store = useLibraryStore();
  const { files, shareSheet } = useServices();
  const requestConfirmation = useConfirmation();
  return useExportFile("The backup wasn't saved", async () => {
    await shareSheet.shareFile({
      name: `foxleaf-backup-${toLocalDate(new Date())}.zip`,
      mimeType: 'application/zip',
      content: await createArchive(store.getState(), files),
    });
    // `shareFile` also resolves when the share sheet is dismissed.
    requestConfirmation({
      title: 'Did you save the file?',
      message: "It's only a backup once it's off this phone.",
      confirmLabel: 'I saved it',
      cancelLabel: 'Not yet',
      onConfirm: () => writeRecordBestEffort(store, 'lastExportedAt', new Date().toISOString()),
    });
  });
}

export function useExportCsv(): FileExport {
  const store = useLibraryStore();
  const { shareSheet } = useServices();
  return useExportFile("The CSV file wasn't saved", () =>
    shareSheet.shareFile({
      name: `foxleaf-library-${toLocalDate(new Date())}.csv`,
      mimeType: 'text/csv',
      content: exportLibraryCsv(store.getState()),
    }),
  );
}

function useExportFile(failureTitle: string, shareFile: () => Promise<void>): FileExport {
  const store = useLibraryStore();
  const { mutate, isPending } = useMutation({
    mutationFn: () => yieldToEventLoop().then(shareFile),
    onError: (error) =>
      showErrorToast(failureTitle, { message: describeSaveError(error, store.getState().books) }),
  });

  function startExport(): void {
    if (!isPending) mutate();
  }

  return { startExport, isExporting: isPending };
}
