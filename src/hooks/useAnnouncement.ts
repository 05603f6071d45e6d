import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak `message` when it appears or changes, unless its screen is covered. */
export function useAnnouncement(message: string | null | undefined): void {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    const isOnScreen = navigation?.isFocused() ?? true;
    if (message && isOnScreen) AccessibilityInfo.announceForAccessibility(message);
  }, [message, navigation]);
}
