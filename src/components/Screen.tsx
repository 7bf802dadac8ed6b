import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { SPACING } from '../theme/tokens';

interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Shrinks `children` to stay above the keyboard. Otherwise a sheet's keyboard leaves them still. */
  hasInput?: boolean;
}

export function Screen({ header, hasInput = false, children }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[layoutStyles.fill, { backgroundColor: colors.background }]}>
      {header}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={hasInput}
        style={[layoutStyles.fill, { marginLeft: left, marginRight: right }]}
      >
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Returns the style that extends a child of `Screen` under the left and right safe-area insets. */
export function useFullBleedStyle(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  return { marginLeft: -left, marginRight: -right };
}

/** The fixed actions at the bottom of a screen, clear of the home indicator. */
export function ScreenFooter({ style, ...props }: ViewProps): ReactNode {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom + SPACING.xs, SPACING.lg);
  return (
    <View
      {...props}
      style={[layoutStyles.readableWidth, styles.footer, { paddingBottom }, style]}
    />
  );
}

/** Returns the `contentContainerStyle` of a screen's scrolling body. */
export function useBodyStyle({ hasFooter }: { hasFooter: boolean }): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    ...layoutStyles.readableWidth,
    flexGrow: 1,
    padding: SPACING.lg,
    paddingBottom: SPACING.lg + (hasFooter ? 0 : bottom),
  };
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
