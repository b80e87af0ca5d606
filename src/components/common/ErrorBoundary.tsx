import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../hooks/useTheme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <EmptyState
        tone="caution"
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Lovage hit a problem. What you saved is still here."
      >
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces `children` after a render error, and remounts them on retry. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return (
        <ErrorFallback onRetry={() => this.setState({ hasError: false })} />
      );
    }
    return this.props.children;
  }
}

const useStyles = createStylesHook(colors => ({
  container: { flex: 1, backgroundColor: colors.background },
}));
