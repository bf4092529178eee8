import { useAndroidBack } from '@ui/useAndroidBack';
import { useIsFocused, useNavigation } from 'expo-router';
import { useEffect } from 'react';

/**
 * While `isEnabled` and the calling screen is focused, Android's Back calls `onBack`, and iOS's
 * back swipe, which would skip `onBack`, is disabled.
 */
export function useBackInterception(isEnabled: boolean, onBack: () => void): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useAndroidBack(isEnabled && isFocused, onBack);
  useEffect(() => {
    if (!isEnabled) return undefined;
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: true });
  }, [isEnabled, navigation]);
}
