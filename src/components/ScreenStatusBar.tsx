import { NavigationContext } from '@react-navigation/native';
import { isRunningInExpoGo } from 'expo';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, use, useLayoutEffect } from 'react';

/**
 * Sets the colour of the status bar's content while the enclosing screen is on top.
 *
 * On iOS, the top screen of a native stack decides the style, so `StatusBar` works only outside the
 * navigator. Expo Go's Info.plist rules out the screen option, and setting it there logs an error.
 */
export function ScreenStatusBar({ style }: { style: 'light' | 'dark' }): ReactNode {
  const screenNavigation = use(NavigationContext);
  const navigation = isRunningInExpoGo() ? undefined : screenNavigation;

  useLayoutEffect(() => navigation?.setOptions({ statusBarStyle: style }), [navigation, style]);

  return navigation ? null : <StatusBar style={style} />;
}
