import { Component } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

/** Replaces `children` with the recovery screen after a render error. Restarting mounts them again. */
export class ErrorBoundary extends Component {
  state = { error: null, componentStack: '' };

  static getDerivedStateFromError(error) {
    return { error };
  }

  componentDidCatch(_error, { componentStack }) {
    this.setState({ componentStack });
  }

  render() {
    const { error, componentStack } = this.state;
    if (!error) return this.props.children;
    return (
      <RecoveryScreen error={error} componentStack={componentStack} onRestart={() => this.setState({ error: null })} />
    );
  }
}
