import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '../../../components/motion/FadeIn';
import { FlightTarget } from '../../../components/motion/FlightTarget';
import { LandingBounce } from '../../../components/motion/LandingBounce';
import type { Flight } from '../../../components/motion/useFlight';
import type { TokenSlotRange } from '../../../domain/goalSegments';
import { useIsMotionReduced } from '../../../theme/motion';
import { calculateSlotGrid, type SlotArea } from '../layout/slotGrid';
import { Token } from './Token';

const FULL_ROW_BOUNCE_HEIGHT = 8;

interface TokenSlotsProps {
  range: TokenSlotRange;
  area: SlotArea;
  tokenEmoji: string | null;
  /** Its `targetId` is a star's number within the goal. */
  flight: Flight;
}

/** Progress for a child who cannot read. The progress bar is its text alternative. */
export function TokenSlots({
  range: { offset, slotCount, filledCount },
  area,
  tokenEmoji,
  flight,
}: TokenSlotsProps): ReactNode {
  const isMotionReduced = useIsMotionReduced();
  const { slotSize, centers } = calculateSlotGrid(slotCount, area);
  const token = <Token emoji={tokenEmoji} size={slotSize} />;

  return (
    <LandingBounce flight={flight} height={filledCount === slotCount ? FULL_ROW_BOUNCE_HEIGHT : 0}>
      <View aria-hidden style={{ width: area.width, height: area.height }}>
        {centers.map(({ x, y }, index) => (
          <View
            key={offset + index}
            testID={index < filledCount ? 'filled-slot' : 'empty-slot'}
            style={[styles.slot, { left: x - slotSize / 2, top: y - slotSize / 2 }]}
          >
            <View style={styles.placeholder}>
              <Token emoji={tokenEmoji} size={slotSize} isEmpty />
            </View>
            {index < filledCount && (
              <View style={StyleSheet.absoluteFill}>
                {isMotionReduced ? (
                  <FadeIn testID="fading-token">{token}</FadeIn>
                ) : (
                  <FlightTarget flight={flight} id={offset + index + 1}>
                    {token}
                  </FlightTarget>
                )}
              </View>
            )}
          </View>
        ))}
      </View>
    </LandingBounce>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute' },
  // At full size, its dashes would show around the token that covers it.
  placeholder: { transform: [{ scale: 0.95 }] },
});
