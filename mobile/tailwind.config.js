const { colors, cssNameOf, fonts, radii, sizes, typeScale } = require('./design/tokens');

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, convert(value)]));
const px = (value) => `${value}px`;

const themedColors = Object.keys(colors.dark)
  .map(cssNameOf)
  .map((name) => [name, `rgb(var(--${name}) / <alpha-value>)`]);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./{app,components,design,providers}/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  // `font-bold` and its like name a bundled family instead.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: 'transparent', ...Object.fromEntries(themedColors) },
    extend: {
      fontFamily: mapValues(fonts, (family) => [family]),
      fontSize: mapValues(typeScale, (sizeAndHeight) => sizeAndHeight.map(px)),
      borderRadius: mapValues(radii, px),
      maxWidth: { column: px(sizes.column) },
    },
  },
};
