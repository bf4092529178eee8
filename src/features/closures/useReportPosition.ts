import { useAdapters } from '@adapters/AdaptersContext';
import { checkReportPosition, type ReportPosition } from '@core/route/reportPosition';
import { useRecording } from '@features/record/useRecording';
import { useServices } from '@features/shell/ServicesContext';
import type { RouteContent } from '@state/routes/types';
import { useEffect } from 'react';

/** Watches the traveller's position for as long as the caller is mounted. */
export function useReportPosition(content: RouteContent): ReportPosition {
  const { recording } = useServices();
  const { clock } = useAdapters();
  useEffect(() => recording.watchPosition(), [recording]);
  const fix = useRecording((state) => state.position);
  return checkReportPosition(content, fix, clock.getNowMs());
}
