import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { FailureReason } from '../../services/backend/failure';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  reason: FailureReason;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ reason, onRetry, title }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="failure"
      title={title ?? t('common.loadFailed')}
      message={t(`failure.${reason}`)}
      action={{ label: t('common.retry'), icon: RotateCw, onPress: onRetry }}
    />
  );
}
