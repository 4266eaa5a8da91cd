import { queryOptions, type DataTag, type UseQueryOptions } from "@tanstack/react-query";

import { getData, type ApiClient } from "./client";
import type { Contact, Rider } from "./types";

export const RIDER_QUERY_KEY = ["rider"];
export const CONTACTS_QUERY_KEY = ["contacts"];
/** The prefix of every query about past trips. They are invalidated when a trip's end is sent. */
export const TRIPS_QUERY_KEY = ["trips"];

type QueryDefinition<Data> = UseQueryOptions<Data, Error, Data, string[]> & {
  queryKey: DataTag<string[], Data, Error>;
};

export function getRiderQuery(api: ApiClient): QueryDefinition<Rider> {
  return queryOptions({
    queryKey: RIDER_QUERY_KEY,
    queryFn: () => getData(api.GET("/me")),
  });
}

export function getContactsQuery(api: ApiClient): QueryDefinition<Contact[]> {
  return queryOptions({
    queryKey: CONTACTS_QUERY_KEY,
    queryFn: async () => (await getData(api.GET("/contacts"))).items,
  });
}
