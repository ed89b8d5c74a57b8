import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const MAX_FONT_SCALE = 1.5;

/** The decorative picture at the start of a row. It gives its width to very large text. */
export function RowLeading({ children }: { readonly children: ReactNode }): ReactNode {
  return useWindowDimensions().fontScale > MAX_FONT_SCALE ? null : children;
}
