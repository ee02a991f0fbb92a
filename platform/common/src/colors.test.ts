import { expect, it } from 'vitest';
import { getLeastUsedColor, PALETTE } from './colors';

it('returns the first palette colour that is not in use', () => {
  expect(getLeastUsedColor([PALETTE.coral, PALETTE.olive])).toBe(PALETTE.amber);
});

it('returns the least used colour once every colour is in use', () => {
  const usedColors = [...Object.values(PALETTE), PALETTE.coral, PALETTE.amber];

  expect(getLeastUsedColor(usedColors)).toBe(PALETTE.olive);
});
