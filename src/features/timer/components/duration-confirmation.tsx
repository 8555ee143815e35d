import type { ReactNode } from 'react';

import { FoxHeading } from '@/components/fox/fox-heading';
import { Sheet } from '@/components/ui/sheet';
import { confirmedMinutesSchema } from '@/domain/reading/session-form';
import { formatMinutes } from '@/domain/text/format-number';
import { NumberForm } from '@/features/progress';

const TITLE = 'Timer left on?';

interface DurationConfirmationProps {
  elapsedMinutes: number;
  onConfirm: (minutes: number) => void;
  onClose: () => void;
}

export function DurationConfirmation({
  elapsedMinutes,
  onConfirm,
  onClose,
}: DurationConfirmationProps): ReactNode {
  const message = `It ran for ${formatMinutes(elapsedMinutes)}. How much of that did you spend reading?`;
  return (
    <Sheet
      title={TITLE}
      header={<FoxHeading pose="sleeping" title={TITLE} message={message} />}
      onClose={onClose}
    >
      <NumberForm
        label="Minutes read"
        hint="Leave it as it is if you read the whole time."
        schema={confirmedMinutesSchema}
        initialValue={elapsedMinutes}
        onSubmit={onConfirm}
        onCancel={onClose}
      />
    </Sheet>
  );
}
