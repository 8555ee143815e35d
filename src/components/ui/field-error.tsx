import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Text } from './text';

/** A validation error, which screen readers speak when it appears. */
export function FieldError({ message, align }: { message: string; align?: 'center' }): ReactNode {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="label" color="error" align={align}>
      {message}
    </Text>
  );
}
