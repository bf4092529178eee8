import type { Line } from '@core/geometry/line';
import { decodePolyline } from '@core/geometry/polyline';
import type { DayLines } from '@core/map/trackOverlays';
import type { Day } from '@core/trip/trip';
import { useFocusedRecording } from '@features/record/useFocusedRecording';
import { useMemo } from 'react';

const NO_LINES: Line[] = [];
const NO_LINE: Line = [];

export interface StoredDayLines extends DayLines {
  isEnded: boolean;
}

export interface TrackGeometry {
  /** Every day but the one that this phone has open. */
  storedDays: StoredDayLines[];
  /** Null, with empty lines, unless this phone's open day is among the days. */
  openDayNumber: number | null;
  stableLines: Line[];
  tailLine: Line;
}

function serializeDays(days: readonly Day[]): string {
  return JSON.stringify(days, ['dayNumber', 'state', 'lines']);
}

function decodeDays(serializedDays: string): StoredDayLines[] {
  const days = JSON.parse(serializedDays) as Pick<Day, 'dayNumber' | 'state' | 'lines'>[];
  return days.map(({ dayNumber, state, lines }) => ({
    dayNumber,
    isEnded: state === 'ended',
    lines: lines.map(decodePolyline),
  }));
}

/** The lines of `days`. Only `tailLine` changes with each fix. */
export function useTrackGeometry(days: readonly Day[]): TrackGeometry {
  const openDayId = useFocusedRecording((state) => state.openDay?.id);
  const openDay = days.find((day) => day.id === openDayId);
  const stableLines = useFocusedRecording((state) => (openDay ? state.stableLines : NO_LINES));
  const tailLine = useFocusedRecording((state) => (openDay ? state.tailLine : NO_LINE));
  // The store replaces `days` whenever the open day's totals change. Comparing the other days as
  // text saves decoding them, and sending them to the map, each time.
  const serializedDays = useMemo(
    () => serializeDays(days.filter((day) => day.id !== openDayId)),
    [days, openDayId],
  );
  const storedDays = useMemo(() => decodeDays(serializedDays), [serializedDays]);
  return { storedDays, openDayNumber: openDay?.dayNumber ?? null, stableLines, tailLine };
}
