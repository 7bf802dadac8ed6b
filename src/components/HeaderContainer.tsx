import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorKey } from '../domain/person';
import { createStyles } from '../theme/createStyles';
import { useTheme } from '../theme/theme';
import { BORDER_WIDTH, SPACING } from '../theme/tokens';
import { ScreenStatusBar } from './ScreenStatusBar';

interface HeaderContainerProps extends PropsWithChildren {
  /** Replaces the `header` fill. The children then use `onPerson` instead of `onHeader`. */
  colorKey?: ColorKey;
  style?: StyleProp<ViewStyle>;
}

/** The filled area behind the status bar and a screen's title. It sets the status bar's style to suit its fill. */
export function HeaderContainer({ colorKey, style, children }: HeaderContainerProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme, palette } = useTheme();
  const insets = useSafeAreaInsets();
  const isFillDark = !colorKey && (colorScheme === 'dark' || palette === 'highContrast');

  return (
    <View
      style={[
        styles.container,
        {
          paddingTop: insets.top + SPACING.xs,
          paddingLeft: insets.left + SPACING.sm,
          paddingRight: insets.right + SPACING.sm,
          backgroundColor: colors[colorKey ?? 'header'],
        },
        style,
      ]}
    >
      <ScreenStatusBar style={isFillDark ? 'light' : 'dark'} />
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderBottomWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
  },
}));
