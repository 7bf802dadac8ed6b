import type { ReactNode } from 'react';

import { createStyles } from '../theme/createStyles';
import { layoutStyles } from '../theme/layout';
import type { ColorRole } from '../theme/palettes/palette';
import { BORDER_WIDTH, RADIUS } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

interface IconButtonProps extends Omit<PressableProps, 'children' | 'style'> {
  icon: IconGlyph;
  color?: ColorRole;
}

export function IconButton({ icon, color, ...props }: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      style={[
        layoutStyles.centered,
        props.isRaised && styles.raised,
        props.disabled && styles.disabled,
      ]}
    >
      <Icon glyph={icon} color={color} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  raised: {
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.card,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: 0.3 },
}));
