import { getDayColor } from '@core/map/trackOverlays';
import type { ProfileScales } from '@core/track/profileScales';
import type { DayProfile } from '@core/tripStats/tripStats';
import { fontFamilies, mapColors, typography } from '@ui/tokens';
import { memo, type ReactElement, useMemo, useState } from 'react';
import { Circle, G, Text } from 'react-native-svg';

import { ProfileArea } from './ProfileArea';
import { ProfileChart } from './ProfileChart';

/** More days than this would be stripes, so the profile is drawn in one colour. */
const MAX_COLORED_DAY_COUNT = 14;
const MARKER_RADIUS = 10;

/** The whole trip's profile, in the colours of its days. Null with fewer than two samples. */
export function TripProfileChart({ days }: { days: readonly DayProfile[] }): ReactElement | null {
  const [selectedDistanceM, setSelectedDistanceM] = useState<number | null>(null);
  const profile = useMemo(() => days.flatMap((day) => day.profile), [days]);
  if (profile.length < 2) return null;
  const selectedDay = days.find(
    (day) => (day.profile.at(-1)?.[0] ?? 0) >= (selectedDistanceM ?? 0),
  );
  return (
    <ProfileChart
      profile={profile}
      color={mapColors.track}
      selectedDistanceM={selectedDistanceM}
      onSelect={setSelectedDistanceM}
      readoutPrefix={selectedDay && `Day ${selectedDay.dayNumber} · `}
      renderAreas={
        days.length <= MAX_COLORED_DAY_COUNT
          ? (scales) => <DayAreas days={days} scales={scales} />
          : undefined
      }
    />
  );
}

interface DayAreasProps {
  days: readonly DayProfile[];
  scales: ProfileScales;
}

/** The marker at each day's end, without those that would cover the previous one. */
function placeMarkers({
  days,
  scales,
}: DayAreasProps): { dayNumber: number; x: number; y: number }[] {
  const markers: ReturnType<typeof placeMarkers> = [];
  for (const { dayNumber, profile } of days) {
    const [distanceM = 0, altM = 0] = profile.at(-1) ?? [];
    const x = scales.x(distanceM);
    const gap = x - (markers.at(-1)?.x ?? -Infinity);
    if (gap > 2 * MARKER_RADIUS) markers.push({ dayNumber, x, y: scales.y(altM) });
  }
  return markers;
}

const DayAreas = memo(function DayAreas({ days, scales }: DayAreasProps): ReactElement {
  return (
    <>
      {days.map(({ dayNumber, profile }, index) => (
        <ProfileArea
          key={dayNumber}
          profile={[...(days[index - 1]?.profile.slice(-1) ?? []), ...profile]}
          scales={scales}
          color={getDayColor(dayNumber, mapColors)}
        />
      ))}
      {placeMarkers({ days, scales }).map(({ dayNumber, x, y }) => (
        <G key={dayNumber}>
          <Circle
            cx={x}
            cy={y}
            r={MARKER_RADIUS}
            fill={mapColors.marker}
            stroke={mapColors.onMarker}
            strokeWidth={1.5}
          />
          <Text
            x={x}
            y={y + 4}
            textAnchor="middle"
            fontFamily={fontFamilies[700]}
            fontSize={typography.caption.fontSize}
            fill={mapColors.onMarker}
          >
            {dayNumber}
          </Text>
        </G>
      ))}
    </>
  );
});
