const LOCAL_DAY_GLOB = "'[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'";

/** In version 4, `startedAt` increases strictly for each person, so it gives the creation order. */
const ADD_GOAL_ORDER = `
  ALTER TABLE Goal ADD COLUMN sequenceNumber INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE Goal ADD COLUMN isCurrent INTEGER NOT NULL DEFAULT 0 CHECK (isCurrent IN (0, 1));
  UPDATE Goal
  SET sequenceNumber = ordered.position,
    isCurrent = ordered.position = ordered.goalCount
      AND status <> 'abandoned' AND NOT hasDeletedSuccessor
  FROM (
    SELECT id,
      row_number() OVER (PARTITION BY personId ORDER BY startedAt) AS position,
      count(*) OVER (PARTITION BY personId) AS goalCount
    FROM Goal
  ) AS ordered
  WHERE ordered.id = Goal.id;
  ALTER TABLE Goal DROP COLUMN hasDeletedSuccessor;
  CREATE UNIQUE INDEX GoalBySequence ON Goal (personId, sequenceNumber);
  CREATE UNIQUE INDEX OneCurrentGoalPerPerson ON Goal (personId) WHERE isCurrent = 1;
`;

/**
 * Version 4 counts the stars from a goal's `startedAt` to its `endedAt`. A person's goals do not
 * overlap, so one lookup in GoalByTime finds the only candidate for each star.
 */
const ADD_ENTRY_GOAL = `
  ALTER TABLE Entry ADD COLUMN goalId TEXT REFERENCES Goal (id) ON DELETE SET NULL;
  UPDATE Entry SET goalId = (
    SELECT iif(endedAt IS NULL OR occurredAt <= endedAt, Goal.id, NULL) FROM Goal
    WHERE Goal.personId = Entry.personId AND startedAt <= occurredAt
    ORDER BY startedAt DESC LIMIT 1
  ) WHERE kind = 'star';
  DROP INDEX GoalByTime;
  DROP INDEX EntryByTime;
  CREATE INDEX EntryByGoal ON Entry (goalId, localDay) WHERE goalId IS NOT NULL;
`;

/** `localDay` comes first, because version 4 could store an `occurredAt` years in the future. */
const REORDER_NOTE_INDEX = `
  DROP INDEX EntryWithNote;
  CREATE INDEX EntryWithNote ON Entry (personId, localDay, occurredAt) WHERE note IS NOT NULL;
`;

const ADD_BEHAVIORS = `
  CREATE TABLE Behavior (
    id TEXT PRIMARY KEY NOT NULL,
    personId TEXT NOT NULL REFERENCES Person (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('star', 'setback')),
    name TEXT NOT NULL CHECK (name <> ''),
    emoji TEXT,
    sortOrder INTEGER NOT NULL,
    addedDay TEXT NOT NULL CHECK (addedDay GLOB ${LOCAL_DAY_GLOB}),
    removedDay TEXT CHECK (removedDay GLOB ${LOCAL_DAY_GLOB})
  ) STRICT;
  CREATE INDEX BehaviorByPerson ON Behavior (personId, sortOrder);
  ALTER TABLE Entry ADD COLUMN behaviorId TEXT REFERENCES Behavior (id) ON DELETE SET NULL;
  ALTER TABLE Entry ADD COLUMN isTimeKnown INTEGER NOT NULL DEFAULT 1 CHECK (isTimeKnown IN (0, 1));
  CREATE INDEX EntryByBehavior ON Entry (behaviorId, localDay) WHERE behaviorId IS NOT NULL;
`;

const ADD_DAY_EVENTS = `
  CREATE TABLE DayEvent (
    id TEXT PRIMARY KEY NOT NULL,
    personId TEXT NOT NULL REFERENCES Person (id) ON DELETE CASCADE,
    localDay TEXT NOT NULL CHECK (localDay GLOB ${LOCAL_DAY_GLOB}),
    text TEXT NOT NULL CHECK (text <> ''),
    sequenceNumber INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX DayEventByDay ON DayEvent (personId, localDay);
`;

/** Each person's list starts with their 6 latest distinct rewards. */
const ADD_REWARDS = `
  ALTER TABLE Person ADD COLUMN tokenEmoji TEXT;
  ALTER TABLE Goal ADD COLUMN milestoneInterval INTEGER CHECK (milestoneInterval > 0);
  ALTER TABLE Goal ADD COLUMN milestoneRewardText TEXT;
  ALTER TABLE Goal ADD COLUMN milestoneRewardEmoji TEXT;
  CREATE TABLE RewardOption (
    personId TEXT NOT NULL REFERENCES Person (id) ON DELETE CASCADE,
    sortOrder INTEGER NOT NULL,
    text TEXT,
    emoji TEXT,
    PRIMARY KEY (personId, sortOrder),
    CHECK (text IS NOT NULL OR emoji IS NOT NULL)
  ) STRICT;
  INSERT INTO RewardOption (personId, sortOrder, text, emoji)
  SELECT personId, position - 1, rewardText, rewardEmoji
  FROM (
    SELECT *, row_number() OVER (PARTITION BY personId ORDER BY latestNumber DESC) AS position
    FROM (
      SELECT personId, rewardText, rewardEmoji, max(sequenceNumber) AS latestNumber
      FROM Goal
      WHERE rewardText IS NOT NULL OR rewardEmoji IS NOT NULL
      GROUP BY personId, lower(rewardText), rewardEmoji
    )
  )
  WHERE position <= 6;
`;

const ADD_GROUPS = `
  CREATE TABLE PersonGroup (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    sortOrder INTEGER NOT NULL
  ) STRICT;
  CREATE TABLE GroupMember (
    groupId TEXT NOT NULL REFERENCES PersonGroup (id) ON DELETE CASCADE,
    personId TEXT NOT NULL REFERENCES Person (id) ON DELETE CASCADE,
    PRIMARY KEY (groupId, personId)
  ) STRICT;
`;

/** A version-4 file can hold text from a vacuum that failed, so one is due if it has any data. */
const ADD_MAINTENANCE = `
  CREATE TABLE Maintenance (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    isVacuumDue INTEGER NOT NULL CHECK (isVacuumDue IN (0, 1)),
    lastCheckedDay TEXT CHECK (lastCheckedDay GLOB ${LOCAL_DAY_GLOB})
  ) STRICT;
  INSERT INTO Maintenance (id, isVacuumDue) VALUES (1, EXISTS (SELECT 1 FROM Person));
`;

export const VERSION_5_SQL = [
  ADD_GOAL_ORDER,
  ADD_ENTRY_GOAL,
  REORDER_NOTE_INDEX,
  ADD_BEHAVIORS,
  ADD_DAY_EVENTS,
  ADD_REWARDS,
  ADD_GROUPS,
  ADD_MAINTENANCE,
].join('');
