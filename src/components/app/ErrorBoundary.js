import { Component } from 'react';
import { FailureView } from './FailureView';

export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    const { logger, systemUi } = this.props.services;
    logger.logError(error);
    // A failure in the first render would otherwise stay hidden behind the splash screen.
    systemUi.hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureView
        title="A bit of turbulence"
        message="That screen stopped working. Everything you’ve logged is still saved."
        actionLabel="Back to Now"
        onAction={() => this.setState({ hasError: false })}
      />
    );
  }
}
