import { Component } from 'react';

/** Shows `Fallback` in place of children that failed to render. */
class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  handleRetry = () => this.setState({ hasFailed: false });

  render() {
    const { Fallback, children } = this.props;
    return this.state.hasFailed ? (
      <Fallback onRetry={this.handleRetry} />
    ) : (
      children
    );
  }
}

export default ErrorBoundary;
