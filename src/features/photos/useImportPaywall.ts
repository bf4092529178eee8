import { filterByStatus, type Photo } from '@core/photo/photo';
import type { PhotoImport } from '@state/photos/types';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';

import { openPhotoPaywall } from './photoNavigation';

/** Opens the paywall once when a finished import leaves photos waiting for Pro. */
export function useImportPaywall(photoImport: PhotoImport | null, photos: readonly Photo[]): void {
  const isFocused = useIsFocused();
  const addedIds = photoImport && !photoImport.isRunning ? photoImport.addedIds : null;
  const handledIds = useRef<string[] | null>(null);
  const isOverLimit = filterByStatus(photos, 'needsPro').length > 0;
  useEffect(() => {
    if (!isFocused || !isOverLimit || !addedIds?.length || handledIds.current === addedIds) return;
    handledIds.current = addedIds;
    openPhotoPaywall();
  }, [addedIds, isFocused, isOverLimit]);
}
