import { Component, type ComponentType, type ReactNode } from 'react';

interface Props {
  children: ReactNode;
  onError(error: unknown): void;
  /** Shown in the children's place. `onRestart` mounts them afresh. */
  Fallback: ComponentType<{ onRestart(): void }>;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  render() {
    const { Fallback, children } = this.props;
    return this.state.failed ? (
      <Fallback onRestart={() => this.setState({ failed: false })} />
    ) : (
      children
    );
  }
}
