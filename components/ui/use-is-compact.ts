import { useWindowDimensions } from "react-native";

const MIN_REGULAR_SIZE = { width: 360, height: 700 };

/** Whether the window is too small for the full-size riding and emergency layouts. */
export function useIsCompact(): boolean {
  const { width, height } = useWindowDimensions();
  return width < MIN_REGULAR_SIZE.width || height < MIN_REGULAR_SIZE.height;
}
