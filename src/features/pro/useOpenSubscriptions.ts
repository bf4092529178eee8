import { useAdapters } from '@adapters/AdaptersContext';
import { useSnackbar } from '@ui/useSnackbar';
import { Platform } from 'react-native';

const SUBSCRIPTIONS_URL =
  Platform.OS === 'android'
    ? 'https://play.google.com/store/account/subscriptions'
    : 'https://apps.apple.com/account/subscriptions';

/** Returns a function that opens the store's page for changing or cancelling a subscription. */
export function useOpenSubscriptions(): () => void {
  const { system } = useAdapters();
  const showSnackbar = useSnackbar();
  return () => {
    system.openUrl(SUBSCRIPTIONS_URL).catch(() => showSnackbar('The store could not be opened.'));
  };
}
