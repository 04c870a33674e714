import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has VoiceOver read `text` when it appears or changes. It complements `aria-live`, which iOS ignores. */
export function useAnnouncement(text: string | null, { skipsInitialText = false } = {}): void {
  // Undefined in a sheet or a call, which belong to no screen.
  const navigation = useContext(NavigationContext);
  const previousTextRef = useRef(skipsInitialText ? text : null);

  useEffect(() => {
    if (Platform.OS !== 'ios' || text === previousTextRef.current) return;
    previousTextRef.current = text;
    const isOnScreen = navigation?.isFocused() ?? true;
    if (text && isOnScreen) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [text, navigation]);
}
