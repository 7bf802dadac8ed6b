import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` once for each value of `eventKey`. It replaces live
 * regions, which iOS does not have.
 */
export function useAnnouncement(message: string | null, eventKey: unknown = message): void {
  const announceMessage = useEffectEvent(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  });
  useEffect(() => announceMessage(), [eventKey]);
}
