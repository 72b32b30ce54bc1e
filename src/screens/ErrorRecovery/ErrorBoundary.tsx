import {Component, type ReactNode} from 'react';
import {ErrorRecoveryScreen} from './ErrorRecoveryScreen';

/** The store and the audio live outside React, so a rendering error affects neither. */
export class ErrorBoundary extends Component<
  {children: ReactNode},
  {hasError: boolean}
> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    return this.state.hasError ? (
      <ErrorRecoveryScreen onRecover={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
