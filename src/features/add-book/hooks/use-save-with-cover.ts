import type { BookFields } from '@/domain/book-entry/book-fields';
import type { BookFormOutput } from '@/domain/book-entry/book-form';
import { getCoverPath } from '@/domain/books/cover-path';
import { useSaveOnce } from '@/hooks/use-save-once';
import { showErrorToast } from '@/lib/toast';
import { useServices } from '@/providers/services-context';
import type { Files } from '@/services/files/files';

type SaveWithCover = (output: BookFormOutput, write: (fields: BookFields) => void) => Promise<void>;

/**
 * Returns a function that stores the form's new cover photo, calls `write` once, and deletes the
 * cover file that no book refers to afterwards.
 */
export function useSaveWithCover(previousCoverUri: string | null = null): SaveWithCover {
  const { files, createId } = useServices();
  const saveOnce = useSaveOnce();

  function writeBook(fields: BookFields, write: (fields: BookFields) => void): void {
    let unusedCoverUri = fields.coverUri;
    saveOnce(() => {
      write(fields);
      unusedCoverUri = previousCoverUri;
    });
    if (fields.coverUri !== previousCoverUri) deleteCoverFile(files, unusedCoverUri);
  }

  return async ({ coverPhotoUri, ...fields }, write) => {
    if (coverPhotoUri === null) {
      writeBook(fields, write);
      return;
    }
    const coverPath = `covers/${createId()}.jpg`;
    try {
      await files.copyFromUri(coverPhotoUri, coverPath);
    } catch {
      showErrorToast("The cover didn't save", {
        message: 'Your phone may be out of space. Free some up, or remove the cover.',
      });
      return;
    }
    writeBook({ ...fields, coverUri: coverPath }, write);
  };
}

function deleteCoverFile(files: Files, coverUri: string | null): void {
  const coverPath = getCoverPath(coverUri);
  if (coverPath === null) return;
  try {
    files.delete(coverPath);
  } catch {
    showErrorToast("An unused cover photo couldn't be removed");
  }
}
