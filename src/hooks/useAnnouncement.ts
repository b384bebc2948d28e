import {useEffect} from 'react';
import {AccessibilityInfo, Platform} from 'react-native';

/** Makes VoiceOver read each new `text`. It complements `aria-live`, which iOS ignores. */
export function useAnnouncement(text: string | null | undefined): void {
  useEffect(() => {
    if (text && Platform.OS === 'ios') {
      AccessibilityInfo.announceForAccessibilityWithOptions(text, {queue: true});
    }
  }, [text]);
}
