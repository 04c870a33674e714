import type { PropsWithChildren } from 'react';
import { useWindowDimensions } from 'react-native';

/** In dp at 100% font scale. */
const MIN_WINDOW_WIDTH = 340;

/** Omits a decorative avatar or icon when the text beside it needs the space. */
export function WideWindowOnly({ children }: PropsWithChildren) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WINDOW_WIDTH ? children : null;
}
