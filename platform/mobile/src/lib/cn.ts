import { clsx, type ClassValue } from 'clsx';
import { extendTailwindMerge } from 'tailwind-merge';
import tokens from '../theme/tokens.json';

const mergeClasses = extendTailwindMerge({
  override: {
    classGroups: {
      'font-family': [{ font: Object.keys(tokens.fonts) }],
      'font-size': [{ text: Object.keys(tokens.typography) }],
      'font-weight': [],
    },
  },
  extend: { theme: { borderRadius: ['card', 'field'] } },
});

/** Joins class names. Of two that conflict, the later one applies. */
export const cn = (...classNames: ClassValue[]): string =>
  mergeClasses(clsx(classNames));
