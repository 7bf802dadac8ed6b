import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { BORDER_WIDTH } from '../theme/tokens';
import { Card } from './Card';

/** A card whose children are separated by dividers. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divided}>{child}</View>
      ))}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { borderWidth: BORDER_WIDTH.medium },
  divided: { borderTopWidth: BORDER_WIDTH.thin, borderColor: colors.divider },
}));
