import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";

import { getData } from "@/lib/api/client";
import { getContactsQuery } from "@/lib/api/queries";
import type { Contact } from "@/lib/api/types";
import { useServices } from "@/lib/services-context";

import type { ContactValues } from "./schemas";

export function useContacts(): UseQueryResult<Contact[]> {
  return useQuery(getContactsQuery(useServices().api));
}

/** Runs contact mutations one at a time, and applies each result to the cache that a ride reads. */
function useContactMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
  updateList: (contacts: Contact[], result: Result) => Contact[],
): UseMutationResult<Result, Error, Variables> {
  const { api, queryClient } = useServices();
  const { queryKey } = getContactsQuery(api);
  return useMutation({
    scope: { id: "contacts" },
    mutationFn,
    onSuccess(result) {
      queryClient.setQueryData(queryKey, (contacts) => contacts && updateList(contacts, result));
    },
    // A request that timed out may still have changed the list on the server.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}

export function useCreateContact(): UseMutationResult<Contact, Error, ContactValues> {
  const { api } = useServices();
  return useContactMutation(
    (body: ContactValues) => getData(api.POST("/contacts", { body })),
    (contacts, created) => [...contacts.filter(({ id }) => id !== created.id), created],
  );
}

export function useUpdateContact(
  id: string,
): UseMutationResult<Contact, Error, Partial<ContactValues>> {
  const { api } = useServices();
  return useContactMutation(
    (body: Partial<ContactValues>) =>
      getData(api.PATCH("/contacts/{contact_id}", { params: { path: { contact_id: id } }, body })),
    (contacts, updated) => contacts.map((contact) => (contact.id === id ? updated : contact)),
  );
}

export function useDeleteContact(id: string): UseMutationResult<unknown, Error, void> {
  const { api } = useServices();
  return useContactMutation<unknown, void>(
    () => getData(api.DELETE("/contacts/{contact_id}", { params: { path: { contact_id: id } } })),
    (contacts) => contacts.filter((contact) => contact.id !== id),
  );
}
