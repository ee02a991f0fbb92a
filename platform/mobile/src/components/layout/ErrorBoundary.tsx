import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { RecoveryScreen } from '../../screens/recovery/RecoveryScreen';

type ErrorBoundaryState = { hasError: boolean };

// React supports error boundaries only as classes.
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <RecoveryScreen
        reason="renderError"
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
