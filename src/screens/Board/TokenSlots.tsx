import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringIn } from '../../components/motion/SpringIn';
import { StarShape } from '../../components/StarShape';
import { useMeasuredSize } from '../../hooks/useMeasuredSize';
import { layoutStyles, type SizeClass, useLayout } from '../../theme/layout';

export const MAX_TOKEN_SLOT_COUNT = 20;

const LIMITS: Record<SizeClass, { slotSize: number; totalHeight: number }> = {
  compact: { slotSize: 44, totalHeight: 64 },
  regular: { slotSize: 56, totalHeight: 96 },
  expanded: { slotSize: 100, totalHeight: 200 },
};
const ROW_COUNTS = [1, 2, 3, 4];

interface SlotGrid {
  columnCount: number;
  slotSize: number;
}

/** Returns the arrangement with the largest slots that fits `width` and the height limit. */
function findLargestGrid(slotCount: number, width: number, sizeClass: SizeClass): SlotGrid {
  const limits = LIMITS[sizeClass];
  const grids = ROW_COUNTS.map((rowCount) => {
    const columnCount = Math.ceil(slotCount / rowCount);
    return {
      columnCount,
      slotSize: Math.min(limits.slotSize, limits.totalHeight / rowCount, width / columnCount),
    };
  });
  return grids.reduce((largest, grid) => (grid.slotSize > largest.slotSize ? grid : largest));
}

interface TokenSlotsProps {
  slotCount: number;
  filledCount: number;
}

/** Progress for a child who cannot read. The progress bar is its text alternative. */
export function TokenSlots({ slotCount, filledCount }: TokenSlotsProps): ReactNode {
  const [{ width }, handleLayout] = useMeasuredSize();
  const { columnCount, slotSize } = findLargestGrid(slotCount, width, useLayout().sizeClass);
  const [initialFilledCount] = useState(filledCount);

  return (
    <View aria-hidden onLayout={handleLayout} style={styles.slots}>
      {Array.from({ length: slotCount }, (_, index) => (
        <View
          key={index}
          testID={index < filledCount ? 'filled-slot' : 'empty-slot'}
          style={[layoutStyles.centered, { width: Math.floor(width / columnCount) }]}
        >
          {index < filledCount ? (
            <SpringIn isSkipped={index < initialFilledCount}>
              <StarShape size={slotSize} />
            </SpringIn>
          ) : (
            <StarShape size={slotSize} isEmpty />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  slots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
