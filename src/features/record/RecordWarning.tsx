import { Banner } from '@ui/Banner';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useRecordWarning } from './useRecordWarning';

export function RecordWarning(): ReactElement | null {
  const warning = useRecordWarning();
  if (!warning) return null;
  const { hasChecklistFix, ...bannerProps } = warning;
  const action = { label: 'Fix', onPress: () => router.navigate('/recording-checklist') };
  return (
    <Banner {...bannerProps} tone="warning" isSolid action={hasChecklistFix ? action : undefined} />
  );
}
