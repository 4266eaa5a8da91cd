import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import type { IconName } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { ApiError, getErrorMessage, isConnectionError } from "@/lib/api/errors";
import { spacing } from "@/lib/theme";

import { StartRideButton } from "./StartRideButton";

interface ProblemText {
  title: string;
  message: string;
  icon: IconName;
}

/** By the server's error code. Asking again cannot fix these. */
const REFUSAL_TEXTS: Record<string, ProblemText> = {
  no_road_data: {
    title: "No road data here",
    message: "One end is more than 2 km from any road we know. You can still ride protected.",
    icon: "map-marker-off",
  },
  no_route: {
    title: "No road connects these places",
    message: "We found no paved road open to motorcycles between them.",
    icon: "road-variant",
  },
  same_endpoints: {
    title: "You’re already there",
    message: "The start and the destination are the same place.",
    icon: "map-marker-check",
  },
  too_far: {
    title: "Too far for one route",
    message: "The ends can be up to 500 km apart. Pick a stop along the way.",
    icon: "map-marker-distance",
  },
};

interface RouteProblemProps {
  error: Error;
  onRetry: () => void;
  onEditOrigin: () => void;
  /** Absent when a community ride fixes the destination. */
  onEditDestination?: () => void;
}

/** Explains why there is no route, and offers the next step. */
export function RouteProblem({
  error,
  onRetry,
  onEditOrigin,
  onEditDestination,
}: RouteProblemProps): ReactElement {
  const refusal = error instanceof ApiError ? REFUSAL_TEXTS[error.code] : undefined;
  const isOriginRefused = error instanceof ApiError && "from" in error.fields;
  const text: ProblemText = refusal ?? {
    title: "Couldn’t load routes",
    message: getErrorMessage(error),
    icon: isConnectionError(error) ? "cloud-off-outline" : "alert-circle-outline",
  };

  return (
    <View style={styles.problem}>
      <Notice {...text} />
      {!refusal && <Button label="Try again" onPress={onRetry} />}
      {isOriginRefused && <Button label="Change start" onPress={onEditOrigin} />}
      {refusal && !isOriginRefused && onEditDestination && (
        <Button label="Change destination" onPress={onEditDestination} />
      )}
      <StartRideButton plan={null} label="Ride without a route" variant="secondary" />
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { gap: spacing.sm },
});
