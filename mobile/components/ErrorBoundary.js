import { Component } from 'react';

import RecoveryScreen from './RecoveryScreen';

/** Shows RecoveryScreen after a render error, and calls `onRestart` before it renders again. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRestart = async () => {
    await this.props.onRestart();
    this.setState({ hasError: false });
  };

  render() {
    return this.state.hasError ? (
      <RecoveryScreen onRestart={this.handleRestart} />
    ) : (
      this.props.children
    );
  }
}
