import { useWindowDimensions } from 'react-native';

const MIN_FULL_LAYOUT_WIDTH = 360;

/** Whether the screen is too narrow, at the user's font scale, for a row with three columns of text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_FULL_LAYOUT_WIDTH;
}
