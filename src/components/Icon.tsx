import type { Icon as PhosphorIcon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorRole } from '../theme/palettes/palette';
import { useTheme } from '../theme/theme';

export type IconGlyph = PhosphorIcon;

interface IconProps {
  glyph: IconGlyph;
  color?: ColorRole;
  size?: number;
}

export function Icon({ glyph: Glyph, color = 'text', size = 24 }: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph weight="bold" color={colors[color]} size={size} />
    </View>
  );
}
