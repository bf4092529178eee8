import { getInitials } from '@core/format/initials';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type ColorPair, TONE_COLORS, useColors } from './theme';
import { radii } from './tokens';

const AVATAR_COLORS = {
  ...TONE_COLORS,
  highlight: { fill: 'highlight', content: 'onHighlight' },
} satisfies Record<string, ColorPair>;

interface AvatarProps {
  /** Shown as initials, unless `icon` is given. */
  name?: string;
  icon?: IconName;
  tone?: keyof typeof AVATAR_COLORS;
  size?: number;
}

export function Avatar({ name = '', icon, tone = 'accent', size = 44 }: AvatarProps): ReactElement {
  const { fill, content } = AVATAR_COLORS[tone];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: useColors()[fill] }]}
    >
      {icon ? (
        <Icon name={icon} size={Math.round(size / 2)} color={content} />
      ) : (
        <Text
          allowFontScaling={false}
          weight={800}
          color={content}
          style={{ fontSize: Math.max(12, size * 0.38), lineHeight: size * 0.6 }}
        >
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
