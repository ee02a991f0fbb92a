import { MemberNotesScreen } from './MemberNotesScreen';
import { NoteEditorScreen } from './NoteEditorScreen';

export type NoteRoutes = {
  /** Without noteId, a new note that is tagged with memberIds. */
  NoteEditor: { noteId?: string; memberIds?: string[] };
  MemberNotes: { memberId: string };
};

export const NOTE_SCREENS = {
  NoteEditor: NoteEditorScreen,
  MemberNotes: MemberNotesScreen,
};
