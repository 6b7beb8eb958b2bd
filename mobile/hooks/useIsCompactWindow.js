import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;

/** Returns whether the window is too short, at the user's text size, for large decoration. */
export function useIsCompactWindow() {
  const { height, fontScale } = useWindowDimensions();
  return height < MIN_REGULAR_HEIGHT * fontScale;
}
