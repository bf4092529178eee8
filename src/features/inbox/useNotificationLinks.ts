import { useServices } from '@features/shell/ServicesContext';
import { useUser } from '@features/shell/useSession';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';

/** Opens the link of a pressed notification, including the one that launched the app. */
export function useNotificationLinks(): void {
  const { store, clearPendingLink } = useServices().notificationLinks;
  const pendingLink = useStore(store, (state) => state.pendingLink);
  const hasAccount = useUser() !== null;
  useEffect(() => {
    if (pendingLink === null) return;
    clearPendingLink();
    if (hasAccount) router.navigate(pendingLink);
  }, [pendingLink, hasAccount, clearPendingLink]);
}
