import type { ReactNode } from 'react';

import { createStyles } from '../theme/createStyles';
import { layoutStyles } from '../theme/layout';
import { BORDER_WIDTH, RADIUS } from '../theme/tokens';
import { Pressable, type PressableProps } from './Pressable';

interface OptionTileProps extends Omit<PressableProps, 'isRaised'> {
  isChecked: boolean;
}

/** One option in a grid. The checked option is raised and has a thicker outline. */
export function OptionTile({ isChecked, style, ...props }: OptionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      {...props}
      aria-checked={isChecked}
      isRaised={isChecked}
      style={[styles.tile, isChecked && styles.checked, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: {
    ...layoutStyles.centered,
    flexGrow: 1,
    // Offsets the thicker outline of the checked state, so that the content does not move.
    padding: BORDER_WIDTH.thick - BORDER_WIDTH.thin,
    borderWidth: BORDER_WIDTH.thin,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  checked: { padding: 0, borderWidth: BORDER_WIDTH.thick, backgroundColor: colors.surfaceAccent },
}));
