import type { Profile } from '@core/track/profile';
import type { ProfileScales } from '@core/track/profileScales';
import { useIsDark } from '@ui/theme';
import { mapColors } from '@ui/tokens';
import { area } from 'd3-shape';
import { memo, type ReactElement, useId } from 'react';
import { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

/** A profile with more samples than this zigzags so densely that a full stroke would fill it. */
const MAX_BOLD_SAMPLE_COUNT = 400;

interface ProfileAreaProps {
  profile: Profile;
  scales: ProfileScales;
  color: string;
}

/** The filled shape of an elevation profile, for use inside an `Svg`. */
export const ProfileArea = memo(function ProfileArea({
  profile,
  scales: { x, y },
  color,
}: ProfileAreaProps): ReactElement {
  const gradientId = useId();
  const shape = area()
    .x(([distanceM]) => x(distanceM))
    .y0(y.range()[0] ?? 0)
    .y1(([, altM]) => y(altM));
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={color} stopOpacity={0.85} />
          <Stop offset={1} stopColor={color} stopOpacity={0.15} />
        </LinearGradient>
      </Defs>
      <Path d={shape(profile) ?? ''} fill={`url(#${gradientId})`} />
      <Path
        d={shape.lineY1()(profile) ?? ''}
        fill="none"
        stroke={useIsDark() ? color : mapColors.trackCasing}
        strokeWidth={profile.length > MAX_BOLD_SAMPLE_COUNT ? 0.75 : 1.5}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </>
  );
});
