import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Closes a screen whose `record` no longer exists, as soon as the screen has the focus. */
export function useCloseWhenDeleted(record: object | undefined): void {
  const navigation = useNavigation();
  const isDeleted = record === undefined;
  useFocusEffect(
    useCallback(() => {
      if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]),
  );
}
