import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) {
      // VoiceOver drops an unqueued announcement when a tap or a new screen starts other speech.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, {queue: true});
    }
  }, [message]);
}
