import { expect, it } from 'vitest';
import {
  countCodePoints,
  getFirstGrapheme,
  normalizeSearchText,
  sanitizeText,
  sortByName,
} from './text';

it('sorts names naturally, ignoring case and accents', () => {
  const members = ['Part 10', 'Part 2', 'Fern', 'Émile', 'ash'].map((name) => ({
    name,
  }));

  expect(sortByName(members).map(({ name }) => name)).toEqual([
    'ash',
    'Émile',
    'Fern',
    'Part 2',
    'Part 10',
  ]);
});

it.each([
  ['Émile', 'emile'],
  ['E\u0301mile', 'emile'],
  ['SØREN', 'soren'],
  ['Straße', 'strasse'],
  ['didn’t', "didn't"],
  ['がっこう', 'がっこう'],
])('normalizes %s to the search text %s', (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

it.each([
  ['🦊 Kit', '🦊'],
  ['👩🏽‍🚀 Nova', '👩🏽‍🚀'],
  ['E\u0301mile', 'E\u0301'],
  ['', ''],
])('returns the whole first grapheme of "%s"', (text, expected) => {
  expect(getFirstGrapheme(text)).toBe(expected);
});

it('counts a surrogate pair as one code point', () => {
  expect(countCodePoints('a🦊🦊')).toBe(3);
});

it('removes NUL characters', () => {
  expect(sanitizeText('Wr\0en')).toBe('Wren');
});
