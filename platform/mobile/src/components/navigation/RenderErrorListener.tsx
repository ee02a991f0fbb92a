import { Component, type PropsWithChildren, type ReactNode } from 'react';

type RenderErrorListenerProps = PropsWithChildren<{ onError: () => void }>;

type RenderErrorListenerState = { hasError: boolean };

/** Calls onError for a render error, then rethrows it to ErrorBoundary. */
export class RenderErrorListener extends Component<
  RenderErrorListenerProps,
  RenderErrorListenerState
> {
  state: RenderErrorListenerState = { hasError: false };

  static getDerivedStateFromError(): RenderErrorListenerState {
    return { hasError: true };
  }

  componentDidCatch(error: Error): void {
    this.props.onError();
    throw error;
  }

  render(): ReactNode {
    return this.state.hasError ? null : this.props.children;
  }
}
