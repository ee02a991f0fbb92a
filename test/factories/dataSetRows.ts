import { DAY_MS, PALETTE, RELATIONSHIP_TYPES } from '@withal/common';
import { toSqlBoolean, type Tables } from '@withal/core/database';
import { getNoteSearchText } from '@withal/core/notes';
import {
  CUSTOM_RELATIONSHIP_LABELS,
  GROUP_NAMES,
  MEMBER_DESCRIPTIONS,
  MEMBER_TEMPLATES,
  NOTE_SENTENCES,
  NOTE_TITLES,
} from './dataSetText';
import { createRandom, type Random } from './random';

export type DataSetSize = {
  memberCount: number;
  groupCount: number;
  sessionCount: number;
  noteCount: number;
  yearCount: number;
};

type RowOptions = DataSetSize & { seed: number; now: number };
type MemberRow = Tables['members'];

const OPEN_SESSION_COUNT = 2;
const DORMANT_MEMBER_INTERVAL = 12;
const COLORS = Object.values(PALETTE);
// Coprime with COLORS.length, so consecutive indexes get distant hues.
const COLOR_STRIDE = 5;
const WEIGHTED_MOODS = [null, null, 1, 2, 2, 3, 3, 3, 4, 4, 4, 5] as const;

const getHistoryMs = ({ yearCount }: RowOptions) =>
  Math.round(yearCount * 365 * DAY_MS);

const getColor = (index: number) =>
  COLORS[((index + 1) * COLOR_STRIDE) % COLORS.length];

/** Appends a number once index exceeds the list: "Wren", then "Wren 2". */
const getUniqueName = (names: string[], index: number) => {
  const name = names[index % names.length];
  const cycleIndex = Math.floor(index / names.length);
  return cycleIndex === 0 ? name : `${name} ${cycleIndex + 1}`;
};

const generateRecordFields = (random: Random, createdAt: number) => ({
  id: random.generateUuid(),
  isDemo: toSqlBoolean(false),
  createdAt,
  updatedAt: createdAt,
});

/** Returns `count` times, newest first, one per equal interval of the history. */
const generateTimes = (
  options: RowOptions,
  streamName: string,
  count: number,
) => {
  const random = createRandom(options.seed, streamName);
  const intervalMs = Math.floor(getHistoryMs(options) / count);
  return Array.from(
    { length: count },
    (_, index) =>
      options.now - index * intervalMs - random.getInteger(1, intervalMs),
  );
};

const generateMembers = (options: RowOptions): MemberRow[] => {
  const random = createRandom(options.seed, 'members');
  const names = MEMBER_TEMPLATES.map(({ name }) => name);
  return Array.from({ length: options.memberCount }, (_, index) => ({
    ...generateRecordFields(random, options.now - getHistoryMs(options)),
    ...MEMBER_TEMPLATES[index % MEMBER_TEMPLATES.length],
    name: getUniqueName(names, index),
    description: MEMBER_DESCRIPTIONS[index % MEMBER_DESCRIPTIONS.length],
    color: getColor(index),
    avatarPath: null,
    isDormant: toSqlBoolean((index + 1) % DORMANT_MEMBER_INTERVAL === 0),
    archivedAt: null,
    purgeAt: null,
  }));
};

const generateGroups = (options: RowOptions): Tables['groups'][] => {
  const random = createRandom(options.seed, 'groups');
  return Array.from({ length: options.groupCount }, (_, index) => ({
    ...generateRecordFields(random, options.now - getHistoryMs(options)),
    name: getUniqueName(GROUP_NAMES, index),
    color: getColor(index),
    archivedAt: null,
    purgeAt: null,
  }));
};

const generateMemberGroups = (
  { seed }: RowOptions,
  members: MemberRow[],
  groups: Tables['groups'][],
): Tables['memberGroups'][] => {
  const random = createRandom(seed, 'memberGroups');
  const meanGroupsPerMember = 1.3;
  return members.flatMap((member) =>
    groups
      .filter(() => random.getBoolean(meanGroupsPerMember / groups.length))
      .map((group) => ({ memberId: member.id, groupId: group.id })),
  );
};

/** Relates each member after the first to one member with a lower index. */
const generateRelationships = (
  { seed }: RowOptions,
  members: MemberRow[],
): Tables['relationships'][] => {
  const random = createRandom(seed, 'relationships');
  return members.slice(1).map((member, index) => {
    const type = random.pickItem(RELATIONSHIP_TYPES);
    return {
      ...generateRecordFields(random, member.createdAt),
      sourceMemberId: member.id,
      targetMemberId: random.pickItem(members.slice(0, index + 1)).id,
      type,
      label:
        type === 'custom' ? random.pickItem(CUSTOM_RELATIONSHIP_LABELS) : null,
    };
  });
};

const generateSessions = (
  options: RowOptions,
  members: MemberRow[],
): Tables['sessions'][] => {
  const random = createRandom(options.seed, 'sessions');
  const startTimes = generateTimes(options, 'starts', options.sessionCount);
  const openSessionCount = Math.min(OPEN_SESSION_COUNT, members.length);
  const nextStartByMemberId = new Map<string, number>();

  // A session that ends at the second next start overlaps the next session.
  const generateEndAt = (index: number, memberId: string) =>
    Math.min(
      startTimes[index - (random.getBoolean(0.3) ? 2 : 1)] ?? options.now,
      nextStartByMemberId.get(memberId) ?? options.now,
    );

  return startTimes.map((startAt, index) => {
    const isOpen = index < openSessionCount;
    const member = isOpen ? members[index] : random.pickSkewedItem(members);
    const endAt = isOpen ? null : generateEndAt(index, member.id);
    nextStartByMemberId.set(member.id, startAt);
    return {
      id: random.generateUuid(),
      memberId: member.id,
      startAt,
      endAt,
      deletedAt: null,
      purgeAt: null,
      isDemo: 0,
      updatedAt: endAt ?? startAt,
    };
  });
};

const generateNoteBody = (random: Random) => {
  const generateParagraph = () => {
    const sentences = Array.from({ length: random.getInteger(1, 6) }, () =>
      random.pickItem(NOTE_SENTENCES),
    );
    return [...new Set(sentences)].join(' ');
  };
  const paragraphCount = random.pickSkewedItem([1, 2, 3, 4]);
  return Array.from({ length: paragraphCount }, generateParagraph).join('\n\n');
};

const generateNotes = (options: RowOptions): Tables['notes'][] => {
  const random = createRandom(options.seed, 'notes');
  return generateTimes(options, 'noteTimes', options.noteCount).map((at) => {
    const title = random.getBoolean(0.6) ? random.pickItem(NOTE_TITLES) : null;
    const body = generateNoteBody(random);
    return {
      ...generateRecordFields(random, at),
      at,
      title,
      body,
      searchText: getNoteSearchText({ title, body }),
      mood: random.pickItem(WEIGHTED_MOODS),
      deletedAt: null,
      purgeAt: null,
    };
  });
};

const generateNoteMembers = (
  { seed }: RowOptions,
  notes: Tables['notes'][],
  members: MemberRow[],
): Tables['noteMembers'][] => {
  const random = createRandom(seed, 'noteMembers');
  return notes.flatMap((note) => {
    const memberIds = Array.from(
      { length: random.getInteger(0, Math.min(3, members.length)) },
      () => random.pickSkewedItem(members).id,
    );
    return [...new Set(memberIds)].map((memberId) => ({
      noteId: note.id,
      noteAt: note.at,
      memberId,
    }));
  });
};

/**
 * Returns the rows by table name, referenced tables first and oldest row first.
 * History is generated backwards from `now`, so dividing sessionCount,
 * noteCount and yearCount by one factor gives the newest part of the same history.
 */
export const generateDataSetRows = (options: RowOptions) => {
  const members = generateMembers(options);
  const groups = generateGroups(options);
  const notes = generateNotes(options);
  return {
    members,
    groups,
    memberGroups: generateMemberGroups(options, members, groups),
    relationships: generateRelationships(options, members),
    sessions: generateSessions(options, members).toReversed(),
    notes: notes.toReversed(),
    noteMembers: generateNoteMembers(options, notes, members).toReversed(),
  };
};
