export type NoteRoutes = {
  NoteEditor: { noteId?: string; memberIds?: string[] };
  MemberNotes: { memberId: string };
};

export const NOTE_SCREENS = {};
