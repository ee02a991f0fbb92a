export const PALETTE = {
  coral: '#ee6c5a',
  amber: '#e9a23b',
  olive: '#c2b03a',
  fern: '#6fae55',
  teal: '#2fa69a',
  sky: '#45a5db',
  indigo: '#6c7be8',
  violet: '#9b6fdc',
  orchid: '#d268be',
  rose: '#e8698f',
  clay: '#b08463',
  slate: '#7d8ca0',
} as const;

export type PaletteName = keyof typeof PALETTE;

/** Returns the palette colour that occurs least often in usedColors. */
export const getLeastUsedColor = (usedColors: readonly string[]): string => {
  const countUses = (color: string): number =>
    usedColors.filter((usedColor) => usedColor === color).length;
  return Object.values(PALETTE).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
};
