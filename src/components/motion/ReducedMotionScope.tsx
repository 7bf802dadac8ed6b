import type { PropsWithChildren, ReactNode } from 'react';

import { ReducedMotionContext, useIsMotionReduced } from '../../theme/motion';

/** Reduces motion in `children` if `isReduced` is true or an enclosing scope reduces it. */
export function ReducedMotionScope({
  isReduced,
  children,
}: PropsWithChildren<{ isReduced: boolean }>): ReactNode {
  const isInherited = useIsMotionReduced();
  return <ReducedMotionContext value={isInherited || isReduced}>{children}</ReducedMotionContext>;
}
