import { type PropsWithChildren, type ReactNode, useMemo } from 'react';

import { createTheme, ThemeContext, type ThemeOptions, useTheme } from './theme';

/** Provides the enclosing theme with the given options replaced. */
export function ThemeProvider({
  children,
  ...overrides
}: PropsWithChildren<Partial<ThemeOptions>>): ReactNode {
  const { colorScheme, palette, font } = { ...useTheme(), ...overrides };
  const theme = useMemo(
    () => createTheme({ colorScheme, palette, font }),
    [colorScheme, palette, font],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
