import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { ScreenFooter } from '@/components/ui/screen-footer';
import { ScrollContent } from '@/components/ui/scroll-content';
import { Column } from '@/components/ui/stack';
import { BUTTON_HEIGHT } from '@/constants/layout';
import { useRootNavigation } from '@/hooks/use-root-navigation';
import { useLibrary } from '@/providers/library-provider';
import { selectBook } from '@/store/library-state';
import type { ScreenProps } from '@/types/navigation';

import { BadgeCelebration } from '../components/badge-celebration';
import { FinishCelebration } from '../components/finish-celebration';

export function CelebrationScreen({ route }: ScreenProps<'Celebration'>): ReactNode {
  const { finishedBookId, badgeCodes } = route.params;
  const navigation = useRootNavigation();
  const book = useLibrary((state) =>
    finishedBookId === undefined ? undefined : selectBook(state, finishedBookId),
  );
  const badges = useLibrary((state) => state.badges).filter(({ code }) =>
    badgeCodes.includes(code),
  );
  const isFinished = book?.status === 'finished';

  const isUndone = !isFinished && badges.length === 0;
  useEffect(() => {
    if (isUndone) navigation.goBack();
  }, [isUndone, navigation]);

  return (
    <Screen>
      <ScrollContent>
        <Column gap="lg" justify="center" style={styles.content}>
          {isFinished ? (
            <FinishCelebration book={book} badges={badges} />
          ) : (
            <BadgeCelebration badges={badges} />
          )}
        </Column>
      </ScrollContent>
      <ScreenFooter>
        <Button label="Done" onPress={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The bottom padding leaves room for the Undo toast.
  content: { flexGrow: 1, paddingBottom: BUTTON_HEIGHT },
});
