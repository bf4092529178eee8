import type { Closure } from '@core/route/route';
import { useServices } from '@features/shell/ServicesContext';
import { useQuery } from '@tanstack/react-query';
import { Icon } from '@ui/Icon';
import { useColors } from '@ui/theme';
import { radii } from '@ui/tokens';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

interface ClosurePhotoProps {
  routeId: string;
  closure: Closure;
  contentFit?: 'cover' | 'contain';
  style: StyleProp<ViewStyle>;
}

export function ClosurePhoto(props: ClosurePhotoProps): ReactElement {
  const { routeId, closure, contentFit = 'cover', style } = props;
  const { routes } = useServices();
  const { data: uri, isError } = useQuery({
    queryKey: ['closurePhoto', routeId, closure.id, closure.isPending],
    queryFn: () => routes.fetchClosurePhotoUri(routeId, closure),
    staleTime: Infinity,
  });
  return (
    <View style={[styles.frame, { backgroundColor: useColors().surfaceVariant }, style]}>
      {uri === undefined ? (
        <Icon name={isError ? 'image-off-outline' : 'image-outline'} color="textMuted" />
      ) : (
        <Image
          source={{ uri }}
          accessibilityLabel="Photo of the closure"
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
    overflow: 'hidden',
  },
});
