import { type PropsWithChildren, type ReactNode, useRef } from 'react';
import {
  type HostInstance,
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
} from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useOverflowDivider } from '../useOverflowDivider';

/** The space below a focused input, which holds the first line of its error message. */
const INPUT_BOTTOM_MARGIN = SPACING.xxxl;

interface OverlayScrollViewProps
  extends PropsWithChildren, Pick<ScrollViewProps, 'contentContainerStyle'> {
  hasFooter: boolean;
}

/**
 * The body of a sheet or dialog. The keyboard shrinks it, and iOS does not scroll a focused input
 * back into view. `KeyboardAwareScrollView` does not apply: it assumes that the top edge is fixed.
 */
export function OverlayScrollView({ hasFooter, ...props }: OverlayScrollViewProps): ReactNode {
  const { onLayout, ...dividerProps } = useOverflowDivider({ hasFooter });
  const scrollRef = useRef<ScrollViewInstance>(null);
  const scrollOffsetRef = useRef(0);
  const focusedViewRef = useRef<HostInstance>(null);

  function revealFocusedView(viewportHeight: number): void {
    const contentView = scrollRef.current?.getInnerViewRef();
    if (!contentView) return;
    focusedViewRef.current?.measureLayout(contentView, (_x, top, _width, height) => {
      const y = Math.min(top, top + height + INPUT_BOTTOM_MARGIN - viewportHeight);
      if (y > scrollOffsetRef.current) scrollRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <ScrollView
      {...props}
      {...dividerProps}
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      scrollEventThrottle={16}
      onScroll={(event) => (scrollOffsetRef.current = event.nativeEvent.contentOffset.y)}
      // The focus and blur events of the inputs bubble to this view.
      onFocus={({ target }) =>
        (focusedViewRef.current = typeof target === 'object' ? target : null)
      }
      onBlur={() => (focusedViewRef.current = null)}
      onLayout={(event) => {
        onLayout?.(event);
        revealFocusedView(event.nativeEvent.layout.height);
      }}
    />
  );
}
