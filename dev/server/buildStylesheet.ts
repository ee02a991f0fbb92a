import { readFile } from 'node:fs/promises';
import path from 'node:path';
import postcss from 'postcss';
import tailwind from 'tailwindcss';
import tokens from '../../platform/mobile/src/theme/tokens.json';

const MOBILE_DIRECTORY = path.resolve(__dirname, '../../platform/mobile');

const FONT_RULES = Object.values(tokens.fonts).map(
  (family) =>
    `@font-face { font-family: ${family}; src: url(/${family}.ttf); }`,
);

// Browsers ignore the system text size, so --font-scale stands in for it.
const FONT_SCALE_RULES = Object.entries(tokens.typography).map(
  ([name, style]) => {
    const scale = `min(var(--font-scale, 1), ${style.maxScale})`;
    const lineHeight =
      'lineHeight' in style
        ? `calc(${style.lineHeight}px * ${scale})`
        : 'normal';
    return `.text-${name} { font-size: calc(${style.fontSize}px * ${scale}); line-height: ${lineHeight}; }`;
  },
);

export const buildStylesheet = async (): Promise<string> => {
  const sourcePath = path.join(MOBILE_DIRECTORY, 'global.css');
  const { css } = await postcss([
    tailwind(path.join(MOBILE_DIRECTORY, 'tailwind.config.js')),
  ]).process(await readFile(sourcePath, 'utf8'), { from: sourcePath });
  return [css, ...FONT_RULES, ...FONT_SCALE_RULES].join('\n');
};
