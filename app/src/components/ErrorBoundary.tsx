import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';

interface ErrorBoundaryProps {
  /** Leads away from what failed, before it is drawn again. */
  onLeave?(): void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    const { onLeave } = this.props;
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title="Something went wrong"
        text="This screen couldn’t be shown. Your diary is safe."
        action={{
          label: onLeave ? 'Go back' : 'Try again',
          onPress: onLeave ?? (() => this.setState({ failed: false })),
        }}
      />
    );
  }
}
