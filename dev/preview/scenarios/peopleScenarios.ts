import { buildPerson } from '../../fixtures/builders';
import { createSchoolFixture } from '../../fixtures/schoolFixture';
import type { Scenario } from './scenario';

export const PEOPLE_SCENARIOS: Record<string, Scenario> = {
  'two-people': {
    createFixture: () => ({
      people: [
        buildPerson({ avatarEmoji: '🦊' }),
        buildPerson({ name: 'Anne-Marie Featherstonehaugh', colorKey: 'sky' }),
      ],
    }),
  },
  'school-13': { createFixture: () => createSchoolFixture(13) },
  'school-30': { createFixture: () => createSchoolFixture(30) },
  'school-200': { createFixture: () => createSchoolFixture(200) },
};
