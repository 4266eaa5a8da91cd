import { useState } from "react";

import type { Contact } from "@/lib/api/types";

export interface ContactSelection {
  contacts: Contact[];
  selectedContacts: Contact[];
  setSelected(contact: Contact, isSelected: boolean): void;
}

/** Checkbox state over `contacts`, which may load after the first render. */
export function useContactSelection(
  contacts: Contact[],
  isSelectedByDefault: (contact: Contact) => boolean = (contact) => contact.share_enabled,
): ContactSelection {
  const [choices, setChoices] = useState<Record<string, boolean>>({});
  return {
    contacts,
    selectedContacts: contacts.filter(
      (contact) => choices[contact.id] ?? isSelectedByDefault(contact),
    ),
    setSelected: (contact, isSelected) => setChoices({ ...choices, [contact.id]: isSelected }),
  };
}
