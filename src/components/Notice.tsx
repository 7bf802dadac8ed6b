import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { layoutStyles } from '../theme/layout';
import { SPACING } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface NoticeProps {
  icon: IconGlyph;
  message: string;
}

export function Notice({ icon, message }: NoticeProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.notice}>
      <Icon glyph={icon} />
      <Text variant="caption" style={layoutStyles.fill}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  notice: {
    ...layoutStyles.row,
    gap: SPACING.md,
    padding: SPACING.md,
    backgroundColor: colors.surfacePositive,
  },
}));
