import { router } from 'expo-router';

/** Returns to the previous screen, or to Trips when there is none. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
