import { SignInIllustration } from '@ui/illustrations/SignInIllustration';
import { StyleSheet, View } from 'react-native';
import { opacities } from '@ui/tokens';
import type { ReactElement } from 'react';

/** Stands in the frame until the video is ready. */
export function ReelPlaceholder(): ReactElement {
  return (
    <View style={styles.picture}>
      <SignInIllustration />
    </View>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, opacity: opacities.disabled } });
