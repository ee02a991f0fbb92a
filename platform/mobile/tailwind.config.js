const path = require('node:path');
const { colord } = require('colord');
const { colors, fonts, typography } = require('./src/theme/tokens.json');

const mapEntries = (object, mapEntry) =>
  Object.fromEntries(Object.entries(object).map(mapEntry));

const createColorVariables = (theme) =>
  mapEntries(theme, ([name, color]) => {
    const { r, g, b } = colord(color).toRgb();
    return [`--${name}`, `${r} ${g} ${b}`];
  });

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{ts,tsx}')],
  presets: [require('nativewind/preset')],
  // Android needs one font family per weight, so font-medium names a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapEntries(colors.light, ([name]) => [
        name,
        `rgb(var(--${name}) / <alpha-value>)`,
      ]),
    },
    fontSize: mapEntries(typography, ([name, { fontSize, lineHeight }]) => [
      name,
      lineHeight ? [`${fontSize}px`, `${lineHeight}px`] : `${fontSize}px`,
    ]),
    extend: {
      fontFamily: fonts,
      borderRadius: { card: '22px', field: '14px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createColorVariables(colors.light),
        '@media (prefers-color-scheme: dark)': {
          ':root': createColorVariables(colors.dark),
        },
      }),
  ],
};
