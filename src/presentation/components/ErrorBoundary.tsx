import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorState } from './ErrorState';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorState
        title="Something went wrong"
        message="Hearthbeam couldn't show this screen. Your appliances and schedules are not affected."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
