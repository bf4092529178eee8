import { formatAltitude, formatDistance, SHORT_UNITS } from '@core/format/quantity';
import type { Profile } from '@core/track/profile';
import { createProfileScales, type ProfileScales } from '@core/track/profileScales';
import { useUnits } from '@features/shell/useSession';
import { scaleLinear } from 'd3-scale';
import { type ReactElement, type ReactNode, useMemo, useState } from 'react';

import { AXIS_MARGINS } from './axes';
import { ChartCursor } from './ChartCursor';
import { ProfileArea } from './ProfileArea';
import { ProfileAxes } from './ProfileAxes';
import { ScrubChart } from './ScrubChart';

const HEIGHT = 136;
const PLOT_BOTTOM = HEIGHT - AXIS_MARGINS.bottom;
/** Room for the cursor, or for a day's marker. */
const PLOT_MARGIN = 12;
const ACCESSIBILITY_STEP_COUNT = 20;

interface ProfileChartProps {
  /** At least two samples. */
  profile: Profile;
  color: string;
  selectedDistanceM: number | null;
  onSelect: (distanceM: number) => void;
  /** Precedes the selected altitude, such as "Day 3 · ". */
  readoutPrefix?: string;
  /** Replaces the single area in `color`. */
  renderAreas?: (scales: ProfileScales) => ReactNode;
}

/** An elevation profile with axes, on which a tap or a horizontal drag selects a distance. */
export function ProfileChart({
  profile,
  color,
  selectedDistanceM,
  onSelect,
  readoutPrefix = '',
  renderAreas = (scales) => <ProfileArea profile={profile} scales={scales} color={color} />,
}: ProfileChartProps): ReactElement {
  const units = useUnits();
  const [width, setWidth] = useState(0);
  const scales = useMemo(
    () =>
      createProfileScales(profile, {
        left: AXIS_MARGINS.left,
        right: width - PLOT_MARGIN,
        top: PLOT_MARGIN,
        bottom: PLOT_BOTTOM,
      }),
    [profile, width],
  );
  const getAltM = useMemo(
    () =>
      scaleLinear(
        profile.map(([distanceM]) => distanceM),
        profile.map(([, altM]) => altM),
      ).clamp(true),
    [profile],
  );
  const { x, y } = scales;
  const [, lengthM = 0] = x.domain();
  const isSelection = selectedDistanceM !== null;
  const cursorM = selectedDistanceM ?? 0;
  const altitude = formatAltitude(getAltM(cursorM), units);
  const readout = `${readoutPrefix}${altitude} at ${formatDistance(cursorM, units)}`;

  return (
    <ScrubChart
      title={`Altitude, ${SHORT_UNITS[units]}`}
      caption={{ text: isSelection ? readout : 'Drag to explore', isSelection }}
      accessibilityLabel="Elevation profile"
      valueText={readout}
      x={x}
      value={cursorM}
      step={lengthM / ACCESSIBILITY_STEP_COUNT}
      width={width}
      height={HEIGHT}
      onSelect={onSelect}
      onWidthChange={setWidth}
    >
      <ProfileAxes {...scales} />
      {renderAreas(scales)}
      {isSelection && <ChartCursor x={x(cursorM)} y={y(getAltM(cursorM))} bottom={PLOT_BOTTOM} />}
    </ScrubChart>
  );
}
