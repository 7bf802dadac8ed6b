import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { FontScaleContext } from '../../src/theme/layout';

const MAX_PHONE_WIDTH = 430;
const MIN_NOTCHED_PHONE_HEIGHT = 800;

// The safe areas of a phone with a notch and of a device without one.
const NOTCHED_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const STATUS_BAR_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

interface PreviewFrameProps extends PropsWithChildren {
  fontScale: number;
  isTablet: boolean;
}

/** The browser's stand-in for `DeviceMetricsProvider`. */
export function PreviewFrame({ fontScale, isTablet, children }: PreviewFrameProps): ReactNode {
  const { width: windowWidth, height } = useWindowDimensions();
  const width = isTablet ? windowWidth : Math.min(windowWidth, MAX_PHONE_WIDTH);
  const hasNotch = !isTablet && height >= MIN_NOTCHED_PHONE_HEIGHT;

  useLayoutEffect(() => {
    // The transform makes the body the containing block of modals, which have fixed positioning.
    Object.assign(document.body.style, {
      width: `${width}px`,
      margin: '0 auto',
      transform: 'scale(1)',
    });
  }, [width]);

  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={hasNotch ? NOTCHED_INSETS : STATUS_BAR_INSETS}>
        <FontScaleContext value={fontScale}>{children}</FontScaleContext>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
