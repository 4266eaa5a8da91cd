import { FlashList } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { useFocusEffect } from "expo-router";
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { getErrorMessage } from "@/lib/api/errors";
import type { Page } from "@/lib/pagination";
import { useTripState } from "@/lib/services-context";

import { ErrorState } from "./ErrorState";
import { ListCell } from "./ListCell";
import { Notice } from "./Notice";
import { OfflineNotice } from "./OfflineNotice";
import { Skeleton } from "./Skeleton";

const SKELETON_ROW_COUNT = 4;

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  /** The plural noun in the loading and error texts, such as "trips". */
  itemsName: string;
  /** The approximate height of a row, for its skeleton. */
  rowHeight: number;
  renderRow: (item: Item) => ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  /** Also runs when the rider refreshes the list. */
  onRefresh?: () => void;
}

/** An endless list with its loading, empty, error and offline states. */
export function PagedList<Item extends { id: string }>({
  query,
  itemsName,
  rowHeight,
  renderRow,
  emptyState,
  header,
  onRefresh,
}: PagedListProps<Item>): ReactElement {
  const isOnline = useTripState((state) => state.isOnline);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { data, error, refetch, fetchNextPage } = query;
  const hasOnePage = data?.pages.length === 1;
  useRefetchOnReturn(refetch, hasOnePage);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    onRefresh?.();
    await refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchNextPageError)
      void fetchNextPage({ cancelRefetch: false });
  }

  function renderPlaceholder(): ReactElement {
    if (data) return emptyState;
    if (error)
      return (
        <ErrorState title={`Couldn’t load ${itemsName}`} error={error} onRetry={refreshList} />
      );
    return (
      <Skeleton
        label={`Loading ${itemsName}`}
        heights={Array(SKELETON_ROW_COUNT).fill(rowHeight)}
      />
    );
  }

  return (
    <FlashList
      data={data?.pages.flatMap((page) => page.items) ?? []}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      // New items arrive at the top, where keeping the scroll anchor would hide them.
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      refreshing={isRefreshing}
      onRefresh={refreshList}
      onEndReached={loadNextPage}
      CellRendererComponent={ListCell}
      ListEmptyComponent={renderPlaceholder()}
      ListHeaderComponent={
        <>
          {data && <OfflineNotice style={styles.row} />}
          {isOnline && query.isRefetchError && (
            <Notice
              message={`These ${itemsName} may be out of date.`}
              action={{ label: "Retry", onPress: refreshList }}
              style={styles.row}
            />
          )}
          {header && <View style={styles.row}>{header}</View>}
        </>
      }
      ListFooterComponent={
        <View style={styles.row}>
          {query.isFetchingNextPage && (
            <Skeleton label={`Loading more ${itemsName}`} heights={[rowHeight]} />
          )}
          {query.isFetchNextPageError && !query.isFetching && (
            <Notice
              message={getErrorMessage(error)}
              action={{ label: "Retry", onPress: fetchNextPage }}
            />
          )}
        </View>
      }
    />
  );
}

/** Tabs stay mounted, so a list refetches on focus, unless that would reload many pages. */
function useRefetchOnReturn(refetch: () => unknown, isEnabled: boolean): void {
  const isEnabledRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isEnabledRef.current) refetch();
    }, [refetch]),
  );
  useEffect(() => {
    isEnabledRef.current = isEnabled;
  }, [isEnabled]);
}

const styles = StyleSheet.create({
  row: { marginBottom: 10 },
});
