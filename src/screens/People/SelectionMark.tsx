import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { BORDER_WIDTH, RADIUS } from '../../theme/tokens';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, isSelected && styles.selected]}>
      {isSelected && <Icon glyph={CheckIcon} color="onPrimary" size={20} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    ...layoutStyles.centered,
    width: 32,
    height: 32,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
  },
  selected: { backgroundColor: colors.primary },
}));
