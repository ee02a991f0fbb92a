import { PALETTE } from '@withal/common';
import { colord } from 'colord';
import { DARK_THEME, getAccentColors, LIGHT_THEME } from '.';

const PALETTE_COLORS = Object.values(PALETTE);

describe.each([LIGHT_THEME, DARK_THEME])('$scheme theme', (theme) => {
  it.each([...PALETTE_COLORS, '#ffffff', '#000000', '#ffff00', '#0000ff'])(
    'gives text of %s a contrast of at least 4.5',
    (color) => {
      const { text, surface, avatar } = getAccentColors(color, theme);

      const contrasts = [surface, avatar, theme.colors.background].map(
        (background) => colord(text).contrast(background),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(4.5);
    },
  );

  it('uses each palette colour unchanged as its solid colour', () => {
    expect(
      PALETTE_COLORS.map((color) => getAccentColors(color, theme).solid),
    ).toEqual(PALETTE_COLORS);
  });
});
