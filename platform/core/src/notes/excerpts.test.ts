import { describe, expect, it } from 'vitest';
import { getExcerpt, splitByMatches } from './excerpts';

describe('getExcerpt', () => {
  it('joins paragraphs with one space', () => {
    expect(getExcerpt('  First.\n\n\tSecond.\n')).toBe('First. Second.');
  });

  it('truncates long text between code points', () => {
    expect(getExcerpt('🦊'.repeat(300))).toBe(`${'🦊'.repeat(280)}…`);
  });

  it('starts at a word shortly before the first match', () => {
    const text = `${'Nothing happened. '.repeat(200)}Then a heron landed.`;

    expect(getExcerpt(text, ['landed', 'heron'])).toBe(
      '…Nothing happened. Then a heron landed.',
    );
  });

  it('finds a match in text without spaces', () => {
    expect(getExcerpt(`${'あ'.repeat(500)}公園`, ['公園'])).toBe(
      `…${'あ'.repeat(30)}公園`,
    );
  });

  it('finds a match after text that normalization lengthens', () => {
    expect(getExcerpt(`${'ß'.repeat(500)} heron`, ['heron'])).toBe('…heron');
  });

  it('starts at the beginning when no term matches', () => {
    expect(getExcerpt('Sat by the canal.', ['lunch'])).toBe(
      'Sat by the canal.',
    );
  });
});

describe('splitByMatches', () => {
  it.each([
    ['Tea, then more tea', ['tea'], '[Tea], then more [tea]'],
    ['Met Émile', ['emile'], 'Met [Émile]'],
    ['Cafe\u0301 au lait', ['cafe'], '[Cafe\u0301] au lait'],
    ['Große Straße', ['strasse'], 'Große [Straße]'],
    ['🦊🦊 fox', ['fox'], '🦊🦊 [fox]'],
    ['notebook', ['note', 'tebo'], '[notebo]ok'],
    ['100% (sure)', ['%', '('], '100[%] [(]sure)'],
    ['No search', [], 'No search'],
  ])('marks %s for the terms %j', (text, searchTerms, expectedText) => {
    const markedText = splitByMatches(text, searchTerms)
      .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
      .join('');

    expect(markedText).toBe(expectedText);
  });
});
