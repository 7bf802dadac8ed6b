/** Queries for drawings and animations. They have no role, so they are found by `testID`. */
import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import type { TestInstance } from 'test-renderer';

// Reanimated declares the type of its web stub, which has no parameter and no result.
const getCurrentStyle = getAnimatedStyle as unknown as (element: TestInstance) => {
  opacity: number;
};

function queryGraphics(testId: string) {
  return screen.queryAllByTestId(testId, { includeHiddenElements: true });
}

function countOpaqueGraphics(testId: string) {
  return queryGraphics(testId).filter((graphic) => getCurrentStyle(graphic).opacity > 0).length;
}

export const countBurstParticles = () => countOpaqueGraphics('burst-particle');
export const countCelebrationParticles = () => countOpaqueGraphics('drifting-star');
export const countNetMarks = () => queryGraphics('net-mark').length;

export function countTokenSlots() {
  return { filled: queryGraphics('filled-slot').length, empty: queryGraphics('empty-slot').length };
}

export function getCounterOpacity() {
  return getCurrentStyle(screen.getByTestId('burst-target')).opacity;
}
