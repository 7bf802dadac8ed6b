import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, type ScrollViewInstance, StyleSheet, View } from 'react-native';

import { CoveredContent } from '../../components/motion/CoveredContent';
import { useOverflowDivider } from '../../components/useOverflowDivider';
import { layoutStyles, useLayout } from '../../theme/layout';
import { SPACING } from '../../theme/tokens';
import { BODY_GAPS } from './layout/boardLayout';
import { useBoardMetrics } from './layout/useBoardMetrics';

interface BodyScrollViewProps extends PropsWithChildren {
  /** The view scrolls to its top when this becomes true. */
  shouldShowTop?: boolean;
}

function BodyScrollView({ shouldShowTop = false, children }: BodyScrollViewProps): ReactNode {
  const { sizeClass, isLandscapePhone } = useLayout();
  const { bottomPadding } = useBoardMetrics();
  const dividerProps = useOverflowDivider({ hasFooter: !isLandscapePhone });
  const scrollRef = useRef<ScrollViewInstance>(null);

  useEffect(() => {
    if (shouldShowTop) scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [shouldShowTop]);

  return (
    <ScrollView
      {...dividerProps}
      ref={scrollRef}
      alwaysBounceVertical={false}
      contentContainerStyle={[
        layoutStyles.grow,
        { paddingBottom: isLandscapePhone ? bottomPadding : BODY_GAPS[sizeClass] },
      ]}
    >
      {children}
    </ScrollView>
  );
}

interface BoardBodyProps extends PropsWithChildren {
  /** Covers `children` but never `controls`. */
  celebration: ReactNode;
  /** The buttons that scroll below `children`. */
  controls: ReactNode;
  /** The minimum height of `children` above `controls`. */
  minHeight?: number;
}

export function BoardBody({
  celebration,
  controls,
  minHeight,
  children,
}: BoardBodyProps): ReactNode {
  const gap = BODY_GAPS[useLayout().sizeClass];
  const content = <View style={[styles.content, { gap, paddingTop: gap }]}>{children}</View>;

  if (controls === null) {
    return (
      <CoveredContent cover={celebration}>
        <BodyScrollView>{content}</BodyScrollView>
      </CoveredContent>
    );
  }
  return (
    <BodyScrollView shouldShowTop={celebration !== null}>
      <CoveredContent cover={celebration} minHeight={minHeight}>
        {content}
      </CoveredContent>
      <View style={styles.controls}>{controls}</View>
    </BodyScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
  controls: {
    gap: SPACING.sm,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
});
