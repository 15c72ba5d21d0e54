import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        illustration="failure"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
