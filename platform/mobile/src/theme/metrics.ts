import tokens from './tokens.json';

export const TYPOGRAPHY = tokens.typography;

/** Equal to the px-5 class, for components that take a style only. */
export const PAGE_MARGIN = 20;

export const FLOATING_SHADOW = {
  boxShadow: `0 6px 18px ${tokens.colors.dark.scrim}38`,
};
