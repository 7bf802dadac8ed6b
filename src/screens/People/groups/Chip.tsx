import type { ReactNode } from 'react';

import { Icon, type IconGlyph } from '../../../components/Icon';
import { Pressable, type PressableProps } from '../../../components/Pressable';
import { Text } from '../../../components/Text';
import { createStyles } from '../../../theme/createStyles';
import { layoutStyles } from '../../../theme/layout';
import { BORDER_WIDTH, RADIUS, SPACING } from '../../../theme/tokens';

type BaseChipProps = Pick<PressableProps, 'label' | 'onLayout' | 'onPress'>;

/** One option of a radio group. */
export function Chip({ isChecked, ...props }: BaseChipProps & { isChecked: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role="radio"
      aria-checked={isChecked}
      style={[styles.chip, styles.textChip, isChecked && styles.checked]}
    >
      <Text variant="control" color={isChecked ? 'onPrimary' : 'text'}>
        {props.label}
      </Text>
    </Pressable>
  );
}

export function IconChip({ icon, ...props }: BaseChipProps & { icon: IconGlyph }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable {...props} style={styles.chip}>
      <Icon glyph={icon} size={20} />
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  chip: {
    ...layoutStyles.centered,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  textChip: { paddingHorizontal: SPACING.lg },
  checked: { backgroundColor: colors.primary },
}));
