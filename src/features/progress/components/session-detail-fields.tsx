import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { DateButton } from '@/components/ui/date-button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/stack';
import { Text } from '@/components/ui/text';
import { BORDER_WIDTH, RADII } from '@/constants/layout';
import { createThemedStyles } from '@/providers/theme-context';

import { NumberInput } from './number-input';
import type { SessionFormApi } from '../hooks/use-session-editor';

interface SessionDetailFieldsProps {
  control: SessionFormApi['control'];
  hasMinutesField: boolean;
  onSubmit: () => void;
}

/** The session's date and its optional duration. */
export function SessionDetailFields({
  control,
  hasMinutesField,
  onSubmit,
}: SessionDetailFieldsProps): ReactNode {
  const styles = useStyles();
  const date = useController({ control, name: 'date' }).field;
  const minutes = useController({ control, name: 'minutes' }).field;
  const [isMinutesInputShown, setIsMinutesInputShown] = useState(minutes.value !== '');

  const minutesField = isMinutesInputShown ? (
    <Row isFlexible style={styles.minutesField}>
      <Icon name="time-outline" size={17} />
      <NumberInput
        aria-label="Minutes"
        variant="bodyStrong"
        autoFocus={minutes.value === ''}
        value={minutes.value}
        onChangeText={minutes.onChange}
        onSubmitEditing={onSubmit}
      />
      <Text aria-hidden variant="label" color="textMuted">
        min
      </Text>
    </Row>
  ) : (
    <Button
      label="Add minutes"
      icon="time-outline"
      variant="outlined"
      isCompact
      isFlexible
      onPress={() => setIsMinutesInputShown(true)}
    />
  );

  return (
    <Row gap="sm" align="stretch">
      <DateButton label="Date" value={date.value} isFlexible onChange={date.onChange} />
      {hasMinutesField && minutesField}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  minutesField: {
    paddingHorizontal: 14,
    borderRadius: RADII.chip,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
  },
}));
