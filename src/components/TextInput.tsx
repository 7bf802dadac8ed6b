import { type ComponentProps, type ReactNode, use, useState } from 'react';
import { TextInput as NativeTextInput } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { FontScaleContext } from '../theme/layout';
import { useTheme } from '../theme/theme';
import { BORDER_WIDTH, RADIUS, SPACING } from '../theme/tokens';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

export interface TextInputProps extends Omit<
  ComponentProps<typeof NativeTextInput>,
  'onBlur' | 'onFocus'
> {
  label: string;
  variant?: TextVariant;
  isInvalid?: boolean;
}

export function TextInput({
  label,
  variant = 'body',
  isInvalid = false,
  style,
  ...props
}: TextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme, fontFamilies } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { fontRole, fontSize, maxScale } = TEXT_VARIANTS[variant];
  const scale = Math.min(use(FontScaleContext), maxScale);

  return (
    <NativeTextInput
      aria-label={label}
      allowFontScaling={false}
      autoComplete="off"
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      style={[
        styles.input,
        { fontFamily: fontFamilies[fontRole], fontSize: fontSize * scale },
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    minHeight: 52,
    minWidth: 0,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
  },
  multiline: { minHeight: 88, maxHeight: 200, paddingTop: SPACING.md, textAlignVertical: 'top' },
  focused: {
    borderColor: colors.primary,
    outlineColor: colors.primary,
    outlineStyle: 'solid',
    outlineWidth: BORDER_WIDTH.thin,
  },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}));
