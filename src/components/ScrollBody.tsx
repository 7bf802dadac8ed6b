import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { SPACING } from '../theme/tokens';
import { useBodyStyle } from './Screen';
import { useOverflowDivider } from './useOverflowDivider';

export function ScrollBody({
  hasFooter = false,
  children,
}: PropsWithChildren<{ hasFooter?: boolean }>): ReactNode {
  const bodyStyle = useBodyStyle({ hasFooter });
  const dividerProps = useOverflowDivider({ hasFooter });
  return (
    <ScrollView
      {...dividerProps}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[bodyStyle, { gap: SPACING.xl }]}
    >
      {children}
    </ScrollView>
  );
}
