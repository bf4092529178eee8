import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import { router } from 'expo-router';

/** Returns a function that opens the file picker, and then the picked recording's preview. */
export function usePastDayImport(tripId: string): () => void {
  const { pastDayReader } = useServices().gpx;
  const runAction = useRunAction();
  return () =>
    runAction(async () => {
      if (await pastDayReader.pickDocument()) router.navigate(`/trips/${tripId}/past-day`);
    });
}
