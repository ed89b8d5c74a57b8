import { createContext, use } from 'react';
import { type ThemeColors, lightColors } from '../constants/theme';

/** The app provides the system's theme; a surface that is always dark provides its own. */
export const ThemeContext = createContext<ThemeColors>(lightColors);

export function useColors(): ThemeColors {
  return use(ThemeContext);
}
