import type { RouteMode } from "@/lib/api/types";

export const ROUTE_MODES = {
  fast: { label: "Fast", icon: "lightning-bolt", description: "Shortest time" },
  fun: { label: "Fun", icon: "sine-wave", description: "Favours bends" },
  compromise: { label: "Compromise", icon: "scale-balance", description: "Bends, in good time" },
} as const satisfies Record<RouteMode, { label: string; icon: string; description: string }>;

/** `ROUTE_MODES` as the options of a selector. */
export const ROUTE_MODE_OPTIONS = (["fast", "fun", "compromise"] as const).map((value) => ({
  value,
  ...ROUTE_MODES[value],
}));
