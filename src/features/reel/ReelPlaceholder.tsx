import { SignInIllustration } from '@ui/illustrations/SignInIllustration';
import { opacities } from '@ui/tokens';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReelFrame } from './ReelFrame';

/** Shown instead of the preview until the video is ready. */
export function ReelPlaceholder({ status }: { status?: ReactNode }): ReactElement {
  return (
    <ReelFrame controls={status}>
      <View style={styles.picture}>
        <SignInIllustration />
      </View>
    </ReelFrame>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, opacity: opacities.disabled } });
