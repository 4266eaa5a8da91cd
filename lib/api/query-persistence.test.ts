import { createMemoryStorage } from "@/dev/devices/memory-storage";
import { captureWarnings } from "@/test/helpers/test-services";

import { CONTACTS_QUERY_KEY } from "./queries";
import { createQueryClient } from "./query-client";
import { MAX_PERSISTED_LENGTH, startQueryPersistence } from "./query-persistence";

const CONTACTS = [{ id: "1", name: "Léa", phone_e164: "+33639984107", share_enabled: true }];
const PERSISTED = { meta: { isPersisted: true } };

async function launchCache(storedItems: Map<string, string>) {
  const queryClient = createQueryClient();
  await startQueryPersistence(queryClient, createMemoryStorage(storedItems));
  return queryClient;
}

let storedItems: Map<string, string>;
beforeEach(() => {
  storedItems = new Map();
});

test("restores the latest contacts", async () => {
  const queryClient = await launchCache(storedItems);
  queryClient.setQueryData(CONTACTS_QUERY_KEY, []);
  queryClient.setQueryData(CONTACTS_QUERY_KEY, CONTACTS);

  const restoredClient = await launchCache(storedItems);

  expect(restoredClient.getQueryData(CONTACTS_QUERY_KEY)).toEqual(CONTACTS);
});

test("keeps the contacts after a failed refetch", async () => {
  const queryClient = await launchCache(storedItems);
  queryClient.setQueryData(CONTACTS_QUERY_KEY, CONTACTS);
  const queryFn = () => Promise.reject(new Error("Offline"));
  await queryClient.prefetchQuery({ queryKey: CONTACTS_QUERY_KEY, queryFn, staleTime: 0 });
  await queryClient.prefetchQuery({ ...PERSISTED, queryKey: ["other"], queryFn: () => 1 });

  const restoredClient = await launchCache(storedItems);

  expect(restoredClient.getQueryState(CONTACTS_QUERY_KEY)).toMatchObject({
    status: "success",
    data: CONTACTS,
  });
});

test("stores no query without meta.isPersisted", async () => {
  const queryClient = await launchCache(storedItems);
  await queryClient.prefetchQuery({ queryKey: ["routes"], queryFn: () => "route" });

  const restoredClient = await launchCache(storedItems);

  expect(restoredClient.getQueryData(["routes"])).toBeUndefined();
});

test("stays within the size limit and keeps the contacts", async () => {
  const queryClient = await launchCache(storedItems);
  queryClient.setQueryData(CONTACTS_QUERY_KEY, CONTACTS, { updatedAt: 1 });
  for (let index = 0; index < 30; index++) {
    await queryClient.prefetchQuery({
      ...PERSISTED,
      queryKey: [index],
      queryFn: () => "x".repeat(50_000),
    });
  }

  const restoredClient = await launchCache(storedItems);

  expect(storedItems.get("queries")!.length).toBeLessThan(MAX_PERSISTED_LENGTH + 200);
  expect(restoredClient.getQueryData(CONTACTS_QUERY_KEY)).toEqual(CONTACTS);
});

test("discards stored contacts of the wrong shape", async () => {
  captureWarnings();
  (await launchCache(storedItems)).setQueryData(CONTACTS_QUERY_KEY, [{ name: "No number" }]);

  const restoredClient = await launchCache(storedItems);

  expect(restoredClient.getQueryData(CONTACTS_QUERY_KEY)).toBeUndefined();
});
