import { getCoverPath } from '@/domain/books/cover-path';
import { useServices } from '@/providers/services-context';

/** Resolves a book's `coverUri` to a URI that an image can load. */
export function useCoverImageUri(coverUri: string | null): string | null {
  const { files } = useServices();
  const coverPath = getCoverPath(coverUri);
  return coverPath === null ? coverUri : files.getUri(coverPath);
}
