import type { BookFields } from '@/domain/book-entry/book-fields';
import type { BookFormOutput } from '@/domain/book-entry/book-form';
import { useSaveOnce } from '@/hooks/use-save-once';
import { reportError } from '@/lib/report-error';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';
import { deleteCoverFiles } from '@/services/files/delete-cover-files';

type SaveWithCover = (output: BookFormOutput, write: (fields: BookFields) => void) => Promise<void>;

/**
 * Returns a function that stores the form's new cover photo, calls `write` once, and deletes the
 * cover file that no book refers to afterwards.
 */
export function useSaveWithCover(previousCoverUri: string | null = null): SaveWithCover {
  const { files, createId } = useServices();
  const saveOnce = useSaveOnce();

  function writeBook(fields: BookFields, write: (fields: BookFields) => void): void {
    const isSaved = saveOnce(() => write(fields));
    if (fields.coverUri === previousCoverUri) return;
    const unusedCoverUri = isSaved ? previousCoverUri : fields.coverUri;
    const isDeleted = deleteCoverFiles(files, [unusedCoverUri]);
    if (!isDeleted) showErrorToast("An unused cover photo couldn't be removed");
  }

  return async ({ coverPhotoUri, ...fields }, write) => {
    if (coverPhotoUri === null) {
      writeBook(fields, write);
      return;
    }
    const coverPath = `covers/${createId()}.jpg`;
    try {
      await files.copyFromUri(coverPhotoUri, coverPath);
    } catch (error) {
      reportError(error);
      showErrorToast("The cover didn't save", {
        message: 'Your phone may be out of space. Free some up, or remove the cover.',
      });
      return;
    }
    writeBook({ ...fields, coverUri: coverPath }, write);
  };
}
