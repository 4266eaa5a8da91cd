import { useColorScheme } from "react-native";

import type { MapStyle } from "@/lib/map/tiles";

export function useMapStyle(): MapStyle {
  return useColorScheme() === "dark" ? "dark" : "light";
}
