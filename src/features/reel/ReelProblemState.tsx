import type { ReelProblem } from '@state/reel/reelService';
import { ErrorState } from '@ui/ErrorState';
import type { ReactElement } from 'react';

const PROBLEM_TEXTS: Record<ReelProblem, { title: string; message: string }> = {
  offline: {
    title: 'Reels need signal',
    message: 'Your trip is safe on this phone. Make the reel when you are back online.',
  },
  notUploaded: {
    title: 'Still uploading',
    message: 'A day can be in a reel once the phone that recorded it has uploaded all of it.',
  },
  rateLimited: { title: 'That’s a lot of reels', message: 'You can make more tomorrow.' },
  downloadFailed: {
    title: 'Couldn’t download your reel',
    message: 'Check your signal and the free space on this phone.',
  },
  failed: { title: 'Couldn’t make your reel', message: 'Something went wrong at our end.' },
};

export function ReelProblemState({
  problem,
  onRetry,
}: {
  problem: ReelProblem;
  onRetry: () => void;
}): ReactElement {
  const isOffline = problem === 'offline' || problem === 'notUploaded';
  return <ErrorState {...PROBLEM_TEXTS[problem]} isOffline={isOffline} onRetry={onRetry} />;
}
