import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useOverflowDivider } from '../../components/useOverflowDivider';
import { useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { BODY_GAPS } from './layout/boardLayout';
import { useBoardMetrics } from './layout/useBoardMetrics';

export function BoardBody({ children }: PropsWithChildren): ReactNode {
  const { sizeClass, isLandscapePhone } = useLayout();
  const { bottomPadding } = useBoardMetrics();
  const dividerProps = useOverflowDivider({ hasFooter: !isLandscapePhone });
  const gap = BODY_GAPS[sizeClass];

  return (
    <ScrollView
      {...dividerProps}
      alwaysBounceVertical={false}
      // The reward sheet is a descendant, and a scroll view would otherwise take its first tap.
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { gap, paddingTop: gap, paddingBottom: isLandscapePhone ? bottomPadding : gap },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, paddingHorizontal: SPACING.lg } });
