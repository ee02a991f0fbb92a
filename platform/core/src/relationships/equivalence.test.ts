import { expect, it } from 'vitest';
import { areRelationshipsEquivalent } from '.';

const FORWARD = { sourceMemberId: 'a', targetMemberId: 'b', label: null };
const REVERSE = { sourceMemberId: 'b', targetMemberId: 'a', label: null };

it.each([
  ['protects', false],
  ['caresFor', false],
  ['friend', true],
] as const)('compares %s with its reverse as %s', (type, isEquivalent) => {
  expect(
    areRelationshipsEquivalent({ ...FORWARD, type }, { ...REVERSE, type }),
  ).toBe(isEquivalent);
});

it.each([
  ['twin', true],
  ['Mentor', false],
])(
  'compares the custom labels "Twin" and "%s" as %s',
  (label, isEquivalent) => {
    expect(
      areRelationshipsEquivalent(
        { ...FORWARD, type: 'custom', label: 'Twin' },
        { ...FORWARD, type: 'custom', label },
      ),
    ).toBe(isEquivalent);
  },
);
