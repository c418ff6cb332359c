import { createContext, useContext } from 'react';
import { colors, type Colors, type Scheme } from './tokens';

export const SchemeContext = createContext<Scheme>('dark');

export function useScheme(): Scheme {
  return useContext(SchemeContext);
}

/** For props that take a colour. Styles use class names such as `bg-card`. */
export function useColors(): Colors {
  return colors[useScheme()];
}
