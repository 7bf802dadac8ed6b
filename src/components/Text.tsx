import { type ComponentProps, type ReactNode, use } from 'react';
import { Text as NativeText } from 'react-native';

import { MIN_LINE_HEIGHT_RATIOS } from '../theme/fonts';
import { FontScaleContext } from '../theme/layout';
import type { ColorRole } from '../theme/palettes/palette';
import { useTheme } from '../theme/theme';
import { TEXT_VARIANTS, type TextVariant } from '../theme/typography';

interface TextProps extends ComponentProps<typeof NativeText> {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
}

/** Applies the font scale itself, because Android's `maxFontSizeMultiplier` ignores line height. */
export function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, fontFamilies } = useTheme();
  const { fontRole, fontSize, lineHeight, maxScale, ...variantStyle } = TEXT_VARIANTS[variant];
  const scale = Math.min(use(FontScaleContext), maxScale);
  const fontFamily = fontFamilies[fontRole];
  const minLineHeight = fontSize * MIN_LINE_HEIGHT_RATIOS[fontFamily];

  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      style={[
        variantStyle,
        {
          color: colors[color],
          fontFamily,
          fontSize: fontSize * scale,
          lineHeight: Math.max(lineHeight, minLineHeight) * scale,
          // The default follows the text's script, which would move a right-to-left name in its row.
          textAlign: isCentered ? 'center' : 'left',
        },
        style,
      ]}
    />
  );
}

interface EmojiProps {
  emoji: string;
  size: number;
}

/** A decorative emoji in the system font. Beside a loaded font, Android can drop characters. */
export function Emoji({ emoji, size }: EmojiProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      aria-hidden
      allowFontScaling={false}
      style={{ color: colors.text, fontSize: size, lineHeight: size * 1.25 }}
    >
      {emoji}
    </NativeText>
  );
}
