import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { layoutStyles } from '../theme/layout';
import { BORDER_WIDTH, RADIUS } from '../theme/tokens';
import { Icon } from './Icon';
import { Pressable, type PressableProps } from './Pressable';

interface OptionTileProps extends PropsWithChildren<Omit<PressableProps, 'children' | 'isRaised'>> {
  isChecked: boolean;
}

/** One option in a grid. The checked option is raised and has a tick in its corner. */
export function OptionTile({ isChecked, style, children, ...props }: OptionTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      {...props}
      aria-checked={isChecked}
      isRaised={isChecked}
      style={[styles.tile, isChecked && styles.checked, style]}
    >
      {children}
      {isChecked && (
        <View style={styles.badge}>
          <Icon glyph={CheckIcon} color="onPrimary" size={11} />
        </View>
      )}
    </Pressable>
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
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    padding: 1,
    // Separates the badge from a tile of the same color.
    borderLeftWidth: BORDER_WIDTH.thin,
    borderBottomWidth: BORDER_WIDTH.thin,
    borderColor: colors.surface,
    borderBottomLeftRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
}));
