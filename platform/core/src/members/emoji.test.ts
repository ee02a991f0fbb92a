import { expect, it } from 'vitest';
import { findEmoji } from '.';

it.each([
  ['🦊', '🦊'],
  ['fox 🦊 🐺', '🦊'],
  ['❤️', '❤️'],
  ['👋🏽', '👋🏽'],
  ['👩‍👩‍👧‍👦', '👩‍👩‍👧‍👦'],
  ['🇳🇿', '🇳🇿'],
  ['7️⃣', '7️⃣'],
])('finds the first whole emoji in "%s"', (text, expectedEmoji) => {
  expect(findEmoji(text)).toBe(expectedEmoji);
});

it.each(['', 'fox', '7', '#', 'ねこ'])('finds no emoji in "%s"', (text) => {
  expect(findEmoji(text)).toBeNull();
});

it('ignores an emoji sequence above the maximum length', () => {
  expect(findEmoji(Array(9).fill('🦊').join('\u200d'))).toBeNull();
});
