import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { layoutStyles } from '../theme/layout';
import { BORDER_WIDTH, RADIUS } from '../theme/tokens';
import { Icon } from './Icon';

export type CheckState = boolean | 'mixed';

/** The box of a checkbox. The enclosing control has the role and the state. */
export function CheckMark({ state }: { state: CheckState }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.box, state !== false && styles.filled]}>
      {state !== false && (
        <Icon glyph={state === 'mixed' ? MinusIcon : CheckIcon} color="onPrimary" size={18} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    ...layoutStyles.centered,
    width: 28,
    height: 28,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.control,
    borderColor: colors.outline,
  },
  filled: { backgroundColor: colors.primary },
}));
