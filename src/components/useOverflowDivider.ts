import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useMeasuredSize } from '../hooks/useMeasuredSize';
import { useTheme } from '../theme/theme';
import { BORDER_WIDTH } from '../theme/tokens';

type DividerProps = Pick<ScrollViewProps, 'onContentSizeChange' | 'onLayout' | 'style'>;

/** Returns the props that draw a line between a scroll view and its footer if the content overflows. */
export function useOverflowDivider({ hasFooter }: { hasFooter: boolean }): DividerProps {
  const { colors } = useTheme();
  const [{ height }, handleLayout] = useMeasuredSize();
  const [contentHeight, setContentHeight] = useState(0);
  return {
    onLayout: handleLayout,
    onContentSizeChange: (_, newHeight) => setContentHeight(newHeight),
    style: hasFooter &&
      contentHeight > height + BORDER_WIDTH.thin && {
        borderBottomWidth: BORDER_WIDTH.thin,
        borderColor: colors.divider,
      },
  };
}
