import { Component, type PropsWithChildren } from 'react';
import { ErrorState } from '../ErrorState';
import { Header } from '../Header';
import { Screen } from '../Screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError?: (error: unknown) => void;
  onBack?: () => void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError?.(error);
  }

  override render() {
    const { children, onBack } = this.props;
    if (!this.state.hasError) return children;
    return (
      <Screen scroll header={onBack && <Header title="Cuemark" onBack={onBack} />}>
        <ErrorState
          title="This screen couldn't be shown"
          message="Everything you saved is safe, and a recording in progress keeps going."
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
