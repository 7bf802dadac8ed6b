import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` once for each value of `eventKey`. It replaces live
 * regions, which iOS does not have.
 */
export function useAnnouncement(message: string | null, eventKey: unknown = message): void {
  const announceMessage = useEffectEvent(() => {
    // Without `queue`, VoiceOver interrupts the announcement that it is speaking.
    if (message) AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  });
  useEffect(() => announceMessage(), [eventKey]);
}
