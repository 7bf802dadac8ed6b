import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { layoutStyles } from '../theme/layout';
import type { ColorRole } from '../theme/palettes/palette';
import { useTheme } from '../theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import type { TextVariant } from '../theme/typography';
import { Icon, type IconGlyph } from './Icon';
import { Pressable, type PressableProps } from './Pressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'primary', foreground: 'onPrimary', isRaised: true },
  secondary: { fill: 'surface', foreground: 'text', isRaised: true },
  star: { fill: 'star', foreground: 'onStar', isRaised: true },
  destructive: { fill: 'destructive', foreground: 'onDestructive', isRaised: true },
  muted: { fill: 'surfaceMuted', foreground: 'textSecondary', isRaised: false },
} satisfies Record<string, { fill: ColorRole; foreground: ColorRole; isRaised: boolean }>;

const SIZES = {
  small: { textVariant: 'control', iconSize: 20 },
  medium: { textVariant: 'title', iconSize: 22 },
  large: { textVariant: 'headline', iconSize: 32 },
} satisfies Record<string, { textVariant: TextVariant; iconSize: number }>;

interface ButtonProps extends Omit<PressableProps, 'children' | 'isRaised' | 'label'> {
  title: string;
  /** The screen-reader name. Defaults to `title`. */
  label?: string;
  icon?: IconGlyph;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  /** Replaces the icon with a spinner. */
  isBusy?: boolean;
}

export function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  style,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { fill, foreground, isRaised } = VARIANTS[props.disabled ? 'muted' : variant];
  const { textVariant, iconSize } = SIZES[size];

  return (
    <Pressable
      {...props}
      label={label}
      aria-busy={isBusy}
      isRaised={isRaised}
      style={[
        styles.button,
        styles[size],
        !isRaised && styles.flat,
        { backgroundColor: colors[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon glyph={icon} color={foreground} size={iconSize} />}
      <Text variant={textVariant} color={foreground} isCentered style={layoutStyles.shrink}>
        {title}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    ...layoutStyles.row,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderWidth: BORDER_WIDTH.thick,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
  },
  small: { borderWidth: BORDER_WIDTH.medium },
  medium: { minHeight: 56 },
  large: { minHeight: 64 },
  flat: { borderWidth: BORDER_WIDTH.medium },
}));
