import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

/** Shows the recovery screen after an error. Starting again mounts `children` from scratch. */
export class RecoveryBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasFailed: false })} />;
  }
}
