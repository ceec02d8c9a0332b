import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** True when little text fits on a line: on a small phone, or with large system text. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
