import { TripActionButton } from '@features/tripDetail/TripActionButton';
import type { ReactElement } from 'react';

import { useImportPhotos } from './useImportPhotos';

export function ImportPhotosAction({ tripId }: { tripId: string }): ReactElement {
  const importPhotos = useImportPhotos(tripId);
  return (
    <TripActionButton icon="image-plus-outline" label={'Import\nphotos'} onPress={importPhotos} />
  );
}
