import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { LOW_SPACE_ADVICE } from '@/constants/storage-texts';
import { createThemedStyles } from '@/providers/theme-context';
import { StorageWriteError } from '@/services/storage/key-value-storage';
import { NewerSchemaError } from '@/store/migrations';

import { Button } from './button';
import { EmptyState } from './empty-state';
import { ScrollContent } from './scroll-content';

interface ErrorBoundaryState {
  error: Error | null;
}

/** Replaces a subtree that failed to render. React logs the error itself. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return <ErrorScreen error={error} onRetry={() => this.setState({ error: null })} />;
  }
}

function ErrorScreen({ error, onRetry }: { error: Error; onRetry: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollContent>
        <EmptyState pose="sleeping" {...describeError(error)}>
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </ScrollContent>
    </SafeAreaView>
  );
}

function describeError(error: Error): { title: string; message: string } {
  if (error instanceof NewerSchemaError) {
    return {
      title: 'Update Foxleaf',
      message: 'A newer version saved this library. It is untouched, and opens once you update.',
    };
  }
  if (error instanceof StorageWriteError) {
    return {
      title: "Foxleaf can't save",
      message: LOW_SPACE_ADVICE,
    };
  }
  return {
    title: 'Something went wrong',
    message: 'Everything you saved is still on your phone.',
  };
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
