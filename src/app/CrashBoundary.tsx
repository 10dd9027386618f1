import { Component, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';

interface Props {
  onGoHome(): void;
  children: ReactNode;
}

export class CrashBoundary extends Component<Props, { hasCrashed: boolean }> {
  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  private goHome = (): void => {
    this.props.onGoHome();
    this.setState({ hasCrashed: false });
  };

  render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        advice="Everything that you saved is safe."
        action={{ name: 'home', label: 'Back to Home', onPress: this.goHome }}
      />
    );
  }
}
