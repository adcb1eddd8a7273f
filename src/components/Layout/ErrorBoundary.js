import {Component} from 'react';
import ErrorScreen from './ErrorScreen';

/** Replaces a screen that throws while rendering by ErrorScreen. React logs the error. */
class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? <ErrorScreen /> : this.props.children;
  }
}

export default ErrorBoundary;
