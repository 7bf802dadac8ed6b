import { NavigationBar } from 'expo-navigation-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../hooks/useServices';
import { useAppSelector } from '../store/hooks/redux';
import { selectIsMotionReduced } from '../store/selectors';
import { selectSettings } from '../store/slices/settings';
import { ReducedMotionContext } from '../theme/motion';
import { createTheme, ThemeContext } from '../theme/theme';
import { LocaleProvider } from './LocaleProvider';

/** Turns the stored settings and the device's settings into the contexts that components read. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { theme: themeChoice, palette, font } = useAppSelector(selectSettings);
  const isMotionReduced = useAppSelector(selectIsMotionReduced);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const colorScheme = themeChoice === 'system' ? systemColorScheme : themeChoice;
  const theme = useMemo(
    () => createTheme({ colorScheme, palette, font }),
    [colorScheme, palette, font],
  );

  // Native views, such as the keyboard and the window behind a transition, follow the theme too.
  useLayoutEffect(() => services.setColorScheme(themeChoice), [services, themeChoice]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      {/* `style` is the buttons' colour. React Native sets it only when the activity is created. */}
      <NavigationBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <ReducedMotionContext value={isMotionReduced}>
        <LocaleProvider>{children}</LocaleProvider>
      </ReducedMotionContext>
    </ThemeContext>
  );
}
