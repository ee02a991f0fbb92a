import { splitGraphemes } from 'unicode-segmenter/grapheme';

const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Letters and keyboard punctuation that have no Unicode decomposition.
const SEARCH_EQUIVALENTS: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const SEARCH_EQUIVALENT_KEYS = new RegExp(
  `[${Object.keys(SEARCH_EQUIVALENTS).join('')}]`,
  'g',
);

const nameCollator = new Intl.Collator(undefined, {
  numeric: true,
  sensitivity: 'base',
});

export const countCodePoints = (text: string): number =>
  text.length - (text.match(SURROGATE_PAIRS)?.length ?? 0);

/** The device's SQLite binding truncates at NUL and stores only valid UTF-8. */
export const sanitizeText = (text: string): string =>
  text.replaceAll('\0', '').toWellFormed();

/** Folds case and accents. notes.searchText stores its result. */
export const normalizeSearchText = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(COMBINING_ACCENTS, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(SEARCH_EQUIVALENT_KEYS, (key) => SEARCH_EQUIVALENTS[key] ?? key);

export const getFirstGrapheme = (text: string): string => {
  const [grapheme = ''] = splitGraphemes(text);
  return grapheme;
};

/** Natural order: "Part 2" precedes "Part 10", ignoring case and accents. */
export const sortByName = <Item extends { name: string }>(
  items: readonly Item[],
): Item[] =>
  [...items].sort((left, right) => nameCollator.compare(left.name, right.name));
