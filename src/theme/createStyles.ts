import type { TextStyle, ViewStyle } from 'react-native';

import { type Theme, useTheme } from './theme';

/** Returns a hook that gives the styles for the current theme. `buildStyles` runs once a theme. */
export function createStyles<Styles extends Record<string, TextStyle | ViewStyle>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const stylesByTheme = new WeakMap<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = stylesByTheme.get(theme) ?? buildStyles(theme);
    stylesByTheme.set(theme, styles);
    return styles;
  };
}
