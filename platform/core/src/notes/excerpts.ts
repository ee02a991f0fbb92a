import { normalizeSearchText } from '@withal/common';

// Both lengths are in code points.
const EXCERPT_LENGTH = 280;
const LEADING_CONTEXT_LENGTH = 30;

const ELLIPSIS = '…';

export type TextSegment = { text: string; isMatch: boolean };

/**
 * Maps an offset in the normalized text to an index in codePoints. The two
 * differ because normalization changes lengths: "ß" becomes "ss".
 */
const findSourceIndex = (
  codePoints: string[],
  normalizedOffset: number,
): number => {
  let low = 0;
  let high = codePoints.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const prefix = normalizeSearchText(codePoints.slice(0, middle).join(''));
    if (prefix.length <= normalizedOffset) low = middle;
    else high = middle - 1;
  }
  return low;
};

const findExcerptStart = (
  codePoints: string[],
  searchTerms: string[],
): number => {
  if (searchTerms.length === 0) return 0;
  const normalizedText = normalizeSearchText(codePoints.join(''));
  const matchOffsets = searchTerms
    .map((term) => normalizedText.indexOf(term))
    .filter((offset) => offset >= 0);
  if (matchOffsets.length === 0) return 0;

  const matchIndex = findSourceIndex(codePoints, Math.min(...matchOffsets));
  const contextStart = matchIndex - LEADING_CONTEXT_LENGTH;
  if (contextStart <= 0) return 0;
  // Starts at a word, unless the context has no space (indexOf returns -1).
  const context = codePoints.slice(contextStart, matchIndex);
  return contextStart + context.indexOf(' ') + 1;
};

/** One paragraph of text: from just before its first match, else its start. */
export const getExcerpt = (
  text: string,
  searchTerms: string[] = [],
): string => {
  const codePoints = [...text.trim().replace(/\s+/g, ' ')];
  const start = findExcerptStart(codePoints, searchTerms);
  const end = start + EXCERPT_LENGTH;
  const prefix = start > 0 ? ELLIPSIS : '';
  const suffix = end < codePoints.length ? ELLIPSIS : '';
  return prefix + codePoints.slice(start, end).join('') + suffix;
};

/** Splits text into alternating runs that do and do not match a search term. */
export const splitByMatches = (
  text: string,
  searchTerms: string[],
): TextSegment[] => {
  if (searchTerms.length === 0) return [{ text, isMatch: false }];
  const codePoints = [...text];
  const normalizedText = normalizeSearchText(text);

  const matchFlags = codePoints.map(() => false);
  for (const term of searchTerms) {
    let offset = normalizedText.indexOf(term);
    while (offset >= 0) {
      const endOffset = offset + term.length;
      matchFlags.fill(
        true,
        findSourceIndex(codePoints, offset),
        findSourceIndex(codePoints, endOffset),
      );
      offset = normalizedText.indexOf(term, endOffset);
    }
  }

  const segments: TextSegment[] = [];
  codePoints.forEach((codePoint, index) => {
    const isMatch = matchFlags[index] === true;
    const segment = segments.at(-1);
    if (segment?.isMatch === isMatch) segment.text += codePoint;
    else segments.push({ text: codePoint, isMatch });
  });
  return segments;
};
