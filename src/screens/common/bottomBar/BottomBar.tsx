import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFullBleedStyle } from '../../../components/Screen';
import { createStyles } from '../../../theme/createStyles';
import { BORDER_WIDTH, SPACING } from '../../../theme/tokens';
import { CelebrationBanner } from '../celebration/CelebrationBanner';
import { WriteFailureBanner } from '../failure/WriteFailureBanner';

/**
 * The bar below a list of people. Its banners take their height from the end of the list, so they
 * move neither the list's star buttons nor `children`.
 */
export function BottomBar({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const fullBleedStyle = useFullBleedStyle();
  const insetStyle = {
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: Math.max(insets.bottom, SPACING.md),
  };

  return (
    <View style={[styles.bar, fullBleedStyle, insetStyle]}>
      <WriteFailureBanner />
      <View style={styles.content}>
        <CelebrationBanner />
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    borderTopWidth: BORDER_WIDTH.medium,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
}));
