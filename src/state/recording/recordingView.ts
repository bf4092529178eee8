import { getCurrentAltM, getGradePercent } from '@core/track/dayStats';
import { EMPTY_TOTALS } from '@core/track/totals';
import type { AccountData } from '@data/accountData';
import { EMPTY_LIVE_LINES } from '@data/recording/liveLines';
import { isResumable } from '@data/recording/recording';

import type { TripsState } from '../trips/types';
import type { RecordingState } from './types';

type DayFields = 'openDay' | 'pausedAtMs' | 'otherPhoneDay' | 'resumableDay';
type OtherFields = 'position' | 'gpsQuality' | 'hasTrackingError';

export function selectDays(
  account: AccountData | null,
  { activeTrip, daysByTripId }: TripsState,
  nowMs: number,
): Pick<RecordingState, DayFields> {
  const days = (activeTrip && daysByTripId[activeTrip.id]) ?? [];
  const openRecording = account?.recorder.getOpen()?.recording;
  const openDayId = openRecording?.id;
  const unendedDays = days.filter(({ state }) => state !== 'ended');
  const latestDay = days.at(-1);
  const latestRecording = latestDay && account?.recordings.find(latestDay.id);
  const canResume = !openDayId && latestRecording && isResumable(latestRecording, nowMs);
  return {
    openDay: unendedDays.find(({ id }) => id === openDayId) ?? null,
    pausedAtMs: openRecording?.pausedAtMs ?? null,
    otherPhoneDay: openDayId ? null : (unendedDays.at(-1) ?? null),
    resumableDay: canResume ? latestDay : null,
  };
}

export function selectTrack(
  account: AccountData | null,
): Omit<RecordingState, DayFields | OtherFields> {
  const track = account?.recorder.getOpen()?.track;
  const { stableLines, tailLine } = track?.getLiveLines() ?? EMPTY_LIVE_LINES;
  return {
    totals: track?.getTotals() ?? EMPTY_TOTALS,
    altitudeM: track ? getCurrentAltM(track.getStats()) : null,
    gradePercent: track ? getGradePercent(track.getStats()) : null,
    stableLines,
    tailLine,
    hasStorageError: account?.recorder.writeLoop.hasFailed() ?? false,
  };
}
