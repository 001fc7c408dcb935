import { Component } from 'react';

import FatalErrorView from './FatalErrorView';

/** Catches a render error. A restart remounts the screens; the store and its uploads keep running. */
class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  handleRestart = async () => {
    await this.props.onRestart();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return <FatalErrorView reason="crash" onRetry={this.handleRestart} />;
  }
}

export default ErrorBoundary;
