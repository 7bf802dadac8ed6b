import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';

import { useServices } from '../../hooks/useServices';
import { getLastPressedRef } from '../lastPressedControl';

// A view behind a modal cannot take focus until the modal's closing transition has ended.
const FOCUS_RETURN_DELAY_MS = 400;

/**
 * After unmount, returns the screen reader's focus to the control that was pressed last before
 * mount, unless another screen has covered that control since.
 */
export function useFocusReturn(): void {
  const services = useServices();
  // The start-up failure screen is outside the navigator.
  const navigation = use(NavigationContext);

  useEffect(() => {
    const controlRef = getLastPressedRef();
    return () => {
      setTimeout(() => {
        const isScreenFocused = navigation?.isFocused() ?? true;
        if (isScreenFocused && controlRef.current) {
          services.setAccessibilityFocus(controlRef.current);
        }
      }, FOCUS_RETURN_DELAY_MS);
    };
  }, [navigation, services]);
}
