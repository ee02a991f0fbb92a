import { createContext, useContext } from 'react';
import tokens from './tokens.json';

export type ColorToken = keyof typeof tokens.colors.light;

export type Theme = {
  scheme: 'light' | 'dark';
  colors: Record<ColorToken, string>;
};

export const LIGHT_THEME: Theme = {
  scheme: 'light',
  colors: tokens.colors.light,
};
export const DARK_THEME: Theme = { scheme: 'dark', colors: tokens.colors.dark };

export const ThemeContext = createContext(LIGHT_THEME);

/** Token values for props that take no class name, such as SVG fills. */
export const useTheme = (): Theme => useContext(ThemeContext);
