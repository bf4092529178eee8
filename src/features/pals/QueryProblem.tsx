import { ConnectionError } from '@data/api/apiError';
import { getErrorMessage } from '@state/errorMessage';
import type { UseQueryResult } from '@tanstack/react-query';
import { Banner } from '@ui/Banner';
import { ErrorState } from '@ui/ErrorState';
import type { ReactElement } from 'react';

interface QueryProblemProps {
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  /** What failed to load, as in "Couldn’t load your inbox". */
  contentName: string;
  /** Earlier content is still on the screen, so a banner is enough. */
  hasContent: boolean;
}

export function QueryProblem({
  query,
  contentName,
  hasContent,
}: QueryProblemProps): ReactElement | null {
  if (!query.error) return null;
  const isOffline = query.error instanceof ConnectionError;
  const refetchQuery = (): void => void query.refetch();
  if (hasContent) {
    return (
      <Banner
        tone="neutral"
        icon={isOffline ? 'cloud-off-outline' : 'alert-outline'}
        message={`${isOffline ? 'No signal' : 'Couldn’t refresh'}. This may be out of date.`}
        action={{ label: 'Retry', onPress: refetchQuery }}
      />
    );
  }
  return (
    <ErrorState
      isOffline={isOffline}
      title={isOffline ? 'No signal' : `Couldn’t load ${contentName}`}
      message={
        isOffline
          ? `You’ll see ${contentName} when you’re back online.`
          : getErrorMessage(query.error)
      }
      onRetry={refetchQuery}
    />
  );
}
