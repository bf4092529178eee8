import type { ImageSize, PhotoKey } from '@core/photo/photo';
import { useServices } from '@features/shell/ServicesContext';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

interface PhotoUri {
  uri: string | null;
  /** The image is not on this phone and could not be downloaded. */
  hasFailed: boolean;
}

const LOADING: PhotoUri = { uri: null, hasFailed: false };

/** A failed download is tried again when the connection returns. */
export function usePhotoUri({ id, tripId }: PhotoKey, size: ImageSize): PhotoUri {
  const { photos, sync } = useServices();
  const isOnline = useStore(sync.store, (state) => state.isOnline);
  const [result, setResult] = useState<PhotoUri & { id: string }>();
  const current = result?.id === id ? result : LOADING;
  const isLoaded = current.uri !== null;

  useEffect(() => {
    if (isLoaded) return;
    const controller = new AbortController();
    void photos
      .loadImageUri({ id, tripId }, size, controller.signal)
      .catch(() => null)
      .then((uri) => {
        if (!controller.signal.aborted) setResult({ id, uri, hasFailed: uri === null });
      });
    return () => controller.abort();
  }, [photos, id, tripId, size, isLoaded, isOnline]);

  return current;
}
