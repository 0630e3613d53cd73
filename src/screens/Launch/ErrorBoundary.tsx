import {Component, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {selectHasActiveRun} from '../../core/recording/recording.slice';
import {useAppSelector} from '../../hooks/useCore';
import type {CrashReporter} from '../../services/crashReporter/crashReporter';
import {LaunchLayout} from './LaunchLayout';

function CrashScreen({onRetry}: {onRetry(): void}) {
  const {t} = useTranslation();
  const hasActiveRun = useAppSelector(selectHasActiveRun);
  return (
    <LaunchLayout>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.crash.title')}
        message={t(hasActiveRun ? 'common.crash.recordingMessage' : 'common.crash.message')}
        action={{label: t('common.tryAgain'), onPress: onRetry}}
      />
    </LaunchLayout>
  );
}

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Replaces only the screens. The core lives outside React, so a recording continues. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.recordError(error, 'render');
  }

  render() {
    return this.state.hasError ? (
      <CrashScreen onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
