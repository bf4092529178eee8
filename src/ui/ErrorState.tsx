import type { ReactElement } from 'react';

import type { ButtonAction } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title: string;
  message: string;
  isOffline?: boolean;
  onRetry: () => void;
  secondaryAction?: ButtonAction;
}

export function ErrorState({
  title,
  message,
  isOffline = false,
  onRetry,
  secondaryAction,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      title={title}
      message={message}
      icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
      tone={isOffline ? 'neutral' : 'warning'}
      action={{ label: 'Try again', icon: 'refresh', onPress: onRetry }}
      secondaryAction={secondaryAction}
    />
  );
}
