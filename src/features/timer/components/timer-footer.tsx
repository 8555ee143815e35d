import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { Row } from '@/components/ui/stack';

import { useTimerControls } from '../hooks/use-timer-controls';

interface TimerFooterProps {
  isRunning: boolean;
  onStop: () => void;
}

export function TimerFooter({ isRunning, onStop }: TimerFooterProps): ReactNode {
  const { pauseActiveTimer, resumeActiveTimer } = useTimerControls();
  return (
    <ScreenFooter>
      <Row gap="md">
        <Button
          label={isRunning ? 'Pause' : 'Resume'}
          icon={isRunning ? 'pause' : 'play'}
          variant="tonal"
          isFlexible
          onPress={isRunning ? pauseActiveTimer : resumeActiveTimer}
        />
        <Button label="Stop" icon="stop" isFlexible onPress={onStop} />
      </Row>
    </ScreenFooter>
  );
}
