import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  MAX_CLIPPINGS_MEGABYTES,
  parseClippings,
  type ParsedClippings,
} from '@/domain/kindle/parse-clippings';
import { useServices } from '@/providers/services-context';

const MAX_FILE_BYTES = MAX_CLIPPINGS_MEGABYTES * 1024 * 1024;

type PickResult =
  | { status: 'parsed'; parsed: ParsedClippings }
  | { status: 'cancelled' | 'tooLarge' | 'noClippings' };

export function usePickClippings(): UseMutationResult<PickResult, Error, void> {
  const { filePicker } = useServices();

  async function pickClippings(): Promise<PickResult> {
    const file = await filePicker.pickFile();
    if (file === null) return { status: 'cancelled' };
    if (file.size > MAX_FILE_BYTES) return { status: 'tooLarge' };
    const parsed = parseClippings(await file.readText());
    return parsed.clippings.length === 0 ? { status: 'noClippings' } : { status: 'parsed', parsed };
  }

  return useMutation({ mutationFn: pickClippings, gcTime: 0 });
}
