import type { Migration } from '../runMigrations';

export const INITIAL_SCHEMA: Migration = [
  `CREATE TABLE profile (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    description TEXT,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    setupComplete INTEGER NOT NULL CHECK (setupComplete IN (0, 1)),
    appLock INTEGER NOT NULL CHECK (appLock IN (0, 1)),
    lockGraceSec INTEGER NOT NULL CHECK (lockGraceSec IN (0, 60, 300)),
    cloudBackupId TEXT,
    cloudServerUrl TEXT,
    lastCloudSaveAt INTEGER,
    lastCloudSaveEtag TEXT,
    lastCloudSaveSize INTEGER,
    lastCloudSaveRecordCount INTEGER,
    lastExportAt INTEGER
  ) STRICT`,
  `CREATE UNIQUE INDEX profileSingleRow ON profile ((id IS NOT NULL))`,

  `CREATE TABLE members (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    pronouns TEXT CHECK (length(pronouns) <= 40),
    role TEXT CHECK (length(role) <= 60),
    description TEXT CHECK (length(description) <= 2000),
    color TEXT NOT NULL,
    emoji TEXT,
    avatarPath TEXT,
    isDormant INTEGER NOT NULL CHECK (isDormant IN (0, 1)),
    archivedAt INTEGER,
    purgeAt INTEGER,
    isDemo INTEGER NOT NULL CHECK (isDemo IN (0, 1)),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    CHECK ((archivedAt IS NULL) = (purgeAt IS NULL))
  ) STRICT`,
  `CREATE INDEX membersByPurge ON members (purgeAt) WHERE purgeAt IS NOT NULL`,

  `CREATE TABLE groups (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    color TEXT NOT NULL,
    archivedAt INTEGER,
    purgeAt INTEGER,
    isDemo INTEGER NOT NULL CHECK (isDemo IN (0, 1)),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    CHECK ((archivedAt IS NULL) = (purgeAt IS NULL))
  ) STRICT`,

  `CREATE TABLE memberGroups (
    memberId TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
    groupId TEXT NOT NULL REFERENCES groups (id) ON DELETE CASCADE,
    PRIMARY KEY (memberId, groupId)
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX memberGroupsByGroup ON memberGroups (groupId)`,

  `CREATE TABLE relationships (
    id TEXT PRIMARY KEY,
    sourceMemberId TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
    targetMemberId TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
    type TEXT NOT NULL,
    label TEXT CHECK (length(label) <= 60),
    isDemo INTEGER NOT NULL CHECK (isDemo IN (0, 1)),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    CHECK (sourceMemberId <> targetMemberId)
  ) STRICT`,
  `CREATE INDEX relationshipsBySource ON relationships (sourceMemberId)`,
  `CREATE INDEX relationshipsByTarget ON relationships (targetMemberId)`,

  `CREATE TABLE sessions (
    id TEXT PRIMARY KEY,
    memberId TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
    startAt INTEGER NOT NULL,
    endAt INTEGER CHECK (endAt > startAt),
    deletedAt INTEGER CHECK (deletedAt IS NULL OR endAt IS NOT NULL),
    purgeAt INTEGER,
    isDemo INTEGER NOT NULL CHECK (isDemo IN (0, 1)),
    updatedAt INTEGER NOT NULL,
    CHECK ((deletedAt IS NULL) = (purgeAt IS NULL))
  ) STRICT`,
  `CREATE UNIQUE INDEX sessionsOpen ON sessions (memberId) WHERE endAt IS NULL`,
  `CREATE INDEX sessionsByMemberStart ON sessions (memberId, deletedAt, startAt, endAt)`,
  `CREATE INDEX sessionsByMemberEnd ON sessions (memberId, endAt) WHERE deletedAt IS NULL`,
  `CREATE INDEX sessionsByStart ON sessions (startAt, id) WHERE deletedAt IS NULL`,
  `CREATE INDEX sessionsByEnd ON sessions (endAt, id) WHERE deletedAt IS NULL`,
  `CREATE INDEX sessionsDemo ON sessions (id) WHERE isDemo = 1`,
  `CREATE INDEX sessionsByPurge ON sessions (purgeAt) WHERE purgeAt IS NOT NULL`,

  `CREATE TABLE notes (
    id TEXT PRIMARY KEY,
    at INTEGER NOT NULL,
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    deletedAt INTEGER,
    purgeAt INTEGER,
    isDemo INTEGER NOT NULL CHECK (isDemo IN (0, 1)),
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    title TEXT CHECK (length(title) <= 120),
    searchText TEXT NOT NULL,
    body TEXT NOT NULL CHECK (length(body) BETWEEN 1 AND 10000),
    CHECK ((deletedAt IS NULL) = (purgeAt IS NULL))
  ) STRICT`,
  `CREATE UNIQUE INDEX notesByTime ON notes (at, id)`,
  `CREATE INDEX notesDemo ON notes (id) WHERE isDemo = 1`,
  `CREATE INDEX notesByPurge ON notes (purgeAt) WHERE purgeAt IS NOT NULL`,

  // noteAt copies notes.at, so that one index serves a member's notes in time
  // order. The cascading foreign key keeps the copy equal.
  `CREATE TABLE noteMembers (
    noteId TEXT NOT NULL,
    noteAt INTEGER NOT NULL,
    memberId TEXT NOT NULL REFERENCES members (id) ON DELETE CASCADE,
    PRIMARY KEY (noteId, memberId),
    FOREIGN KEY (noteAt, noteId) REFERENCES notes (at, id)
      ON UPDATE CASCADE ON DELETE CASCADE
  ) STRICT, WITHOUT ROWID`,
  `CREATE INDEX noteMembersByMember ON noteMembers (memberId, noteAt, noteId)`,

  // A draft has no length limit: text over the limit is kept and flagged.
  `CREATE TABLE noteDrafts (
    noteId TEXT UNIQUE REFERENCES notes (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    body TEXT NOT NULL,
    at INTEGER NOT NULL,
    memberIdsJson TEXT NOT NULL,
    mood INTEGER CHECK (mood BETWEEN 1 AND 5),
    updatedAt INTEGER NOT NULL
  ) STRICT`,
  `CREATE UNIQUE INDEX noteDraftsSingleNew ON noteDrafts ((noteId IS NULL)) WHERE noteId IS NULL`,
];
