import type { ReactElement } from "react";

import { getErrorMessage, isConnectionError } from "@/lib/api/errors";

import { Button } from "./Button";
import { EmptyState } from "./EmptyState";

interface ErrorStateProps {
  /** What failed, such as "Couldn’t load your trips". */
  title: string;
  error: unknown;
  onRetry: () => void;
  isRetrying?: boolean;
  surface?: "card" | "page";
}

/** Replaces content that failed to load, offline or otherwise. */
export function ErrorState({
  title,
  error,
  onRetry,
  isRetrying,
  surface,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={isConnectionError(error) ? "cloud-off-outline" : "alert-circle-outline"}
      tone="amber"
      title={title}
      message={getErrorMessage(error)}
      surface={surface}
    >
      <Button label="Try again" variant="secondary" isLoading={isRetrying} onPress={onRetry} />
    </EmptyState>
  );
}
