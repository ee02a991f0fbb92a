import { expect, it } from 'vitest';
import { searchMembers } from '.';

const MEMBERS = [
  { name: 'ash', pronouns: 'he/him', role: 'Protector' },
  { name: 'Émile', pronouns: null, role: null },
  { name: '🦊 Kit', pronouns: 'xe/xem', role: null },
];

it.each([
  ['emile', ['Émile']],
  [' ASH ', ['ash']],
  ['🦊', ['🦊 Kit']],
  ['xem', ['🦊 Kit']],
  ['protect', ['ash']],
  ['null', []],
  [' ', ['ash', 'Émile', '🦊 Kit']],
])('matches the query %j to %j', (query, expectedNames) => {
  const names = searchMembers(MEMBERS, query).map(({ name }) => name);

  expect(names).toEqual(expectedNames);
});
