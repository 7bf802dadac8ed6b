import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/createStyles';
import { layoutStyles } from '../../theme/layout';
import { RADIUS } from '../../theme/tokens';
import { Text } from '../Text';
import { BADGE_SIZE } from './labelLayout';

/** The number at the top of a vertical line, and in the legend under the chart. */
export function MarkerBadge({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.badge}>
      <Text variant="axis" color="onPrimary">
        {text}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  badge: {
    ...layoutStyles.centered,
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADIUS.control,
    backgroundColor: colors.primary,
  },
}));
