import { ContourTexture } from '@ui/ContourTexture';
import { Icon } from '@ui/Icon';
import { Text } from '@ui/Text';
import { useColors } from '@ui/theme';
import { spacing } from '@ui/tokens';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

const TEXTURE_HEIGHT = 420;

/** Takes the place of a map that has no track to show. */
export function BlankMap({ top, bottom }: { top: number; bottom: number }): ReactElement {
  const backgroundColor = useColors().mapBackground;
  return (
    <View style={[styles.map, { backgroundColor, paddingTop: top, paddingBottom: bottom }]}>
      <ContourTexture height={TEXTURE_HEIGHT} color="mapContour" opacity={1} />
      <Icon name="map-marker-path" size={36} color="textMuted" />
      <Text variant="secondaryStrong" color="textMuted">
        No track to show yet
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    overflow: 'hidden',
  },
});
