import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/createStyles';
import { layoutStyles, useLayout } from '../theme/layout';
import { RADIUS, SPACING } from '../theme/tokens';
import { Card } from './Card';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface MessageViewProps extends PropsWithChildren {
  icon: IconGlyph;
  title: string;
  message: string;
}

/** An empty or failed state. `children` are its actions. */
export function MessageView({ icon, title, message, children }: MessageViewProps): ReactNode {
  const styles = useStyles();
  // On a rotated phone, the illustration would push the message out of view.
  const hasIllustration = !useLayout().isLandscapePhone;
  return (
    <View style={styles.container}>
      {hasIllustration && (
        <Card style={styles.illustration}>
          <Icon glyph={icon} size={48} />
        </Card>
      )}
      <Text role="heading" variant="headline" isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {message}
      </Text>
      {children !== undefined && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: {
    ...layoutStyles.centered,
    flexGrow: 1,
    alignSelf: 'center',
    maxWidth: 420,
    gap: SPACING.md,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  actions: { minWidth: 220, marginTop: SPACING.sm },
  illustration: {
    ...layoutStyles.centered,
    width: 100,
    height: 100,
    marginBottom: SPACING.md,
    borderRadius: RADIUS.large,
    backgroundColor: colors.surfaceAccent,
    transform: [{ rotate: '-4deg' }],
  },
}));
