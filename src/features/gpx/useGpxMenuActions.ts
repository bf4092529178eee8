import type { Day, Trip } from '@core/trip/trip';
import { useServices } from '@features/shell/ServicesContext';
import { useRunAction } from '@features/shell/useRunAction';
import type { MenuAction } from '@ui/useActionMenu';
import { useSnackbar } from '@ui/useSnackbar';

import { usePastDayImport } from './usePastDayImport';

function useExportActions(hasTrack: boolean, exportFile: () => Promise<void>): MenuAction[] {
  const runAction = useRunAction();
  const showSnackbar = useSnackbar();
  function startExport(): void {
    showSnackbar('Preparing your GPX file…');
    runAction(exportFile);
  }
  return hasTrack ? [{ label: 'Export as GPX', icon: 'export-variant', onPress: startExport }] : [];
}

export function useDayGpxActions(day: Day): MenuAction[] {
  const { gpx } = useServices();
  return useExportActions(day.totals.pointCount > 0, () => gpx.exportDay(day));
}

export function useTripGpxActions(trip: Trip): MenuAction[] {
  const { gpx } = useServices();
  const importPastDay = usePastDayImport(trip.id);
  const exportActions = useExportActions(trip.dayCount > 0, () => gpx.exportTrip(trip));

  return [
    {
      label: 'Add a past day',
      description: 'From a GPX recording',
      icon: 'calendar-plus',
      onPress: importPastDay,
    },
    ...exportActions,
  ];
}
