/** The baseline: creates the first released schema in an empty database. */
export const VERSION_4_SQL = `
  CREATE TABLE Person (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    colorKey TEXT NOT NULL
      CHECK (colorKey IN ('violet', 'sky', 'teal', 'green', 'amber', 'orange', 'pink', 'slate')),
    avatarEmoji TEXT,
    archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
    createdAt INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL,
    hideSetbacks INTEGER NOT NULL DEFAULT 0 CHECK (hideSetbacks IN (0, 1)),
    isFeedbackMuted INTEGER NOT NULL DEFAULT 0 CHECK (isFeedbackMuted IN (0, 1)),
    streakWeekdays INTEGER NOT NULL DEFAULT 127 CHECK (streakWeekdays BETWEEN 1 AND 127)
  ) STRICT;

  CREATE TABLE Entry (
    id TEXT PRIMARY KEY NOT NULL,
    personId TEXT NOT NULL REFERENCES Person (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('star', 'setback')),
    amount INTEGER NOT NULL DEFAULT 1 CHECK (amount = 1),
    note TEXT,
    occurredAt INTEGER NOT NULL,
    localDay TEXT NOT NULL CHECK (localDay GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
    localTime TEXT NOT NULL CHECK (localTime GLOB '[0-2][0-9]:[0-5][0-9]')
  ) STRICT;
  CREATE INDEX EntryByDay ON Entry (personId, localDay, kind);
  CREATE INDEX EntryByTime ON Entry (personId, occurredAt, kind);
  CREATE INDEX EntryWithNote ON Entry (personId, occurredAt) WHERE note IS NOT NULL;

  CREATE TABLE Goal (
    id TEXT PRIMARY KEY NOT NULL,
    personId TEXT NOT NULL REFERENCES Person (id) ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (title <> ''),
    description TEXT,
    rewardText TEXT,
    targetStars INTEGER NOT NULL CHECK (targetStars BETWEEN 1 AND 500),
    status TEXT NOT NULL CHECK (status IN ('active', 'achieved', 'abandoned')),
    startedAt INTEGER NOT NULL,
    endedAt INTEGER,
    rewardEmoji TEXT,
    hasDeletedSuccessor INTEGER NOT NULL DEFAULT 0 CHECK (hasDeletedSuccessor IN (0, 1)),
    CHECK ((status = 'active') = (endedAt IS NULL))
  ) STRICT;
  CREATE INDEX GoalByTime ON Goal (personId, startedAt);
  CREATE UNIQUE INDEX OneActiveGoalPerPerson ON Goal (personId) WHERE status = 'active';

  CREATE TABLE Settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    starVolume INTEGER NOT NULL DEFAULT 80 CHECK (starVolume BETWEEN 0 AND 100),
    setbackVolume INTEGER NOT NULL DEFAULT 30 CHECK (setbackVolume BETWEEN 0 AND 100),
    celebrationVolume INTEGER NOT NULL DEFAULT 80 CHECK (celebrationVolume BETWEEN 0 AND 100),
    theme TEXT NOT NULL DEFAULT 'system' CHECK (theme IN ('light', 'dark', 'system')),
    reduceMotion INTEGER NOT NULL DEFAULT 0 CHECK (reduceMotion IN (0, 1)),
    schemaVersion INTEGER NOT NULL CHECK (schemaVersion >= 1),
    palette TEXT NOT NULL DEFAULT 'standard'
      CHECK (palette IN ('standard', 'soft', 'highContrast')),
    font TEXT NOT NULL DEFAULT 'standard' CHECK (font IN ('standard', 'lexend', 'atkinson'))
  ) STRICT;
  INSERT INTO Settings (id, schemaVersion) VALUES (1, 4);
`;
