import { type PropsWithChildren, type ReactNode, useLayoutEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import {
  type EdgeInsets,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

import { FontScaleContext, layoutStyles } from '../../src/theme/layout';
import { PHONE_DEFAULTS_CSS } from './phoneDefaults';
import { useQueryParameter } from './useQueryParameter';

const MAX_PHONE_SHORT_SIDE = 430;
const MIN_NOTCHED_PHONE_LONG_SIDE = 800;

function getInsets(width: number, height: number): EdgeInsets {
  const hasNotch =
    Math.min(width, height) <= MAX_PHONE_SHORT_SIDE &&
    Math.max(width, height) >= MIN_NOTCHED_PHONE_LONG_SIDE;

  if (!hasNotch) return { top: 20, bottom: 0, left: 0, right: 0 };
  return width > height
    ? { top: 24, bottom: 16, left: 47, right: 0 }
    : { top: 47, bottom: 34, left: 0, right: 0 };
}

/** The browser's stand-in for `DeviceMetricsProvider`. */
export function PreviewFrame({ children }: PropsWithChildren): ReactNode {
  const fontScale = Number(useQueryParameter('fontScale') ?? 1);
  const isTablet = useQueryParameter('device') === 'tablet';
  const { width: windowWidth, height } = useWindowDimensions();
  const isFullWidth = isTablet || height <= MAX_PHONE_SHORT_SIDE;
  const width = isFullWidth ? windowWidth : Math.min(windowWidth, MAX_PHONE_SHORT_SIDE);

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
      <SafeAreaInsetsContext value={getInsets(width, height)}>
        <FontScaleContext value={fontScale}>
          <style>{PHONE_DEFAULTS_CSS}</style>
          <View role="main" style={layoutStyles.fill}>
            {children}
          </View>
        </FontScaleContext>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
