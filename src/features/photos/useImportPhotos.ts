import { useAdapters } from '@adapters/AdaptersContext';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';

import { openGallery } from './photoNavigation';

/** Returns a function that opens the picker, and then the gallery, which shows the progress. */
export function useImportPhotos(tripId: string): () => void {
  const adapters = useAdapters();
  const { photos } = useServices();
  const runAction = useRunAction();
  return () =>
    runAction(async () => {
      const selection = await adapters.photos.pickPhotos(null);
      if (selection.status !== 'selected') return;
      const completion = photos.importPhotos(tripId, selection.photos);
      openGallery(tripId);
      await completion;
    });
}
