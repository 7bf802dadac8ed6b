/** Queries for drawings and animations. They have no role, so they are found by `testID`. */
import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import type { TestInstance } from 'test-renderer';

// Reanimated declares the type of its web stub, which has no parameter and no result.
const getCurrentStyle = getAnimatedStyle as unknown as (element: TestInstance) => {
  opacity: number;
  transform?: { translateY?: number }[];
};

function queryGraphics(testId: string) {
  return screen.queryAllByTestId(testId, { includeHiddenElements: true });
}

function countOpaqueGraphics(testId: string) {
  return queryGraphics(testId).filter((graphic) => getCurrentStyle(graphic).opacity > 0).length;
}

function countDisplacedGraphics(testId: string) {
  return queryGraphics(testId).filter((graphic) =>
    getCurrentStyle(graphic).transform?.some(({ translateY }) => translateY),
  ).length;
}

export const countBurstParticles = () => countOpaqueGraphics('burst-particle');
export const countFlyingTokens = () => countOpaqueGraphics('flying-token');
export const countLandedTokens = () => countOpaqueGraphics('flight-target');
/** Counts the celebration's stars that have not come to rest. */
export const countCelebrationParticles = () => countDisplacedGraphics('drifting-star');
export const countBouncingViews = () => countDisplacedGraphics('landing-bounce');
export const countHoppingAvatars = () => countDisplacedGraphics('avatar-hop');
export const countProgressStops = () => queryGraphics('progress-stop').length;
export const hasSwapIcon = () => queryGraphics('swap-icon').length > 0;
export const countNetMarks = () => queryGraphics('net-mark').length;

export function countTokenSlots() {
  return { filled: queryGraphics('filled-slot').length, empty: queryGraphics('empty-slot').length };
}

export function listFadingTokenOpacities() {
  return queryGraphics('fading-token').map((token) => getCurrentStyle(token).opacity);
}

export function getCounterOpacity() {
  return getCurrentStyle(screen.getByTestId('burst-target')).opacity;
}
