type LinkedMember = { id: string; groupIds: string[] };
type LinkedNote = { memberIds: string[] };

export const getIds = (records: readonly { id: string }[]): Set<string> =>
  new Set(records.map(({ id }) => id));

/** Counts group links and note tags. */
export const countLinks = (records: {
  members: LinkedMember[];
  notes: LinkedNote[];
}): number =>
  records.members.flatMap(({ groupIds }) => groupIds).length +
  records.notes.flatMap(({ memberIds }) => memberIds).length;

/** Removes the group links and note tags whose target is not in records. */
export const dropDanglingLinks = <
  Member extends LinkedMember,
  Note extends LinkedNote,
>(records: {
  members: Member[];
  groups: { id: string }[];
  notes: Note[];
}): { members: Member[]; notes: Note[] } => {
  const groupIds = getIds(records.groups);
  const memberIds = getIds(records.members);
  return {
    members: records.members.map((member) => ({
      ...member,
      groupIds: member.groupIds.filter((id) => groupIds.has(id)),
    })),
    notes: records.notes.map((note) => ({
      ...note,
      memberIds: note.memberIds.filter((id) => memberIds.has(id)),
    })),
  };
};
