import {Component} from 'react';

import RecoveryScreen from './RecoveryScreen';

// React offers error boundaries only as classes.
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <RecoveryScreen
        icon="alert-outline"
        title="This screen could not be shown"
        message="Your devices and unwritten edits are still stored on this phone."
        onRetry={() => this.setState({hasError: false})}
      />
    );
  }
}

export default ErrorBoundary;
