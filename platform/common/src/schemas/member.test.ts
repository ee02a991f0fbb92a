import { expect, it } from 'vitest';
import { memberInputSchema } from './member';

const parseMember = (fields) =>
  memberInputSchema.safeParse({ name: 'Wren', color: '#2fa69a', ...fields });

it('trims the name', () => {
  expect(parseMember({ name: '  Wren ' }).data.name).toBe('Wren');
});

it('accepts a name of 60 emoji', () => {
  expect(parseMember({ name: '🦊'.repeat(60) }).success).toBe(true);
});

it.each([
  [' ', 'required'],
  ['\0', 'required'],
  ['a'.repeat(61), 'tooLong'],
])('rejects the name %j as %s', (name, expectedMessage) => {
  expect(parseMember({ name }).error.issues).toMatchObject([
    { path: ['name'], message: expectedMessage },
  ]);
});

it.each([undefined, null, '', '  '])(
  'parses the pronouns %j to null',
  (pronouns) => {
    expect(parseMember({ pronouns }).data.pronouns).toBeNull();
  },
);

it.each(['#AABBCC', 'aabbcc', '#abc', ' #aabbcc '])(
  'parses the colour %j to #aabbcc',
  (color) => {
    expect(parseMember({ color }).data.color).toBe('#aabbcc');
  },
);

it.each(['', 'teal', '#abcd'])('rejects the colour %j', (color) => {
  expect(parseMember({ color }).error.issues[0].message).toBe('invalidColor');
});
