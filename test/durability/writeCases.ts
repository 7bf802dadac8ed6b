/** At least one case for each thunk that writes. `arrange` runs before the fault is scheduled. */
import {
  buildBehavior,
  buildDayEvent,
  buildEntry,
  buildGoal,
  buildGroup,
  buildPerson,
} from '../../dev/fixtures/builders';
import { insertBackdatedEntry } from '../../src/store/thunks/backdatedEntries';
import {
  addBehavior,
  editBehavior,
  moveBehavior,
  removeBehavior,
} from '../../src/store/thunks/behaviors';
import { addDayEvent, editDayEvent, removeDayEvent } from '../../src/store/thunks/dayEvents';
import { editReward } from '../../src/store/thunks/editReward';
import { editEntry, removeEntries } from '../../src/store/thunks/entries';
import {
  changeGoalReward,
  editGoal,
  endActiveGoal,
  removeGoals,
  restartGoals,
  startGoal,
} from '../../src/store/thunks/goals';
import { addGroup, changeMemberships, editGroup, removeGroup } from '../../src/store/thunks/groups';
import { logEntry } from '../../src/store/thunks/logEntry';
import {
  addPerson,
  archivePeople,
  editPeople,
  movePerson,
  removePerson,
  restorePerson,
} from '../../src/store/thunks/people';
import { saveRewardList } from '../../src/store/thunks/rewards';
import { changeSettings } from '../../src/store/thunks/settings';
import { undoEntryBatch } from '../../src/store/thunks/undo';

const usedBehavior = buildBehavior();
const unusedBehavior = buildBehavior({ name: 'Shares' });
const removedBehavior = buildBehavior({ name: 'Listens', removedDay: '2026-03-09' });
const leoBehavior = buildBehavior({ personId: 'leo' });

const entry = buildEntry({ note: 'Shared a toy', behaviorId: usedBehavior.id });
const earlierEntry = buildEntry({ localDay: '2026-03-09', behaviorId: removedBehavior.id });

const activeGoal = buildGoal({ targetStars: 2, rewardText: 'Park' });
const longGoal = buildGoal({
  personId: 'ava',
  targetStars: 50,
  milestoneInterval: 5,
  milestoneRewardText: 'Sticker',
});
const achievement = { status: 'achieved', endedAt: Date.parse('2026-03-10T08:00:00Z') } as const;
const leoGoal = buildGoal({ ...achievement, personId: 'leo' });
const zoeGoal = buildGoal({ ...achievement, personId: 'zoe' });

const dayEvent = buildDayEvent();
const redGroup = buildGroup({ personIds: ['mia', 'ben'] });
const blueGroup = buildGroup({ name: 'Blue table', personIds: ['ava'] });
const reward = { text: 'Swimming', emoji: '🏊' };

/** Mia needs one more star, Leo and Zoe have achieved goals, Ava's is long, and Ben is archived. */
export const WRITE_FIXTURE = {
  people: [
    ...['Mia', 'Leo', 'Zoe', 'Ava'].map((name) => buildPerson({ name })),
    buildPerson({ name: 'Ben', archived: true }),
  ],
  behaviors: [usedBehavior, unusedBehavior, removedBehavior, leoBehavior],
  entries: [earlierEntry, entry],
  goals: [activeGoal, longGoal, leoGoal, zoeGoal],
  rewardLists: { mia: [{ text: 'Park', emoji: null }] },
  dayEvents: [dayEvent],
  groups: [redGroup, blueGroup],
  settings: { starVolume: 55 },
};

const personIds = ['mia', 'leo'];
const groupStar = logEntry({ personIds, kind: 'star', behaviors: [usedBehavior, leoBehavior] });

const ENTRY_CASES = [
  { name: 'a star that achieves a goal', write: logEntry({ personIds: ['mia'], kind: 'star' }) },
  { name: 'a setback', write: logEntry({ personIds: ['mia'], kind: 'setback', note: 'Tired' }) },
  { name: 'a group star with a behaviour', write: groupStar },
  { name: 'undoEntryBatch', arrange: groupStar, write: undoEntryBatch() },
  { name: 'editEntry', write: editEntry(entry, { note: 'Tidied up', behaviorId: null }) },
  { name: "removeEntries of a removed behaviour's entry", write: removeEntries([earlierEntry]) },
  { name: 'insertBackdatedEntry', write: insertBackdatedEntry(buildEntry({ localTime: '09:00' })) },
];

const GOAL_CASES = [
  { name: 'startGoal', write: startGoal(personIds, buildGoal({ rewardText: 'Cinema' })) },
  { name: 'restartGoals', write: restartGoals([leoGoal, zoeGoal]) },
  { name: 'editGoal', write: editGoal(activeGoal, { ...activeGoal, targetStars: 1 }) },
  { name: 'changeGoalReward', write: changeGoalReward(activeGoal, 'main', reward) },
  {
    name: 'changeGoalReward of a milestone',
    write: changeGoalReward(longGoal, 'milestone', reward),
  },
  { name: 'endActiveGoal', write: endActiveGoal('mia') },
  { name: 'removeGoals', write: removeGoals('mia', [activeGoal.id]) },
  { name: 'editReward', write: editReward('mia', { text: 'Park', emoji: null }, reward) },
  { name: 'saveRewardList', write: saveRewardList('mia', [reward]) },
];

const BEHAVIOR_CASES = [
  { name: 'addBehavior', write: addBehavior(personIds, buildBehavior({ name: 'Helps' })) },
  { name: 'editBehavior', write: editBehavior(usedBehavior, { name: 'Queues', emoji: '⏳' }) },
  { name: 'moveBehavior', write: moveBehavior(usedBehavior, 1) },
  { name: 'removeBehavior with entries', write: removeBehavior(usedBehavior) },
  { name: 'removeBehavior without entries', write: removeBehavior(unusedBehavior) },
];

const DAY_EVENT_CASES = [
  { name: 'addDayEvent', write: addDayEvent(buildDayEvent({ text: 'Moved house' })) },
  { name: 'editDayEvent', write: editDayEvent(dayEvent.id, 'Changed class') },
  { name: 'removeDayEvent', write: removeDayEvent(dayEvent.id) },
];

const membershipChanges = { joinedGroupIds: [blueGroup.id], leftGroupIds: [redGroup.id] };

const GROUP_CASES = [
  { name: 'addGroup', write: addGroup({ name: 'Readers', personIds }) },
  { name: 'editGroup', write: editGroup({ ...redGroup, name: 'Owls', personIds: ['leo'] }) },
  { name: 'changeMemberships', write: changeMemberships(personIds, membershipChanges) },
  { name: 'removeGroup', write: removeGroup(redGroup.id) },
];

const PERSON_CASES = [
  { name: 'addPerson', write: addPerson(buildPerson({ name: 'Sam' }), [redGroup.id]) },
  { name: 'editPeople', write: editPeople(personIds, { tokenEmoji: '🚂', hideSetbacks: true }) },
  { name: 'archivePeople', write: archivePeople(personIds) },
  { name: 'restorePerson', write: restorePerson('ben') },
  { name: 'movePerson', write: movePerson('mia', 1, personIds) },
  { name: 'removePerson', write: removePerson('mia') },
];

export const WRITE_CASES = [
  ...ENTRY_CASES,
  ...GOAL_CASES,
  ...BEHAVIOR_CASES,
  ...DAY_EVENT_CASES,
  ...GROUP_CASES,
  ...PERSON_CASES,
  { name: 'changeSettings', write: changeSettings({ theme: 'dark' }) },
];
