import type { Settings } from '../../../src/domain/settings';
import {
  type BoardOptions,
  createBoardFixture,
  ICE_CREAM_MILESTONE,
  LONGEST_BEHAVIORS,
  NINE_BEHAVIORS,
  TYPICAL_BEHAVIORS,
} from '../../fixtures/boardFixture';
import type { Scenario } from './scenario';

const NO_REWARD = { rewardText: null, rewardEmoji: null };

const BOARDS: BoardOptions[] = [
  { person: { name: 'Mia', avatarEmoji: '🦊' }, progress: 3 },
  {
    person: { name: 'Leo', colorKey: 'sky', avatarEmoji: '🚂', tokenEmoji: '🚂' },
    goal: { title: 'Table work', description: null, rewardText: 'Bubbles', rewardEmoji: '🫧' },
    progress: 3,
    behaviors: TYPICAL_BEHAVIORS,
  },
  {
    person: { name: 'Ava', colorKey: 'pink', avatarEmoji: '🦄', hideSetbacks: true },
    goal: { ...ICE_CREAM_MILESTONE, description: null, targetStars: 100 },
    progress: 39,
    behaviors: NINE_BEHAVIORS.filter(({ kind }) => kind === 'setback'),
  },
  {
    person: { name: 'Kai', colorKey: 'teal', avatarEmoji: '🐳' },
    progress: 4,
    behaviors: NINE_BEHAVIORS,
  },
  {
    person: { name: 'Maximilian', colorKey: 'violet' },
    goal: { targetStars: 20 },
    progress: 12,
    behaviors: LONGEST_BEHAVIORS,
  },
  {
    person: { name: 'Noor', colorKey: 'green' },
    goal: { ...NO_REWARD, targetStars: 10 },
    progress: 6,
  },
  {
    person: { name: 'Elif', colorKey: 'slate', avatarEmoji: '🦖' },
    goal: null,
    progress: 4,
    behaviors: TYPICAL_BEHAVIORS,
  },
];

/** Each target when empty and with one star missing. A person's name is like "36 of 37". */
const TARGET_BOARDS = [1, 5, 20, 21, 37, 100, 500].flatMap((targetStars) =>
  [...new Set([0, targetStars - 1])].map((progress): BoardOptions => ({
    person: { name: `${progress} of ${targetStars}`, avatarEmoji: '🦊' },
    goal: { ...(targetStars >= 100 && ICE_CREAM_MILESTONE), targetStars },
    progress,
  })),
);

function createTargetScenario(settings: Partial<Settings>): Scenario {
  return { createFixture: () => ({ ...createBoardFixture(TARGET_BOARDS), settings }) };
}

export const BOARD_SCENARIOS: Record<string, Scenario> = {
  boards: { createFixture: () => createBoardFixture(BOARDS) },
  targets: createTargetScenario({}),
  'targets-soft': createTargetScenario({ palette: 'soft', font: 'lexend' }),
  'targets-high-contrast': createTargetScenario({ palette: 'highContrast', font: 'atkinson' }),
};
