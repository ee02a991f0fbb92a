import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';
import { useMemo } from 'react';
import { useTheme, type Theme } from './useTheme';

extend([a11yPlugin]);

const TEXT_CONTRAST = 4.5;
// Below every palette colour, so it changes only near-white and near-black.
const SOLID_CONTRAST = 1.6;
const PERCENT_STEP = 5;

const MIX_PERCENTAGES = {
  light: { surface: 15, avatar: 32, text: 55 },
  dark: { surface: 22, avatar: 32, text: 60 },
};

/** The shades of one member or group colour in the current theme. */
export type AccentColors = {
  /** Bars, rings, dots and switches. */
  solid: string;
  surface: string;
  avatar: string;
  /** Readable on surface, avatar and the neutral backgrounds. */
  text: string;
};

const mixColors = (
  color: string,
  baseColor: string,
  percentage: number,
): string => {
  const top = colord(color).toRgb();
  const base = colord(baseColor).toRgb();
  const mixChannel = (channel: 'r' | 'g' | 'b'): number =>
    base[channel] + ((top[channel] - base[channel]) * percentage) / 100;
  return colord({
    r: mixChannel('r'),
    g: mixChannel('g'),
    b: mixChannel('b'),
  }).toHex();
};

export const getAccentColors = (
  color: string,
  { scheme, colors }: Theme,
): AccentColors => {
  const mixToContrast = (
    maxPercentage: number,
    backgrounds: string[],
    minContrast: number,
  ): string => {
    for (
      let percentage = maxPercentage;
      percentage > 0;
      percentage -= PERCENT_STEP
    ) {
      const candidate = mixColors(color, colors.foreground, percentage);
      if (
        backgrounds.every(
          (background) => colord(candidate).contrast(background) >= minContrast,
        )
      )
        return candidate;
    }
    return colors.foreground;
  };

  const percentages = MIX_PERCENTAGES[scheme];
  const surface = mixColors(color, colors.card, percentages.surface);
  const avatar = mixColors(color, colors.card, percentages.avatar);
  return {
    surface,
    avatar,
    solid: mixToContrast(100, [surface], SOLID_CONTRAST),
    text: mixToContrast(
      percentages.text,
      [avatar, surface, colors.background, colors.card],
      TEXT_CONTRAST,
    ),
  };
};

export const useAccentColors = (color: string): AccentColors => {
  const theme = useTheme();
  return useMemo(() => getAccentColors(color, theme), [color, theme]);
};
