import { extendTailwindMerge } from 'tailwind-merge';
import { radii, typeScale } from './tokens';

/** Joins class names. Of two that set the same thing, the later one wins. */
export const cn = extendTailwindMerge({
  extend: {
    theme: { borderRadius: Object.keys(radii) },
    classGroups: { 'font-size': [{ text: Object.keys(typeScale) }] },
  },
  override: {
    classGroups: {
      'font-family': [{ font: ['regular', 'semibold', 'bold', 'extrabold'] }],
      'font-weight': [],
    },
  },
});
