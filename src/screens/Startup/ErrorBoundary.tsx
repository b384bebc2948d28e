import {Component, type ReactNode} from 'react';
import {Screen} from '../../components/Screen';
import {EmptyState} from '../../components/StateViews';
import type {CrashReporter} from '../../services/platform';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Replaces a tree that failed to render. The recorder is outside React, so a run goes on. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError(): {hasError: boolean} {
    return {hasError: true};
  }

  componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error, 'render');
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="triangle-exclamation"
          tone="fair"
          title="We couldn’t show that screen"
          message="Your runs are safe. If you’re on a run, it’s still recording."
          actionLabel="Back to Instep"
          onAction={() => this.setState({hasError: false})}
        />
      </Screen>
    );
  }
}
