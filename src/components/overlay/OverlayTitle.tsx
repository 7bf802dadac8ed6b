import { createContext, type ReactNode, use, useEffect, useRef } from 'react';
import type { HostInstance } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { Text } from '../Text';

/** True once the enclosing modal is on screen, and its views can take focus. */
export const OverlayShownContext = createContext(false);

/** The heading of a sheet or dialog. It takes the screen reader's focus when it appears. */
export function OverlayTitle({ title }: { title: string }): ReactNode {
  const services = useServices();
  const isShown = use(OverlayShownContext);
  const ref = useRef<HostInstance>(null);

  useEffect(() => {
    if (isShown && ref.current) services.setAccessibilityFocus(ref.current);
  }, [isShown, services]);

  return (
    <Text ref={ref} accessible role="heading" variant="heading">
      {title}
    </Text>
  );
}
