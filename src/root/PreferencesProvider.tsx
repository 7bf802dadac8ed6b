import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, type ReactNode, useEffect, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { useServices } from '../hooks/useServices';
import { createDateFormats, DateFormatsContext } from '../i18n/dateFormats';
import { useAppSelector } from '../store/hooks/redux';
import { selectIsMotionReduced } from '../store/selectors';
import { selectDevice } from '../store/slices/device';
import { selectSettings } from '../store/slices/settings';
import { ReducedMotionContext } from '../theme/motion';
import { createTheme, ThemeContext } from '../theme/theme';

/** Turns the stored settings and the device's settings into the contexts that components read. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { theme: themeChoice, palette, font } = useAppSelector(selectSettings);
  const device = useAppSelector(selectDevice);
  const isMotionReduced = useAppSelector(selectIsMotionReduced);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  const colorScheme = themeChoice === 'system' ? systemColorScheme : themeChoice;
  const theme = useMemo(
    () => createTheme({ colorScheme, palette, font }),
    [colorScheme, palette, font],
  );
  const dateFormats = useMemo(() => createDateFormats(device), [device]);

  // Native views, such as the keyboard and the window behind a transition, follow the theme too.
  useLayoutEffect(() => services.setColorScheme(themeChoice), [services, themeChoice]);
  useEffect(() => void setBackgroundColorAsync(theme.colors.background), [theme]);

  return (
    <ThemeContext value={theme}>
      <ReducedMotionContext value={isMotionReduced}>
        <DateFormatsContext value={dateFormats}>{children}</DateFormatsContext>
      </ReducedMotionContext>
    </ThemeContext>
  );
}
