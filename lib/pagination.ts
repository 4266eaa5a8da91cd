import type { InfiniteData, QueryClient, QueryKey } from "@tanstack/react-query";

export interface Page<Item> {
  items: Item[];
  next_cursor: string | null;
}

/** The options that make `useInfiniteQuery` follow the API's cursors and keep pages offline. */
export const CURSOR_QUERY_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: Page<unknown>): string | undefined => page.next_cursor ?? undefined,
  meta: { isPersisted: true },
};

/** Removes the item `id` from every cached list under `queryKey`. */
export function removeListItem(queryClient: QueryClient, queryKey: QueryKey, id: string): void {
  function filterPage(page: Page<{ id: string }>): Page<{ id: string }> {
    return { ...page, items: page.items.filter((item) => item.id !== id) };
  }
  queryClient.setQueriesData<InfiniteData<Page<{ id: string }>>>(
    { queryKey },
    (data) => data && { ...data, pages: data.pages.map(filterPage) },
  );
}
