import { useMutation, useQuery } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { BackupError } from '@/domain/backup/backup-error';
import { ImportError } from '@/domain/import/import-error';
import { ApiError } from '@/lib/api/api-error';
import { reportError } from '@/lib/report-error';
import { advanceTime } from '@test/device-events';

import { QueryProvider } from '../query-provider';

const UNEXPECTED_ERROR = new Error('No space left');

async function failQuery(error: Error) {
  renderHook(() => useQuery({ queryKey: ['failing'], queryFn: () => Promise.reject(error) }), {
    wrapper: QueryProvider,
  });
  await advanceTime(0);
}

async function failMutation(error: Error) {
  const { result } = renderHook(() => useMutation({ mutationFn: () => Promise.reject(error) }), {
    wrapper: QueryProvider,
  });
  await act(async () => result.current.mutate());
  await advanceTime(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.mocked(reportError).mockClear();
});

it.each([
  ['query', failQuery],
  ['mutation', failMutation],
])('reports the unexpected error of a %s', async (_kind, failRequest) => {
  await failRequest(UNEXPECTED_ERROR);

  expect(reportError).toHaveBeenCalledWith(UNEXPECTED_ERROR);
});

it.each([
  new ApiError('unreachable', 'Network Error'),
  new BackupError('notBackup'),
  new ImportError('notTable'),
])('does not report $name', async (error) => {
  await failMutation(error);

  expect(reportError).not.toHaveBeenCalled();
});
