import type { Profile } from '@core/track/profile';
import { useColors } from '@ui/theme';
import { radii } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ProfileArea } from './ProfileArea';
import { createProfileScales } from '@core/track/profileScales';

export const PROFILE_THUMBNAIL_HEIGHT = 64;
const PLOT_AREA = { left: 0, right: 200, top: 10, bottom: PROFILE_THUMBNAIL_HEIGHT };

interface ProfileThumbnailProps {
  profile: Profile;
  color: string;
}

/** An elevation profile without axes. It takes the free width of its row. */
export function ProfileThumbnail({ profile, color }: ProfileThumbnailProps): ReactElement {
  const { surface, divider } = useColors();
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: surface, borderColor: divider }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${PLOT_AREA.right} ${PLOT_AREA.bottom}`}
        preserveAspectRatio="none"
      >
        <ProfileArea
          profile={profile}
          scales={createProfileScales(profile, PLOT_AREA)}
          color={color}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    height: PROFILE_THUMBNAIL_HEIGHT,
    borderWidth: 1,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
});
