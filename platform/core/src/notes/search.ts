import { normalizeSearchText, sanitizeText, type Note } from '@withal/common';

/** The value of notes.searchText. Every write of title or body must set it. */
export const getNoteSearchText = ({
  title,
  body,
}: Pick<Note, 'title' | 'body'>): string =>
  normalizeSearchText(`${title ?? ''}\n${body}`);

/** Splits typed text into distinct words, normalized like notes.searchText. */
export const parseSearchTerms = (searchQuery: string): string[] => [
  ...new Set(normalizeSearchText(sanitizeText(searchQuery)).match(/\S+/g)),
];
