import { IconButton } from '@ui/IconButton';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

/** The gear in a tab's header. */
export function SettingsButton(): ReactElement {
  return (
    <IconButton icon="cog-outline" label="Settings" onPress={() => router.navigate('/settings')} />
  );
}
