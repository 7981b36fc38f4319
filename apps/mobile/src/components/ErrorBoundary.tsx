import { Component, type ComponentType, type ReactNode } from 'react';

export interface ErrorFallbackProps {
  /** Mounts the children again. */
  onRetry: () => void;
}

interface ErrorBoundaryProps {
  Fallback: ComponentType<ErrorFallbackProps>;
  onError: (error: Error) => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.onError(error);
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasError ? (
      <Fallback onRetry={() => this.setState({ hasError: false })} />
    ) : (
      children
    );
  }
}
