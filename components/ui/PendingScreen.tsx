import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { ApiError } from "@/lib/api/errors";

import { goBack } from "./BackButton";
import { Button } from "./Button";
import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { Screen } from "./Screen";
import { Skeleton } from "./Skeleton";

export function isNotFoundError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 404;
}

interface PendingScreenProps {
  query: Pick<UseQueryResult, "error" | "refetch" | "isFetching">;
  /** The singular noun in the texts, such as "trip". */
  itemName: string;
}

/** Stands in for a detail screen whose item is loading, has failed to load, or no longer exists. */
export function PendingScreen({ query, itemName }: PendingScreenProps): ReactElement {
  function renderState(): ReactElement {
    if (isNotFoundError(query.error)) {
      return (
        <EmptyState
          icon="map-marker-remove-outline"
          tone="neutral"
          title={`This ${itemName} is no longer available`}
          message="It was removed after you last saw it."
        >
          <Button label="Go back" variant="secondary" onPress={goBack} />
        </EmptyState>
      );
    }
    if (query.error) {
      return (
        <ErrorState
          title={`Couldn’t load this ${itemName}`}
          error={query.error}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      );
    }
    return <Skeleton label={`Loading ${itemName}`} heights={[240, 56, 88]} />;
  }

  return <Screen hasBackButton>{renderState()}</Screen>;
}
