import { Chip } from '@ui/Chip';
import { useIsLargeText } from '@ui/useFontScale';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSyncSummary } from './useSyncSummary';

interface SyncStatusProps {
  /** Shows nothing while uploads are up to date or under way. */
  isProblemOnly?: boolean;
  /** For use over a map. */
  isFloating?: boolean;
}

/** A chip with the upload state. It opens Settings, or Sign-in when the session has expired. */
export function SyncStatus({
  isProblemOnly = false,
  isFloating = false,
}: SyncStatusProps): ReactElement | null {
  const { kind, icon, tone, label, shortLabel = label } = useSyncSummary();
  const isLargeText = useIsLargeText();
  if (isProblemOnly && (kind === 'saved' || kind === 'uploading')) return null;
  return (
    <View style={styles.row}>
      <Chip
        icon={icon}
        tone={tone}
        label={isFloating && isLargeText ? shortLabel : label}
        accessibilityLabel={label}
        isFloating={isFloating}
        onPress={() => router.navigate(kind === 'expired' ? '/sign-in' : '/settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, pointerEvents: 'box-none' },
});
